import type { Score, Stress } from '../../types/scoring';
import { wordColumns } from './columns';

/** Nobody can mend more than this in one go. */
const MOST_WORDS_NAMED = 2;

/** What to change in the next take's stress, or null when there is nothing. */
export function stressAdvice(score: Score): string | null {
  const { match } = score.stress;
  if (match === null || match === 100) return null;

  const wordsMeantToBe = (stress: Stress): string =>
    wordColumns(score)
      .filter(({ written }) => written?.stress.expected === stress && written.stress.user === 1 - stress)
      .slice(0, MOST_WORDS_NAMED)
      .map(({ text }) => `“${text}”`)
      .join(' and ');
  return `Stress ${wordsMeantToBe(1)} more, and ${wordsMeantToBe(0)} less.`;
}
