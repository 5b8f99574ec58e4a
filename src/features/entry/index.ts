import { findWrittenWords } from '../wording/writtenWords';

/** Why a title will not do, or null. */
export const titleProblem = (title: string): string | null => (title.trim() ? null : 'Enter a title.');

/** Each row with anything on it becomes one line. */
export const splitTypedLines = (text: string): string[] =>
  text
    .split(/[\r\n\u2028\u2029]/)
    .map((row) => row.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/** Why typed text will not do, or null. */
export function typedLinesProblem(text: string): string | null {
  const lines = splitTypedLines(text);
  if (lines.length === 0) return 'Type at least one line.';
  return lines.some((line) => findWrittenWords(line).length > 0)
    ? null
    : 'There are no English words to say here.';
}
