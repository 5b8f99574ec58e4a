import type { HeardWord, Pronounce } from '../features/scoring/types';
import type { Wording } from '../features/wording/types';
import type { ActorWord, CueInContext, Reference, TakeResult, WordGuide } from '../types/scoring';
import type { Pronunciation } from '../types/sounds';
import type { Dictation } from '../types/timing';

/** Gives the bytes of one bundled model file, by its name. */
export type ReadModelFile = (name: string) => Promise<Uint8Array>;

export type Recognition =
  | { outcome: 'heard'; transcript: string; words: HeardWord[] }
  | { outcome: 'different-line'; transcript: string }
  | { outcome: 'no-speech' };

/** A lower-case word, and when it is said if that could be found. */
export type TimedWord = Pick<HeardWord, 'text' | 'window'>;

/** Audio and a line in, the words as said out. It decides no statuses. */
export interface Recogniser {
  recognise(samples: Float32Array, wording: Wording): Promise<Recognition>;
  /** For a film: where the words are. It judges no accent, so a confidence is only that the word is there. */
  locate(samples: Float32Array, wording: Wording): Promise<Recognition>;
  /** The words that are heard with no line to go by. */
  dictate(samples: Float32Array): Promise<TimedWord[]>;
  pronounce: Pronounce;
  /** A lower-case word's usual pronunciation, or null where the dictionary lacks it. */
  lookUp(word: string): Pronunciation | null;
}

export interface TakeToScore extends Reference {
  samples: Float32Array;
}

/** A few seconds of film, and the film's time at their start. */
export interface FilmClip {
  samples: Float32Array;
  startMs: number;
}

/** The film around one cue. All times are the film's. */
export interface ActorClip extends FilmClip, CueInContext {}

/** Everything that runs in the worker. All samples are mono at `SAMPLE_RATE`. */
export interface Engine {
  scoreTake(take: TakeToScore): Promise<TakeResult>;
  guideWords(text: string): WordGuide[];
  /** One for each written word, or null when the clip does not say the line. */
  studyActor(clip: ActorClip): Promise<ActorWord[] | null>;
  dictate(clip: FilmClip): Promise<Dictation>;
}
