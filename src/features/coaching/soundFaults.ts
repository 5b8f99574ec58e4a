import { isVowel } from '../phones';
import type { Pronunciation, WrongSound } from '../../types/sounds';
import { spellPhones } from './letters';
import { consonantName, symbolOf, VOWELS } from './phones';

const ADDED_VOWELS: Record<string, string | undefined> = { IY: 'ee', IH: 'ih', UW: 'oo' };

const inSlashes = (phone: string): string => `/${symbolOf(phone)}/`;

/** Whether a consonant is spelt with its own name, unlike the /z/ of "leaves", which would be misread as "the s". */
function isSpeltAsNamed(word: Pronunciation, at: number): boolean {
  const span = spellPhones(word.spelling, word)?.[at];
  const phone = word.phones[at];
  return (
    !!span && !isVowel(phone) && word.spelling.slice(span.start, span.end).includes(consonantName(phone))
  );
}

function nameOf(word: Pronunciation, at: number): string {
  return (isSpeltAsNamed(word, at) ? consonantName : inSlashes)(word.phones[at]);
}

function describeSwap(word: Pronunciation, at: number, heard: string): string {
  const expected = word.phones[at];
  if (isVowel(heard))
    return `The ${nameOf(word, at)} sounded like ${inSlashes(heard)}, as in “${VOWELS[heard].keyword}”`;
  const byLetters = isSpeltAsNamed(word, at) && consonantName(expected) !== consonantName(heard);
  const name = byLetters ? consonantName : inSlashes;
  return `The ${name(expected)} sounded like ${name(heard)}`;
}

function describeAddition(word: Pronunciation, at: number, heard: string): string {
  const place = at === 0 ? `before the ${nameOf(word, 0)}` : `after the ${nameOf(word, at - 1)}`;
  if (!isVowel(heard)) return `An extra ${inSlashes(heard)} came ${place}`;
  if (at < word.phones.length) return `An extra vowel came ${place}`;
  return `An extra vowel made it “${word.spelling}-${ADDED_VOWELS[heard] ?? 'uh'}”`;
}

/** The phone to mark for a wrong sound. An added sound has none of its own, so it is the one that it clings to. */
export function phoneAtFault({ kind, at }: WrongSound): number {
  return kind === 'added' ? Math.max(0, at - 1) : at;
}

/** What a wrong sound sounded like: "The r sounded like l". */
export function describeSound(word: Pronunciation, sound: WrongSound): string {
  switch (sound.kind) {
    case 'swapped':
      return describeSwap(word, sound.at, sound.heard);
    case 'added':
      return describeAddition(word, sound.at, sound.heard);
    case 'dropped':
      return `The ${nameOf(word, sound.at)} was not heard`;
    case 'unclear':
      return `The ${nameOf(word, sound.at)} was unclear`;
  }
}
