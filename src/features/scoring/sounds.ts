import { distance } from 'fastest-levenshtein';
import { memoize } from 'es-toolkit';

import type { Pronounce } from './types';

/** Compares lower-case words by how they sound. */
export interface Sounds {
  /** The same word or a homophone. Near sounds never count. */
  same(a: string, b: string): boolean;
  /** From 0 for the same sounds to 1 for nothing in common. */
  gap(a: string, b: string): number;
}

/** Phones as text, a character each, for `phoneDistance`. A phone's two letters fit, and a stress digit is left out. */
export const packPhones = (phones: string[]): string =>
  String.fromCharCode(...phones.map((phone) => (phone.charCodeAt(0) << 7) | phone.charCodeAt(1)));

/** The edit distance between two runs of packed phones, as a share of the longer. */
export function phoneDistance(a: string, b: string): number {
  return distance(a, b) / Math.max(a.length, b.length, 1);
}

/** Makes the comparisons for one take, looking each word up once. */
export function compareSounds(pronounce: Pronounce): Sounds {
  const pronunciations = memoize(pronounce);
  // One side must be a usual pronunciation: "are" and "or" share only their weak forms.
  const canSoundLike = (a: string, b: string): boolean => pronunciations(a).includes(pronunciations(b)[0]);

  return {
    same: (a, b) => a === b || canSoundLike(a, b) || canSoundLike(b, a),
    gap(a, b) {
      const [left, right] = [a, b].map((word) => pronunciations(word).at(0)?.split(' '));
      return left && right ? phoneDistance(packPhones(left), packPhones(right)) : phoneDistance(a, b);
    },
  };
}
