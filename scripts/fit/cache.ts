import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { buildSync } from 'esbuild';
import { memoize, range } from 'es-toolkit';

import { MODEL_FILES } from '../../src/constants/modelFiles';
import { ENGINE_FOLDER } from '../lib/modelFiles';
import type { Recording } from './corpus/manifest';
import type { Context, Stage } from './stage';

/** Stages' results on disk, so that a second fit redoes only what has changed. */
export interface Cache extends Pick<Context, 'resultsOf' | 'fileOf'> {
  has(stage: Stage<unknown>, job: number): boolean;
  save<Result>(stage: Stage<Result>, job: number, result: Result): void;
}

/** Keeps each stage's results in the folder that `folderOf` names. */
export function openCache(folderOf: (stage: Pick<Stage<unknown>, 'name' | 'source'>) => string): Cache {
  const folders = memoize((stage: Parameters<typeof folderOf>[0]) => {
    const folder = folderOf(stage);
    mkdirSync(folder, { recursive: true });
    return folder;
  });
  const fileOf: Cache['fileOf'] = (stage, name) => path.join(folders(stage), name);
  const resultFile = (stage: Stage<unknown>, job: number): string => fileOf(stage, `${job}.result`);
  return {
    fileOf,
    has: (stage, job) => existsSync(resultFile(stage, job)),
    resultsOf: (stage) => range(stage.jobs).map((job) => deserialize(readFileSync(resultFile(stage, job)))),
    save(stage, job, result) {
      const unfinished = fileOf(stage, `${job}.partial`);
      writeFileSync(unfinished, serialize(result));
      renameSync(unfinished, resultFile(stage, job));
    },
  };
}

/**
 * A hash of all that a stage's results depend on: the recordings, the published models, and its code.
 * A stage imports the ones that it reads from, so a change to those reaches it too.
 */
export function fingerprint(source: string, recordings: Recording[]): string {
  const hash = createHash('sha256');
  for (const { audio, ...known } of recordings)
    hash.update(JSON.stringify([known, audio && statSync(audio).size]));
  for (const name of MODEL_FILES.filter((file) => file !== 'phone_model.onnx')) {
    hash.update(readFileSync(path.join(ENGINE_FOLDER, name)));
  }
  const { outputFiles } = buildSync({
    entryPoints: [source],
    bundle: true,
    packages: 'external',
    platform: 'node',
    minifyWhitespace: true,
    write: false,
  });
  return hash.update(outputFiles[0].contents).digest('hex').slice(0, 12);
}
