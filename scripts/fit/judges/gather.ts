import { readFileSync } from 'node:fs';

import { groupBy, meanBy, partition, range, upperFirst } from 'es-toolkit';

import { analyse } from '../../../src/engine/recogniser/analysis';
import { type Question, valuesOf } from '../../../src/engine/recogniser/judges/judge';
import { loadPhoneModel } from '../../../src/engine/recogniser/phones/phoneModel';
import { parseWording } from '../../../src/features/wording';
import { type Clip, encode } from '../corpus/encode';
import { FOLDS } from '../corpus/manifest';
import { storedFrames } from '../phones/alignment';
import { assemblePhoneModel } from '../phones/networks';
import { Random } from '../random';
import type { Stage } from '../stage';
import { drawExamples } from './examples';
import { AlteredDictionary } from './misreading';
import { withRememberingDecoder } from './rememberingDecoder';
import { headword, type Trial, TrialMaker } from './trials';

const JOBS = 8;
/** About 35 minutes: more of one corpus would drown the rest. Learners' takes, as they were rated, come on top. */
const MOST_FRAMES_A_CORPUS = 90_000;

/** One thing to judge, and the right answer from 0 to 1. */
export interface Example {
  question: Question;
  features: string[];
  values: number[];
  answer: number;
  fold: number;
  /** Who speaks: a learner, or a native speaker saying a sentence or one word. */
  speech: 'learner' | 'native' | 'word';
  kind: Trial['kind'];
  /** The clip, and the word or gap of the trial's line. */
  clip: string;
  at: number;
}

function judgedClips(clips: Clip[]): Clip[] {
  const [rated, others] = partition(
    clips.filter(({ isJudged }) => isJudged),
    ({ ratings, copy }) => !!ratings && copy === 0,
  );
  const sampled = Object.entries(groupBy(others, ({ corpus }) => corpus)).flatMap(([corpus, all]) =>
    new Random(corpus)
      .shuffled(all)
      .slice(0, MOST_FRAMES_A_CORPUS / meanBy(all, ({ faint }) => faint.length)),
  );
  return [...rated, ...sampled];
}

/** Tries clips that the phone model has not heard against right and altered lines, and records the evidence. */
export const gather: Stage<Example[]> = {
  name: 'gather',
  source: __filename,
  jobs: JOBS,
  async run(job, context) {
    const { dictionary } = context;
    const clips = judgedClips(context.resultsOf(encode).flat());
    const maker = new TrialMaker(clips, dictionary);
    const phoneModels = await Promise.all(
      range(FOLDS).map((fold) => loadPhoneModel(assemblePhoneModel(context, fold))),
    );
    const names: Partial<Record<Question, string[]>> = {};
    const examples: Example[] = [];

    for (const clip of clips.filter((_, at) => at % JOBS === job)) {
      const { id, text, ratings, fold } = clip;
      const speech = ratings ? 'learner' : text.includes(' ') ? 'native' : 'word';
      const encoded = new Float32Array(
        new Uint8Array(readFileSync(context.fileOf(encode, `${id}.encoded`))).buffer,
      );
      await withRememberingDecoder(clip, context, async (openDecoder) => {
        const models = { phoneModel: phoneModels[clip.fold], openDecoder, dictionary };
        const analysis = await analyse(
          { ...storedFrames(clip, context), encoded },
          parseWording(text),
          models,
        );
        for (const trial of maker.trialsOf(clip)) {
          const wording = parseWording(upperFirst(trial.words.map((word) => word.text).join(' ')));
          if (!analysis || wording.words.length !== trial.words.length) continue;
          const due = trial.words.flatMap((word) =>
            word.misreading ? [[headword(word), word.misreading.due] as const] : [],
          );
          const altered = { ...analysis, dictionary: new AlteredDictionary(dictionary, new Map(due)) };
          await drawExamples(trial, wording, altered, (question, evidence, answer, at) => {
            const features = (names[question] ??= Object.keys(evidence));
            const values = valuesOf(evidence, features);
            examples.push({
              question,
              features,
              values,
              answer,
              fold,
              speech,
              kind: trial.kind,
              clip: id,
              at,
            });
          });
        }
      });
    }
    return examples;
  },
};
