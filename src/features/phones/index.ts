import type { Phone } from '../../types/sounds';

/** "EY" for "EY1". */
export const withoutStress = (phone: string): Phone => phone.slice(0, 2);

/** Whether a phone, with or without its stress digit, is a vowel. */
export const isVowel = (phone: string | undefined): boolean => !!phone && 'AEIOU'.includes(phone[0]);
