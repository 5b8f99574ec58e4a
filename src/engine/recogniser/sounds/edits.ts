import { isVowel, withoutStress } from '../../../features/phones';
import type { Phone } from '../../../types/sounds';
import { CONSONANTS, MANNERS, type Phones, SCHWA, VOWELS } from './phones';

/** One change to a word's phones. An added sound has no `expected` and goes before `at`; a dropped one has no `heard`. */
export interface Edit {
  at: number;
  expected: Phone | null;
  heard: string | null;
  /** How readily a learner makes it, where 1 is one of the commonest Korean faults. */
  prior: number;
}

const PRIORS = { commonest: 1, typical: 0.5, near: 0.25, remote: 0.01 };

const pairsIn = (table: string): [Phone, Phone][] =>
  table.split(',').flatMap((row) => {
    const [phone, ...others] = row.trim().split(/:? /);
    return others.map((other): [Phone, Phone] => [phone, other]);
  });

/** What Korean speakers put for sounds that Korean lacks. */
const COMMONEST = pairsIn('R: L, L: R, F: P, V: B, TH: S T, DH: D, Z: JH, ZH: JH, IH: IY, AE: EH, UH: UW');

/** Their overcorrections, and other sounds that Korean does not tell apart. */
const TYPICAL = pairsIn('P: F, Z: S, S: SH, DH: Z, IY: IH, EH: AE, UW: UH, AO: OW, OW: AO, ER: AH, EY: EH');

/** Sounds that differ in one thing: voice, place or manner; or height, backness or glide. Each goes both ways. */
const NEAR = pairsIn(`
  P: B T K F, T: D K TH CH S, K: G CH, B: D G M V, D: G N DH JH Z, G: JH NG K, M: N, N: NG L,
  F: V TH HH S, V: DH W Z, TH: DH S, DH: L, S: Z SH, Z: ZH JH, SH: ZH CH, CH: JH, R: W Y, W: Y L,
  IY: EY, IH: EH EY, EH: EY AH, AE: AA AH EY, AH: AA AO UH ER, AA: AO OW AW AY, OW: UW AH AW, AY: EY AE, OY: AO`);

const SWAP_PRIORS = new Map([
  ...NEAR.flatMap(([a, b]) => [`${a} ${b}`, `${b} ${a}`]).map((pair) => [pair, PRIORS.near] as const),
  ...TYPICAL.map(([a, b]) => [`${a} ${b}`, PRIORS.typical] as const),
  ...COMMONEST.map(([a, b]) => [`${a} ${b}`, PRIORS.commonest] as const),
]);

/** How the vowel that opens a consonant can sound to an English ear. */
const ADDED_VOWELS = [SCHWA, 'IH', 'UH', 'IY'];
const PALATALS = ['SH', 'ZH', 'CH', 'JH'];
/** The consonants that may end a Korean syllable unchanged, and so draw no vowel. */
const SONORANTS = ['M', 'N', 'NG', 'L', 'R'];

function swapsAt(phones: Phones, at: number): Edit[] {
  const expected = withoutStress(phones[at]);
  return (isVowel(expected) ? VOWELS : CONSONANTS)
    .filter((heard) => heard !== expected)
    .map((heard) => ({
      at,
      expected,
      heard,
      prior: SWAP_PRIORS.get(`${expected} ${heard}`) ?? PRIORS.remote,
    }));
}

/** Endings and clusters lose consonants, and Korean has no w before "oo", nor y before "ee". */
function dropsAt(phones: Phones, at: number): Edit[] {
  const [expected, next] = [withoutStress(phones[at]), phones.at(at + 1)];
  if (isVowel(expected) || phones.length === 1) return [];
  const isInCluster = (next && !isVowel(next)) || (at > 0 && !isVowel(phones[at - 1]));
  const isTypical = next ? /^(W U|Y I)/.test(`${expected} ${next}`) : isInCluster || expected === 'Z';
  // A last stop that seems to be gone is far more often just unreleased.
  const isLikely = isInCluster || (!next && !MANNERS.Stop.includes(expected));
  return [{ at, expected, heard: null, prior: PRIORS[isTypical ? 'typical' : isLikely ? 'near' : 'remote'] }];
}

/** Korean opens clusters and endings with a vowel: "desk-uh", "church-ee". Grammar adds an -s or an -ed. */
function additionsAfter(phones: Phones, after: number): Edit[] {
  const [phone, next] = [phones[after], phones.at(after + 1)];
  const added = (heard: string, prior: number): Edit => ({ at: after + 1, expected: null, heard, prior });
  const takesVowel = !isVowel(phone) && !(next && isVowel(next));
  const vowels = takesVowel ? ADDED_VOWELS : [];
  const isTypical = (vowel: string): boolean =>
    !SONORANTS.includes(phone) && vowel === (PALATALS.includes(phone) ? 'IY' : SCHWA);
  const [plural, past] = MANNERS.Voiceless.includes(phone) ? ['S', 'T'] : ['Z', 'D'];
  const endings = next
    ? []
    : [...(MANNERS.Sibilant.includes(phone) ? [] : [plural]), ...(phone === past ? [] : [past])];
  return [
    ...vowels.map((vowel) => added(vowel, isTypical(vowel) ? PRIORS.commonest : PRIORS.near)),
    ...endings.map((ending) => added(ending, PRIORS.near)),
  ];
}

/** Every way in which one sound of a word could go wrong. */
export function editsOf(phones: Phones): Edit[] {
  return phones.flatMap((_, at) => [
    ...swapsAt(phones, at),
    ...dropsAt(phones, at),
    ...additionsAfter(phones, at),
  ]);
}

/** A word's phones with one edit made. */
export function applyEdit(phones: Phones, { at, expected, heard }: Edit): Phones {
  return [...phones.slice(0, at), ...(heard ? [heard] : []), ...phones.slice(expected ? at + 1 : at)];
}
