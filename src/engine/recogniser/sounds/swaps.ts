import { minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { tokenise } from '../moonshine';
import type { Dictionary, Pronunciation } from './dictionary';
import { isVowel } from './phones';

/** One way in which Korean learners tend to change a sound. */
export interface SwapRule {
  family: 'r-l' | 'f-p' | 'v-b' | 'th' | 'dh' | 'z-j' | 'ee-i' | 'ending';
  /** The sound that was due, then the one that was made, in a learner's terms. */
  hint: string;
  /** The letters that spell the sound, and what would spell the other. */
  letters: RegExp;
  respelling: string;
  /** The phone and its stand-in. An ending has none: the word is said as its stem. */
  phones?: [due: string, made: string];
  /** How much more evidence it takes to report than other swaps, as log-odds. */
  caution?: number;
}

const rule = (
  family: SwapRule['family'],
  hint: string,
  letters: RegExp,
  respelling: string,
  phones?: SwapRule['phones'],
): SwapRule => ({ family, hint, letters, respelling, phones });

/** Every swap that is listened for. */
export const SWAP_RULES: SwapRule[] = [
  rule('r-l', 'r, not l', /^wr|r+(?=[aeiouy])/g, 'l', ['R', 'L']),
  rule('r-l', 'l, not r', /l+(?=[aeiouy])/g, 'r', ['L', 'R']),
  rule('f-p', 'f, not p', /f+|ph|gh$/g, 'p', ['F', 'P']),
  rule('f-p', 'p, not f', /p+(?!h)/g, 'f', ['P', 'F']),
  rule('v-b', 'v, not b', /v/g, 'b', ['V', 'B']),
  // A relaxed b is close to v even in native speech, and Korean has no v to put in its place.
  { ...rule('v-b', 'b, not v', /b+/g, 'v', ['B', 'V']), caution: 2.5 },
  rule('th', 'th, not s', /th/g, 's', ['TH', 'S']),
  rule('th', 'th, not t', /th/g, 't', ['TH', 'T']),
  rule('dh', 'th, not d', /th/g, 'd', ['DH', 'D']),
  rule('z-j', 'z, not j', /z+|(?<=[aeiou])s(?=[aeiouy])/g, 'j', ['Z', 'JH']),
  rule('ee-i', 'long ee, not short i', /ee|ea|ie|ei|eo|e(?=[^aeiou]e$)/g, 'i', ['IY', 'IH']),
  rule('ee-i', 'short i, not long ee', /(?<=^[^aeiou]*)i/g, 'ee', ['IH', 'IY']),
  rule('ending', 'keep the final -s', /(?<=..[^s'])'?s$/g, ''),
  rule('ending', 'keep the final -ed', /(?<=.[^e])ed$/g, ''),
];

/** A word with one sound swapped. */
export interface Rival {
  rule: SwapRule;
  phones: Pronunciation;
  /** The place of the first phone that differs. */
  at: number;
  /** The word with the letters of that sound changed. */
  respelled: string;
}

/** Whether the swap can be made at this phone. "Car" is not said "cal", and the vowel that ends "very" has no length. */
function isSwappable(phones: Pronunciation, at: number): boolean {
  const next = phones[at + 1];
  if (['R', 'L', 'Z'].includes(phones[at])) return next !== undefined && isVowel(next);
  if (phones[at] === 'IH') return at === phones.findIndex(isVowel);
  return phones[at] !== 'IY' || next !== undefined;
}

function withSoundSwapped(word: string, phones: Pronunciation, swap: SwapRule): Rival[] {
  const [due, made] = swap.phones ?? [];
  const spelledAt = [...word.matchAll(swap.letters)];
  const places = phones.flatMap((phone, at) => (phone === due && isSwappable(phones, at) ? [at] : []));
  return places.slice(0, spelledAt.length).map((at, nth) => {
    const { index, 0: letters } = spelledAt[nth];
    return {
      rule: swap,
      phones: phones.map((phone, place) => (place === at && made ? made : phone)),
      at,
      respelled: word.slice(0, index) + swap.respelling + word.slice(index + letters.length),
    };
  });
}

function withEndingDropped(
  word: string,
  phones: Pronunciation,
  swap: SwapRule,
  dictionary: Dictionary,
): Rival[] {
  const bare = word.replace(swap.letters, '');
  if (bare === word) return [];
  const stems = [
    bare.replace(/(?<=..)ie?$/, 'y').replace(/i$/, 'ie'), // tried, died
    bare, // walked
    `${bare}e`, // liked
    bare.replace(/e$/, ''), // boxes
    bare.replace(/(.)\1$/, '$1'), // stopped
  ];
  for (const stem of stems.sort((a, b) => tokenise(a).length - tokenise(b).length)) {
    const stemPhones = dictionary
      .lookUp(stem)
      .find((it) => it.length >= phones.length - 2 && phones.join(' ').startsWith(`${it.join(' ')} `));
    if (stemPhones) return [{ rule: swap, phones: stemPhones, at: stemPhones.length, respelled: stem }];
  }
  return [];
}

/** The ways in which a word, said with these phones, could have one sound swapped. */
export function rivalsOf(word: string, phones: Pronunciation, dictionary: Dictionary): Rival[] {
  const accepted = dictionary.lookUp(word).map((it) => it.join(' '));
  if (accepted.length === 0) return [];
  return SWAP_RULES.flatMap((swap) =>
    swap.phones ? withSoundSwapped(word, phones, swap) : withEndingDropped(word, phones, swap, dictionary),
  ).filter((rival) => !accepted.includes(rival.phones.join(' ')));
}

/** Spells a rival as a common word that sounds like it ("berry"), or else by its changed letters ("pinish"). */
export function spellRival({ phones, respelled, rule: { family } }: Rival, dictionary: Dictionary): string {
  if (family === 'ending') return respelled;
  // The dictionary is full of surnames; the tokenizer spells common words in fewer pieces.
  const common = dictionary.wordsSaid(phones).filter((word) => tokenise(word).length <= 2);
  return minBy(common, (word) => tokenise(word).length + 0.6 * distance(word, respelled)) ?? respelled;
}
