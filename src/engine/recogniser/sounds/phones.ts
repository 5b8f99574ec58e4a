import { distance } from 'fastest-levenshtein';

import type { Pronunciation } from './dictionary';

/** Silence, then the CMU dictionary's phones. A phone's place here is its class in the phone model. */
export const PHONES = (
  'SIL AA AE AH AO AW AY EH ER EY IH IY OW OY UH UW ' +
  'B CH D DH F G HH JH K L M N NG P R S SH T TH V W Y Z ZH'
).split(' ');

/** The class of silence, and of any sound that is not speech. */
export const SILENCE = 0;

const CLASSES = new Map(PHONES.map((phone, index) => [phone, index]));

/** A phone's class in the phone model. */
export function classOf(phone: string): number {
  return CLASSES.get(phone) ?? SILENCE;
}

/** Whether a phone is a vowel. */
export function isVowel(phone: string): boolean {
  return /^[AEIOU]/.test(phone);
}

/** How alike two words can sound, from 0 to 1, by the edit distance between their phones. */
export function likeness(first: Pronunciation[], second: Pronunciation[]): number {
  const asText = (phones: Pronunciation): string => String.fromCharCode(...phones.map(classOf));
  const scores = first.flatMap((a) =>
    second.map((b) => 1 - distance(asText(a), asText(b)) / Math.max(a.length, b.length)),
  );
  return Math.max(...scores);
}
