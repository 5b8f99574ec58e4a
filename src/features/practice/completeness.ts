import type { AttemptDetail } from '../../types/library';
import type { Score, WordResult } from '../../types/scoring';
import { findWrittenWords } from '../wording/writtenWords';

const writtenResults = ({ words }: Score): WordResult[] => words.filter(({ status }) => status !== 'extra');

/**
 * Whether the learner has got to the end of the line. With words missing, only a last word said well shows
 * that: any stray sound can be taken for a mispronounced one.
 */
export function reachesEnd(score: Score): boolean {
  const words = writtenResults(score);
  return words.at(-1)?.status === 'correct' || words.every(({ status }) => status !== 'missing');
}

function isOpeningOf(text: string, transcript: string): boolean {
  const [line, said] = [text, transcript].map((words) =>
    findWrittenWords(words).map((word) => word.text.toLowerCase()),
  );
  return said[0] === line[0] && 2 * said.length <= line.length;
}

/** Which rule, if any, ended a take before its line was finished. */
export function cutShortBy(attempt: AttemptDetail, text: string): 'pause' | 'limit' | null {
  const { ending, score, unscoredReason, transcript } = attempt;
  if (ending === 'limit-in-speech') return 'limit';
  // The first few words of a line can be too few to be known as that line.
  const unfinished = score
    ? writtenResults(score).at(-1)?.status === 'missing'
    : unscoredReason === 'different-line' && isOpeningOf(text, transcript);
  return unfinished ? ending : null;
}
