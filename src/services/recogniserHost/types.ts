import type { ActorWord, CueInContext, Reference, TakeResult, WordGuide } from '../../types/scoring';
import type { Dictation } from '../../types/timing';

/** A few seconds of a film's audio, still compressed, and where they start in the film. */
export interface AudioCut {
  bytes: Uint8Array;
  startMs: number;
}

/** The app's side of the engine. Calls wait for it to start, and reject with a readable cause. */
export interface RecogniserHost {
  /** A hash of the engine's files. Whatever is cached from the engine carries it. */
  version: string;
  /** Starts the engine, and keeps it until a while after the returned function is called. */
  retain(): () => void;
  /** Keeps background work off the engine, for a take that is coming, until the returned function is called. */
  reserve(): () => void;
  /** Resolves once the engine is not reserved. Background work awaits this before each call. */
  whenFree(): Promise<void>;
  scoreTake(take: Reference & { samples: Int16Array }): Promise<TakeResult>;
  /** One for each written word. */
  guideWords(text: string): Promise<WordGuide[]>;
  /** Resolves to null when the cut does not say the line, and rejects when it cannot be decoded. */
  studyActor(cut: AudioCut, context: CueInContext): Promise<ActorWord[] | null>;
  dictate(cut: AudioCut): Promise<Dictation>;
}
