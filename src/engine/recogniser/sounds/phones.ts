import { withoutStress } from '../../../features/phones';
import { packPhones, phoneDistance } from '../../../features/scoring/sounds';
import type { Phone } from '../../../types/sounds';

/** One way to say a word, in the CMU dictionary's phones. A listed word's vowels end in a stress digit. */
export type Phones = string[];

export const VOWELS: Phone[] = 'AA AE AH AO AW AY EH ER EY IH IY OW OY UH UW'.split(' ');
export const CONSONANTS: Phone[] = 'B CH D DH F G HH JH K L M N NG P R S SH T TH V W Y Z ZH'.split(' ');
/** The dictionary writes it as an unstressed "uh", but it sounds different enough for a class of its own. */
export const SCHWA = 'AH0';

/** What the phone model tells apart. Silence takes in any sound that is not speech. */
export const PHONE_CLASSES = ['SIL', SCHWA, ...VOWELS, ...CONSONANTS];
export const SILENCE = 0;

const CLASSES = new Map(PHONE_CLASSES.map((phone, index) => [phone, index]));

/** A phone's class in the phone model. */
export function classOf(phone: string): number {
  return CLASSES.get(phone) ?? CLASSES.get(withoutStress(phone)) ?? SILENCE;
}

/** How alike two words can sound, from 0 to 1, given their packed pronunciations. */
export function packedLikeness(first: string[], second: string[]): number {
  let nearest = 1;
  for (const a of first) for (const b of second) nearest = Math.min(nearest, phoneDistance(a, b));
  return 1 - nearest;
}

/** How alike two words can sound, from 0 to 1. */
export const likeness = (first: Phones[], second: Phones[]): number =>
  packedLikeness(first.map(packPhones), second.map(packPhones));

/** Phones by how they are made. */
export const MANNERS = {
  Vowel: VOWELS,
  Stop: 'P B T D K G'.split(' '),
  Sibilant: 'S Z SH ZH CH JH'.split(' '),
  WeakFricative: 'F V TH DH HH'.split(' '),
  Nasal: 'M N NG'.split(' '),
  Approximant: 'L R W Y'.split(' '),
  Voiceless: 'P T K S SH CH F TH HH'.split(' '),
};

const IDENTITIES = Object.fromEntries([...VOWELS, ...CONSONANTS].map((phone) => [phone, [phone]]));

const memberships =
  (groups: Record<string, Phone[]>) =>
  (role: string, phone: string | null): Record<string, number> => {
    const own = withoutStress(phone ?? '');
    return Object.fromEntries(
      Object.entries(groups).map(([name, phones]) => [role + name, Number(phones.includes(own))]),
    );
  };

/** How a phone is made, as a judge's features whose names begin with `role`. */
export const mannerFeatures = memberships(MANNERS);

/** Which phone it is, likewise, so that each fault is weighed against how natives fare on it. */
export const identityFeatures = memberships(IDENTITIES);
