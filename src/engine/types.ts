import type { HeardWord, Pronounce } from '../features/scoring/types';
import type { Wording } from '../features/wording/types';
import type { ActorWord, CueInContext, Stress, TakeResult } from '../types/scoring';

/** Gives the bytes of one bundled model file, by its name. */
export type ReadModelFile = (name: string) => Promise<Uint8Array>;

export type Recognition =
  | { outcome: 'heard'; transcript: string; words: HeardWord[] }
  | { outcome: 'different-line'; transcript: string }
  | { outcome: 'no-speech' };

/** Audio and a line in, the words as said out. It decides no statuses. */
export interface Recogniser {
  recognise(samples: Float32Array, wording: Wording): Promise<Recognition>;
  pronounce: Pronounce;
}

export interface TakeToScore {
  samples: Float32Array;
  text: string;
  /** One for each written word, or null to use the typical pattern. */
  actorStress: Stress[] | null;
}

/** A few seconds of film around one cue. All times are the film's. */
export interface ActorClip extends CueInContext {
  samples: Float32Array;
  startMs: number;
}

/** Everything that runs in the worker. All samples are mono at `SAMPLE_RATE`. */
export interface Engine {
  scoreTake(take: TakeToScore): Promise<TakeResult>;
  /** One for each written word, or null when the clip does not say the line. */
  studyActor(clip: ActorClip): Promise<ActorWord[] | null>;
}
