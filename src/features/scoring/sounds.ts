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

/** Makes the comparisons for one take, looking each word up once. */
export function compareSounds(pronounce: Pronounce): Sounds {
  const pronunciations = memoize(pronounce);
  const phones: string[] = [];
  const oneCharacterAPhone = memoize((word: string) => {
    const sounds = pronunciations(word)[0]?.split(' ') ?? [];
    phones.push(...sounds.filter((phone) => !phones.includes(phone)));
    return String.fromCharCode(...sounds.map((phone) => phones.indexOf(phone)));
  });
  // One side must be a usual pronunciation: "are" and "or" share only their weak forms.
  const canSoundLike = (a: string, b: string): boolean => pronunciations(a).includes(pronunciations(b)[0]);

  return {
    same: (a, b) => a === b || canSoundLike(a, b) || canSoundLike(b, a),
    gap(a, b) {
      const byPhones = [oneCharacterAPhone(a), oneCharacterAPhone(b)];
      const [left, right] = byPhones.includes('') ? [a, b] : byPhones;
      return distance(left, right) / Math.max(left.length, right.length, 1);
    },
  };
}
