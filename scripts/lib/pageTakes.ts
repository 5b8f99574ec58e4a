// What the checks of the engine page share: its requests, the takes to send, and Node's results for them.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { MODEL_FILES } from '../../src/constants/modelFiles';
import { createEngine } from '../../src/engine';
import { toFloatSamples } from '../../src/engine/page/pcm';
import { decodeWav } from '../../src/features/recording/wav';
import type { EngineRequest } from '../../src/types/engineMessages';
import type { TakeResult } from '../../src/types/scoring';
import { ENGINE_FOLDER, readModelFile } from './modelFiles';

const SPEECH = path.resolve(__dirname, '../../tests/fixtures/speech');
const LINES: Record<string, string> = {
  'see-you-tomorrow': 'See you tomorrow.',
  'bowl-of-lice': 'I want a bowl of rice.',
};
const USUAL_LINE = "I'll be back.";

/** A take as the app stores it, and the line that it is an attempt at. */
export interface StoredTake {
  samples: Int16Array;
  text: string;
}

/** The samples of one spoken fixture. */
export const readSpeech = (file: string): Int16Array => decodeWav(fs.readFileSync(path.join(SPEECH, file)));

/** Every spoken fixture. */
export const speechTakes = (): StoredTake[] =>
  fs
    .readdirSync(SPEECH)
    .filter((file) => file.endsWith('.wav'))
    .map((file) => ({ samples: readSpeech(file), text: LINES[file.split('.')[0]] ?? USUAL_LINE }));

/** The model files' addresses, as a phone would give them. */
export const FILE_URLS = Object.fromEntries(
  MODEL_FILES.map((name) => [name, pathToFileURL(path.join(ENGINE_FOLDER, name)).href]),
);

/** Asks the page to score a take. */
export const scoreRequest = ({ samples, text }: StoredTake): EngineRequest => ({
  type: 'scoreTake',
  int16Base64: Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength).toString('base64'),
  reference: { text, actor: null },
});

/** What the same engine makes of each take in Node. */
export async function scoreInNode(takes: StoredTake[]): Promise<TakeResult[]> {
  const engine = await createEngine(readModelFile);
  const results = [];
  for (const { samples, text } of takes) {
    results.push(await engine.scoreTake({ samples: toFloatSamples(samples), text, actor: null }));
  }
  return results;
}

/** A result with its numbers to nine places, since JavaScript engines round `exp` and `log` differently. */
export const rounded = (result: unknown): unknown =>
  JSON.parse(JSON.stringify(result), (_, value) => (typeof value === 'number' ? +value.toFixed(9) : value));
