import { isVowel } from '../phones';
import { joinRuns, type MarkedText } from './marks';
import { symbolOf } from './phones';

/** The consonants that may open an English syllable together. */
const ONSET =
  /^(?:(?!NG)\w+|(?:S )?[PK] [LRY]|(?:S )?K W|(?:S )?T R|[BGF] [LR]|(?:D|TH|SH) R|[TDG] W|(?:[BGFVM]|HH) Y|S [PTKMNLW])$/;

/** Where the syllable of the vowel at `vowel` begins: it takes as many consonants as may open one. */
function syllableStart(phones: string[], vowel: number): number {
  const previousVowel = phones.slice(0, vowel).findLastIndex(isVowel);
  if (previousVowel < 0) return 0;
  let start = previousVowel + 1;
  while (start < vowel && !ONSET.test(phones.slice(start, vowel).join(' '))) start++;
  return start;
}

/** The stress mark before each phone. Like dictionaries, it marks no lone syllable and none after the main one. */
function stressMarks(phones: string[]): string[] {
  const marks = phones.map(() => '');
  if (phones.filter(isVowel).length < 2) return marks;
  const main = phones.findLastIndex((phone) => phone.endsWith('1'));
  phones.slice(0, main + 1).forEach((phone, at) => {
    if (/[12]$/.test(phone)) marks[syllableStart(phones, at)] = phone.endsWith('1') ? 'ˈ' : 'ˌ';
  });
  return marks;
}

/** A word's phones in IPA, with those at the given positions marked. */
export function transcribe(phones: string[], wrong: number[] = []): MarkedText {
  const marks = stressMarks(phones);
  // The r of "around" opens the next syllable, although the dictionary counts it with the vowel before.
  const lendsR = (at: number): boolean => phones[at] === 'ER0' && isVowel(phones[at + 1]);
  return joinRuns(
    phones.flatMap((phone, at) => [
      { text: lendsR(at - 1) ? '' : marks[at], marked: false },
      { text: lendsR(at) ? `ə${marks[at + 1]}r` : symbolOf(phone), marked: wrong.includes(at) },
    ]),
  );
}
