import type { DeliveryTip, WordProsody } from '../../types/delivery';
import type { Stress } from '../../types/scoring';

/** One written word, with how each speaker said it, where that is known. */
export interface DeliveredWord {
  text: string;
  /** The punctuation mark after it, or ''. */
  mark: string;
  expected: Stress;
  user?: WordProsody;
  actor?: WordProsody;
}

/** The learner or the actor. */
export type Speaker = 'user' | 'actor';

/** A word that both speakers said, and its place in the line. */
export type SharedWord = Required<DeliveredWord> & { at: number };

/** A tip that may be due. */
export interface Fault {
  tip: DeliveryTip;
  /** The fault's size over the least that a listener would notice, so the tip is due from 1 up. */
  audibility: number;
}
