import type { Pronunciation } from './dictionary';
import type { Rival } from './swaps';

/** Sounds made in nearly the same way. One at the end of a word runs into one at the start of the next. */
const MERGING_SOUNDS = [
  ['T', 'D', 'TH', 'DH', 'CH', 'JH'],
  ['S', 'Z', 'SH', 'ZH'],
  ['V', 'B', 'F', 'P', 'M'],
];

const merge = (first?: string, second?: string): boolean =>
  MERGING_SOUNDS.some((sounds) => [first, second].every((phone) => phone && sounds.includes(phone)));

/**
 * Whether a listener could tell a rival from the word, given the phone that follows with no pause.
 * Native speakers say "moved to" as "move to" and "months" as "monts", and have no long ee before r.
 */
export function isAudible({ rule, phones, at }: Rival, word: Pronunciation, following?: string): boolean {
  if (!rule.phones) return word.length > phones.length + 1 || !merge(word[word.length - 1], following);
  const [due] = rule.phones;
  const next = phones[at + 1];
  if (next === undefined) return !merge(due, following);
  return !(due === 'TH' && next === 'S') && !(rule.family === 'ee-i' && next === 'R');
}
