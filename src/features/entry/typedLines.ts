import { partition } from 'es-toolkit';

import { MAX_CUES, MAX_LINE_CHARACTERS } from '../../constants/subtitles';
import type { LineDraft } from '../../types/library';
import { hasHangul } from '../subtitles/languages';
import { findWrittenWords } from '../wording/writtenWords';

const QUOTED_CHARACTERS = 30;

/** By its words, so that "I love 김치" is English and "OK, 알았어" is Korean. */
export function isKorean(row: string): boolean {
  const [korean, others] = partition(row.split(' '), (word) => hasHangul(word));
  const english = others.filter((word) => /[a-z]/i.test(word));
  return korean.length > (english.length < 2 ? 0 : english.length);
}

/** Each row with anything on it becomes a line, except that a Korean row is the translation of the one above. */
export function parseTypedLines(text: string): LineDraft[] {
  const lines: LineDraft[] = [];
  for (const typed of text.normalize().split(/[\r\n\u2028\u2029]/)) {
    const row = typed.replace(/\s+/g, ' ').trim();
    const above = lines.at(-1);
    if (above && isKorean(row)) above.textKo = above.textKo ? `${above.textKo} ${row}` : row;
    else if (row) lines.push({ startMs: null, endMs: null, textEn: row, textKo: null });
  }
  return lines;
}

/** The text that `parseTypedLines` reads back as these lines. */
export const formatTypedLines = (lines: LineDraft[]): string =>
  lines.map(({ textEn, textKo }) => (textKo ? `${textEn}\n${textKo}` : textEn)).join('\n');

/** Why typed lines will not do, or null. */
export function typedLinesProblem(lines: LineDraft[]): string | null {
  if (lines.length === 0) return 'Type at least one line.';
  if (lines.length > MAX_CUES)
    return `There are too many lines. The limit is ${MAX_CUES.toLocaleString('en')}.`;

  const tooLong = lines
    .flatMap(({ textEn, textKo }) => [textEn, textKo ?? ''])
    .find((row) => row.length > MAX_LINE_CHARACTERS);
  if (tooLong) {
    const limit = MAX_LINE_CHARACTERS.toLocaleString('en');
    return `“${tooLong.slice(0, QUOTED_CHARACTERS)}…” is too long for one line. The limit is ${limit} characters.`;
  }

  if (!lines.some(({ textEn }) => findWrittenWords(textEn).length > 0))
    return 'There are no English words to say here.';
  return isKorean(lines[0].textEn)
    ? 'The first row is Korean. Put each translation under its English.'
    : null;
}
