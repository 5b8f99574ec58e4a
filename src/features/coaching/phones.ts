import { isVowel, withoutStress } from '../phones';
import type { Phone } from '../../types/sounds';

/** Each vowel as learners' dictionaries write it, with a word that everyone knows it from. */
export const VOWELS: Record<Phone, { ipa: string; unstressed?: string; keyword: string }> = {
  AA: { ipa: 'ɑː', keyword: 'father' },
  AE: { ipa: 'æ', keyword: 'cat' },
  AH: { ipa: 'ʌ', unstressed: 'ə', keyword: 'cup' },
  AO: { ipa: 'ɔː', keyword: 'saw' },
  AW: { ipa: 'aʊ', keyword: 'now' },
  AY: { ipa: 'aɪ', keyword: 'my' },
  EH: { ipa: 'e', keyword: 'bed' },
  ER: { ipa: 'ɜːr', unstressed: 'ər', keyword: 'bird' },
  EY: { ipa: 'eɪ', keyword: 'day' },
  IH: { ipa: 'ɪ', keyword: 'sit' },
  IY: { ipa: 'iː', unstressed: 'i', keyword: 'see' },
  OW: { ipa: 'oʊ', keyword: 'go' },
  OY: { ipa: 'ɔɪ', keyword: 'boy' },
  UH: { ipa: 'ʊ', keyword: 'book' },
  UW: { ipa: 'uː', unstressed: 'u', keyword: 'too' },
};

/** The consonants whose IPA or everyday name is not simply their own letter. */
const CONSONANTS: Record<Phone, { ipa: string; name: string } | undefined> = {
  CH: { ipa: 'tʃ', name: 'ch' },
  DH: { ipa: 'ð', name: 'th' },
  G: { ipa: 'ɡ', name: 'g' },
  HH: { ipa: 'h', name: 'h' },
  JH: { ipa: 'dʒ', name: 'j' },
  NG: { ipa: 'ŋ', name: 'ng' },
  SH: { ipa: 'ʃ', name: 'sh' },
  TH: { ipa: 'θ', name: 'th' },
  Y: { ipa: 'j', name: 'y' },
  ZH: { ipa: 'ʒ', name: 'zh' },
};

/** What people call a consonant: "th", "sh", "r". */
export const consonantName = (phone: Phone): string => CONSONANTS[phone]?.name ?? phone.toLowerCase();

/** A phone in IPA. A vowel with the stress digit 0 takes its weak form. */
export function symbolOf(phone: string): string {
  if (!isVowel(phone)) return CONSONANTS[phone]?.ipa ?? phone.toLowerCase();
  const { ipa, unstressed = ipa } = VOWELS[withoutStress(phone)];
  return phone.endsWith('0') ? unstressed : ipa;
}
