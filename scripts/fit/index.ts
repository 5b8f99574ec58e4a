// Fits the phone model and the judges: npm run fit -- RATED_TAKES.jsonl [CACHE_FOLDER]
// Needs ffmpeg and flite. docs/scoring.md describes the file, and what is fitted.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { chunk, range } from 'es-toolkit';

import type { Judges, Question } from '../../src/engine/recogniser/judges/judge';
import { loadMoonshine } from '../../src/engine/recogniser/moonshine';
import { loadDictionary } from '../../src/engine/recogniser/sounds/dictionary';
import { runCommand } from '../lib/command';
import { readModelFile } from '../lib/modelFiles';
import { Cache } from './cache';
import { FOLDS, listClips } from './clips';
import { combine, crossValidate } from './judgeTraining';
import type { Lesson } from './lessons';
import { phoneModelFile } from './phoneModelFile';
import type { PhoneNetwork } from './phoneTraining';
import { STEPS } from './steps';
import { chooseThreshold, summarise } from './thresholds';

const RECOGNISER = path.resolve(__dirname, '../../src/engine/recogniser');
/** Each round's judges see the take as the earlier rounds' judges leave it. */
const ROUNDS: Question[][] = [['isMissing'], ['isThisLine', 'isExtra'], ['isSwapped', 'isWellSaid']];

const [corpusFile, cacheFolder = '.cache/fit', childStep, childFold] = process.argv.slice(2);

async function runForEachFold(step: keyof typeof STEPS): Promise<void> {
  console.error(`Running ${step}`);
  for (const folds of chunk(range(FOLDS), availableParallelism())) {
    const exits = folds.map((fold) =>
      once(fork(__filename, [corpusFile, cacheFolder, step, String(fold)]), 'exit'),
    );
    if ((await Promise.all(exits)).some(([code]) => code !== 0)) throw new Error(`The step ${step} failed.`);
  }
}

async function fitJudges(cache: Cache): Promise<Partial<Judges>> {
  const fitted: Partial<Judges> = {};
  const ofFolds = range(FOLDS).map((): Partial<Judges> => ({}));
  for (const questions of ROUNDS) {
    ofFolds.forEach((judges, fold) => cache.write(`judges-${fold}`, judges));
    await runForEachFold('gatherLessons');
    const lessons = range(FOLDS).flatMap((fold) => cache.read<Lesson[]>(`lessons-${fold}`));
    for (const question of questions) {
      const { judges, marked } = await crossValidate(
        lessons.filter((lesson) => lesson.question === question),
      );
      const threshold = chooseThreshold(question, marked);
      judges.forEach((judge, fold) => (ofFolds[fold][question] = combine([judge], threshold)));
      fitted[question] = combine(judges, threshold);
      cache.write(`marked-${question}`, marked);
      console.log(JSON.stringify({ question, threshold, saysYes: summarise(marked, threshold) }));
    }
  }
  return fitted;
}

async function main(): Promise<void> {
  if (!corpusFile) throw new Error('Usage: npm run fit -- RATED_TAKES.jsonl [CACHE_FOLDER]');
  const cache = new Cache(cacheFolder);
  const moonshine = await loadMoonshine(readModelFile);
  if (childStep) {
    const dictionary = await loadDictionary(readModelFile);
    const clips = await listClips(corpusFile, dictionary);
    return STEPS[childStep as keyof typeof STEPS](Number(childFold), clips, { moonshine, dictionary, cache });
  }

  await runForEachFold('encode');
  await runForEachFold('learnPhones');
  const judges = await fitJudges(cache);
  const networks = range(FOLDS).map((fold) => cache.read<PhoneNetwork>(`network-${fold}`));
  writeFileSync(path.join(RECOGNISER, 'phones/phoneModel.onnx'), phoneModelFile(networks));
  writeFileSync(path.join(RECOGNISER, 'judges/weights.json'), JSON.stringify(judges));
}

runCommand(main);
