import type { LineDraft } from '../../types/library';
import { isKorean } from './typedLines';

/** Past this many words, a take's 30 s leave a learner less than a second for each. */
const PARAGRAPH_WORDS = 30;
const SENTENCE_END = /[.?!…]["'”’)]*$/;
const SENTENCE_START = /^["'“‘(]*[A-Z\d가-힣]/;
/** "Mr.", "J.", "U.S." and "a.m.", whose full stops seldom end a sentence. "So do I." does. */
const ABBREVIATION =
  /^\W*(?!I\.$)(?:Mrs?|Ms|Dr|Prof|St|Mt|Lt|Sgt|Capt|Col|Gen|vs|(?:[A-Za-z]\.)*[A-Za-z])\.$/;

function splitSentences(text: string): string[] {
  const words = text.split(' ');
  const endsSentence = (word: string, next = ''): boolean =>
    SENTENCE_END.test(word) && !ABBREVIATION.test(word) && SENTENCE_START.test(next);
  return words
    .map((word, at) => word + (endsSentence(word, words[at + 1]) ? '\n' : ' '))
    .join('')
    .trimEnd()
    .split('\n');
}

/** Whether a typed line is too long to say in one take, and has sentences to split it at. */
export const isParagraph = ({ textEn }: LineDraft): boolean =>
  textEn.split(' ').length > PARAGRAPH_WORDS && splitSentences(textEn).length > 1;

/** A paragraph as one line a sentence. A translation whose sentences do not pair up stays whole, under the last. */
export function splitParagraph(line: LineDraft): LineDraft[] {
  if (!isParagraph(line)) return [line];
  const english = splitSentences(line.textEn);
  const korean = splitSentences(line.textKo ?? '');
  // A translation that is only "OK." would be read as a line of its own when the movie is edited.
  const pairsUp = korean.length === english.length && korean.every(isKorean);
  const translations = pairsUp ? korean : [...english.slice(1).map(() => null), line.textKo];
  return english.map((textEn, at) => ({ ...line, textEn, textKo: translations[at] }));
}
