import { isVowel, withoutStress } from '../phones';
import type { Phone, Pronunciation, WrongSound } from '../../types/sounds';
import { CONTRASTS, HOW_TO_END, HOW_TO_SAY } from './articulation';
import { symbolOf } from './phones';

const VOICELESS_TWINS: Record<Phone, Phone | undefined> = {
  B: 'P',
  D: 'T',
  G: 'K',
  V: 'F',
  DH: 'TH',
  Z: 'S',
  ZH: 'SH',
  JH: 'CH',
};
/** Korean follows these with 이 or 위, and other consonants with 으. */
const PALATALS = ['CH', 'JH', 'SH', 'ZH'];
/** English p, t and k are like Korean's aspirated stops at the start of a word, and like its tense ones after s. */
const STOPS: Record<Phone, { aspirated: string; tense: string } | undefined> = {
  P: { aspirated: 'ㅍ', tense: 'ㅃ' },
  T: { aspirated: 'ㅌ', tense: 'ㄸ' },
  K: { aspirated: 'ㅋ', tense: 'ㄲ' },
};

/** Whether a word ends in an -ed or -es whose e is silent, as "walked" and "makes" do. */
const hasSilentEEnding = ({ spelling, phones }: Pronunciation): boolean =>
  /[^aeiou]e[ds]$/.test(spelling) && !isVowel(phones.at(-2));

function tipForAddedVowel(word: Pronunciation, at: number): string {
  const { spelling, phones } = word;
  const before: string | undefined = phones[at - 1];
  if (!before) return `Start right on the /${symbolOf(phones[0])}/, with no vowel before it.`;
  if (isVowel(before))
    return `Say the /${symbolOf(before)}/ in one smooth beat, without splitting it in two.`;
  if (at === phones.length - 1 && hasSilentEEnding(word))
    return `The e of this -${spelling.slice(-2)} is silent, so go straight to /${symbolOf(phones[at])}/ with no new syllable.`;
  const vowel = PALATALS.includes(before) ? '이' : '으';
  return at === phones.length
    ? `End the word on the /${symbolOf(before)}/ itself, without opening into ${vowel} after it.`
    : `Go straight from /${symbolOf(before)}/ to /${symbolOf(phones[at])}/, with no ${isVowel(phones[at]) ? 'other vowel' : vowel} between them.`;
}

function tipForAddedConsonant({ phones }: Pronunciation, at: number, heard: Phone): string {
  if (at === 0) return `Shape your mouth for the /${symbolOf(phones[0])}/ first, and start right on it.`;
  const before = symbolOf(phones[at - 1]);
  if (heard === 'R' && isVowel(phones[at - 1]))
    return `Keep your tongue tip down through the /${before}/, since curling it back adds an r.`;
  if (at < phones.length)
    return `Go straight from /${before}/ to /${symbolOf(phones[at])}/, with nothing between them.`;
  if (heard === 'S' || heard === 'Z')
    return `Stop on the /${before}/, with no hiss after it to sound like -s.`;
  if (heard === 'T' || heard === 'D')
    return `Stop on the /${before}/, with no tap of the tongue after it to sound like -ed.`;
  return `End the word on the /${before}/, and keep your mouth still until it has faded.`;
}

function tipForDropped({ spelling, phones }: Pronunciation, at: number): string | undefined {
  const phone = phones[at];
  const next = withoutStress(phones[at + 1] ?? '');
  if (phone === 'W' && ['UH', 'UW'].includes(next))
    return 'Start with your lips tighter than for 우 and then loosen them, so that they move into the vowel.';
  if (phone === 'Y' && ['IH', 'IY'].includes(next))
    return 'Start with your tongue higher than for 이 and then lower it, so that it moves into the vowel.';
  if (next !== '') return undefined;
  if (['S', 'Z'].includes(phone) && spelling.endsWith('s'))
    return `Keep the air going to the very end, so that the last s ${phone === 'S' ? 'hisses' : 'buzzes'}, adding no 으.`;
  if (['T', 'D'].includes(phone) && /[aeiouy].*[^e]ed$/.test(spelling))
    return `Finish the -ed with a light /${symbolOf(phone)}/, your tongue tip behind your top teeth, adding no 으.`;
  return undefined;
}

/** For two sounds that differ only in voice. English tells them apart by breath and by the vowel's length. */
function tipForVoicing({ phones }: Pronunciation, at: number, heard: Phone): string | undefined {
  const phone = phones[at];
  const final = at === phones.length - 1 && isVowel(phones[at - 1]);
  if (VOICELESS_TWINS[phone] === heard && final)
    return `Hold the vowel before it longer, and end on a soft /${symbolOf(phone)}/ with your voice still on.`;
  if (VOICELESS_TWINS[heard] !== phone) return undefined;
  if (final) return `Cut the vowel before it short, and turn your voice off for the /${symbolOf(phone)}/.`;
  const aspirate = at === 0 && STOPS[phone]?.aspirated;
  return aspirate ? `Let out a strong puff of air before your voice starts, as for ${aspirate}.` : undefined;
}

/** Two vowels that the dictionary writes as another, whose tips would be wrong for them. */
function tipForVowelVariant({ phones }: Pronunciation, at: number): string | undefined {
  if (phones[at] === 'AH0') return 'Relax your whole mouth and keep it light: a quick, weak 어.';
  if (withoutStress(phones[at]) === 'AO' && phones[at + 1] === 'R')
    return 'Round your lips for a loose 오, then pull your tongue back into the r.';
  return undefined;
}

function howToSay({ phones }: Pronunciation, at: number): string {
  const phone = withoutStress(phones[at]);
  if (endsSyllable(phones, at)) return HOW_TO_END[phone] ?? HOW_TO_SAY[phone];
  const tense = phones[at - 1] === 'S' && STOPS[phone]?.tense;
  return tense
    ? `Stop the air firmly after the s, and let it go with no voice, as for ${tense}.`
    : HOW_TO_SAY[phone];
}

/** Whether a consonant surely closes its syllable: no vowel comes after it, or it is an l or r before a consonant. */
function endsSyllable(phones: string[], at: number): boolean {
  const rest = phones.slice(at + 1);
  return ['L', 'R'].includes(phones[at]) ? !isVowel(rest[0]) : !rest.some(isVowel);
}

/** One sentence on what to do with the mouth: the most particular one that fits the fault and its place in the word. */
export function mouthTip(word: Pronunciation, sound: WrongSound): string {
  const { at } = sound;
  if (sound.kind === 'added')
    return isVowel(sound.heard) ? tipForAddedVowel(word, at) : tipForAddedConsonant(word, at, sound.heard);
  const forVariant = tipForVowelVariant(word, at);
  if (forVariant) return forVariant;
  if (sound.kind === 'swapped') {
    const contrast = CONTRASTS[`${sound.expected} ${sound.heard}`];
    return contrast ?? tipForVoicing(word, at, sound.heard) ?? howToSay(word, at);
  }
  return (sound.kind === 'dropped' && tipForDropped(word, at)) || howToSay(word, at);
}

/** Whether a wrong sound is one that Korean speakers are known for: an added vowel, or one of the usual swaps. */
export function isTypicalFault({ kind, expected, heard }: WrongSound): boolean {
  return kind === 'added' ? isVowel(heard) : `${expected} ${heard}` in CONTRASTS;
}
