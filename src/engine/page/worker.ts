// The worker's entry point. The engine computes here, so that the page stays free to read and decode.
import { expose } from 'comlink';

import { createEngine } from '..';
import type { Engine, ReadModelFile } from '../types';
import { capWasmMemory } from './capWasmMemory';
import { nudgeCollector } from './nudgeCollector';

/** What the worker offers the page. `start` comes first. */
export interface EngineWorker extends Engine {
  start(readFile: ReadModelFile): Promise<void>;
}

let engine: Engine;

/** Clears up after a piece of work, once its result has gone on its way. */
const thenClearUp = <Result>(work: Promise<Result>): Promise<Result> =>
  work.finally(() => setTimeout(nudgeCollector));

expose({
  async start(readFile) {
    capWasmMemory();
    engine = await thenClearUp(createEngine(readFile, nudgeCollector));
  },
  scoreTake: (take) => thenClearUp(engine.scoreTake(take)),
  guideWords: (text) => engine.guideWords(text),
  studyActor: (clip) => thenClearUp(engine.studyActor(clip)),
  dictate: (clip) => thenClearUp(engine.dictate(clip)),
} satisfies EngineWorker);
