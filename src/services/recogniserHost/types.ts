import type { ActorWord, CueInContext, Stress, TakeResult } from '../../types/scoring';

/** A few seconds of a film's audio, still compressed, and where they start in the film. */
export interface AudioCut {
  bytes: Uint8Array;
  startMs: number;
}

/** The app's side of the engine. Calls wait for it to start, and reject with a readable cause. */
export interface RecogniserHost {
  /** Starts the engine, and keeps it until a while after the returned function is called. */
  retain(): () => void;
  scoreTake(take: { samples: Int16Array; text: string; actorStress: Stress[] | null }): Promise<TakeResult>;
  /** Resolves to null when the cut does not say the line, and rejects when it cannot be decoded. */
  studyActor(cut: AudioCut, context: CueInContext): Promise<ActorWord[] | null>;
}
