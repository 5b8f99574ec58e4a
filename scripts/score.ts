// Scores recorded takes with the app's engine: npm run -s score -- TAKES.jsonl
import path from 'node:path';

import { pick } from 'es-toolkit';

import { createEngine } from '../src/engine';
import { hintFor } from '../src/features/coaching';
import type { ActorWord, TakeResult, WordResult } from '../src/types/scoring';
import { studyWholeClip } from './lib/actor';
import { runCommand } from './lib/command';
import { readModelFile } from './lib/modelFiles';
import { decodeAudio, readRows } from './lib/takes';

interface TakeRow {
  id: string;
  audio: string;
  text: string;
  /** The actor saying the line. */
  original?: string;
}

/** WebAssembly is compiled for speed only once it has run for a while. */
const WARM_UP_RUNS = 3;

function printedWord(word: WordResult): object {
  const { finding, ...fields } = word;
  if (!finding) return fields;
  const sounds = finding.kind === 'sounds' ? finding.sounds : undefined;
  return {
    ...fields,
    hint: hintFor(word),
    sounds: sounds?.map((sound) => pick(sound, ['expected', 'heard'])),
  };
}

function printedResult(result: TakeResult, actor: ActorWord[] | null): object {
  if (result.outcome !== 'scored') {
    const stress = { source: actor ? 'actor' : 'typical', match: null, points: [] };
    return { ...result, overall: null, words: [], stress, delivery: { pace: null, tips: [] } };
  }
  const { pace = null, tips = [] } = result.delivery ?? {};
  return {
    ...result,
    words: result.words.map(printedWord),
    delivery: { pace, tips: tips.map((tip) => pick(tip, ['kind', 'at'])) },
  };
}

async function main(file?: string): Promise<void> {
  if (!file) throw new Error('Usage: npm run -s score -- TAKES.jsonl');
  const rows = readRows<TakeRow>(file);
  const read = (audio: string): Float32Array => decodeAudio(path.resolve(path.dirname(file), audio));
  const engine = await createEngine(readModelFile);

  for (const [index, { id, audio, text, original }] of rows.entries()) {
    if (typeof audio !== 'string' || typeof text !== 'string') {
      throw new Error(`Row ${index + 1} of ${file} needs "audio" and "text".`);
    }
    const samples = read(audio);
    const actorSamples = original ? read(original) : null;
    for (let run = 0; index === 0 && run < WARM_UP_RUNS; run++) {
      await engine.scoreTake({ samples, text, actor: null });
    }

    const start = performance.now();
    const actor = actorSamples && (await studyWholeClip(engine, actorSamples, text));
    const result = await engine.scoreTake({ samples, text, actor });
    const ms = Math.round(performance.now() - start);
    console.log(JSON.stringify({ id, ...printedResult(result, actor), ms }));
  }
}

runCommand(main);
