/** Clips are split into folds by speaker, so that each can be judged by a phone model that never heard it. */
export const FOLDS = 4;

/** One phone of a clip, and when it ends. */
export interface TimedPhone {
  phone: string;
  endMs: number;
  /** The learner's word that it belongs to. */
  word?: number;
}

/** A clip's audio, with its phones where they are known. */
export interface Rendering {
  samples: Float32Array;
  phones: TimedPhone[] | null;
}

/** A sound that the synthesiser was made to swap. */
export interface SpokenSwap {
  at: number;
  /** The word that was due. */
  intended: string;
  hint: string;
}

/** A piece of audio to learn from, and what is known of it. */
export interface Clip {
  id: string;
  fold: number;
  source: 'learner' | 'synthetic' | 'noise';
  /** The words as said. */
  words: string[];
  /** From 0 to 10, for each word and for the whole. Synthetic speech counts as perfect. */
  wordAccuracy: number[];
  accuracy: number;
  swap?: SpokenSwap;
  /** A copy of another clip with noise added, or a string of unrelated words. */
  variant?: 'noisy' | 'jumble';
  render(): Rendering;
}
