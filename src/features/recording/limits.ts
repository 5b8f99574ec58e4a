import type { LineDraft } from '../../types/library';
import { findWrittenWords } from '../wording/writtenWords';

/** A shorter recording is discarded as "Too short". */
export const MIN_TAKE_MS = 300;
/** This much silence ends a take. */
export const CLOSING_SILENCE_MS = 3000;

const MAX_TAKE_MS = 30_000;
const SPARE_MS = 3000;
const TYPED_WORD_MS = 500;
const MIN_TYPED_LINE_MS = 2000;

/** The longest that a take of this line may run: twice the line and 3 s more, up to 30 s. */
export function takeLimitMs({ startMs, endMs, textEn }: Omit<LineDraft, 'textKo'>): number {
  const lineMs =
    startMs === null || endMs === null
      ? Math.max(MIN_TYPED_LINE_MS, TYPED_WORD_MS * findWrittenWords(textEn).length)
      : endMs - startMs;
  return Math.min(MAX_TAKE_MS, 2 * lineMs + SPARE_MS);
}
