// Fits the phone model and the judges: npm run fit -- MANIFEST.jsonl...
// docs/fitting.md gives the manifests, what the fit needs, and what each stage does.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { range, Semaphore } from 'es-toolkit';

import { loadMoonshine } from '../../src/engine/recogniser/moonshine';
import { loadDictionary } from '../../src/engine/recogniser/sounds/dictionary';
import { runCommand } from '../lib/command';
import { readModelFile } from '../lib/modelFiles';
import { type Cache, fingerprint, openCache } from './cache';
import { encode } from './corpus/encode';
import { readManifest } from './corpus/manifest';
import { synthesise } from './corpus/synthetic';
import { fitJudges } from './judges';
import { gather } from './judges/gather';
import { align } from './phones/alignment';
import { assemblePhoneModel, trainNetworks } from './phones/networks';
import type { Stage } from './stage';

const RECOGNISER = path.resolve(__dirname, '../../src/engine/recogniser');
const CACHE = path.resolve(__dirname, '../../.cache/fit');
const STAGES: Stage<unknown>[] = [synthesise, encode, align, trainNetworks, gather, fitJudges];

/** Runs a stage's unfinished jobs, each in a copy of this script. */
async function runStage(stage: Stage<unknown>, cache: Cache): Promise<void> {
  const cores = new Semaphore(availableParallelism());
  const jobs = range(stage.jobs).filter((job) => !cache.has(stage, job));
  console.error(`${stage.name}: ${jobs.length} of ${stage.jobs} jobs to run`);
  await Promise.all(
    jobs.map(async (job) => {
      await cores.acquire();
      const env = { ...process.env, FIT_STAGE: stage.name, FIT_JOB: String(job), OPENBLAS_NUM_THREADS: '1' };
      const [code] = await once(fork(__filename, process.argv.slice(2), { env }), 'exit');
      if (code !== 0) throw new Error(`Job ${job} of the stage "${stage.name}" failed.`);
      cores.release();
    }),
  );
}

async function main(...files: string[]): Promise<void> {
  if (files.length === 0) throw new Error('Usage: npm run fit -- MANIFEST.jsonl...');
  const manifests = files.flatMap(readManifest);
  const cache = openCache(({ name, source }) =>
    path.join(CACHE, `${name}-${fingerprint(source, manifests)}`),
  );

  const ownStage = STAGES.find(({ name }) => name === process.env.FIT_STAGE);
  if (ownStage) {
    const job = Number(process.env.FIT_JOB);
    const [moonshine, dictionary] = [await loadMoonshine(readModelFile), await loadDictionary(readModelFile)];
    return cache.save(ownStage, job, await ownStage.run(job, { ...cache, manifests, moonshine, dictionary }));
  }

  for (const stage of STAGES) await runStage(stage, cache);
  const fitted = cache.resultsOf(fitJudges);
  for (const { question, saysYes } of fitted) console.log(JSON.stringify({ question, saysYes }));
  const judges = Object.fromEntries(fitted.map(({ question, judge }) => [question, judge]));
  writeFileSync(path.join(RECOGNISER, 'phones/phoneModel.onnx'), assemblePhoneModel(cache));
  writeFileSync(path.join(RECOGNISER, 'judges/weights.json'), JSON.stringify(judges));
}

runCommand(main);
