// The worker's entry point. The engine computes here, so that the page stays free to read and decode.
import { expose } from 'comlink';

import { createEngine } from '..';
import type { Engine, ReadModelFile } from '../types';
import { capWasmMemory } from './capWasmMemory';

/** What the worker offers the page. `start` comes first. */
export interface EngineWorker extends Engine {
  start(readFile: ReadModelFile): Promise<void>;
}

let engine: Engine;

expose({
  async start(readFile) {
    capWasmMemory();
    engine = await createEngine(readFile);
  },
  scoreTake: (take) => engine.scoreTake(take),
  studyActor: (clip) => engine.studyActor(clip),
} satisfies EngineWorker);
