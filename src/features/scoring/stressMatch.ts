// The app imports this file by its own path, since the folder's index brings in the tagger and pitch tracker.
import type { StressPoint } from '../../types/scoring';

/** How the two rows of dots give their percentage: `matched` of the `strong` words of `row`. */
export interface StressMatch {
  /** The row with fewer strong words, or the learner's when they have as many. */
  row: keyof StressPoint;
  strong: number;
  matched: number;
  percent: number;
  /** The written words that cost points: strong in `row`, and weak in the other. */
  unmatched: number[];
}

/** Matches the rows, leaving out missing words. Null when the expected row is all strong or all weak. */
export function matchStress(points: StressPoint[]): StressMatch | null {
  const said = points.flatMap(({ user }, at) => (user === null ? [] : at));
  const strongIn = (row: keyof StressPoint): number[] => said.filter((at) => points[at][row] === 1);
  const expectedCount = strongIn('expected').length;
  if (expectedCount === 0 || expectedCount === said.length) return null;

  const row = expectedCount < strongIn('user').length ? 'expected' : 'user';
  const strong = strongIn(row).length;
  const unmatched = strongIn(row).filter((at) => points[at].expected !== points[at].user);
  const matched = strong - unmatched.length;
  return { row, strong, matched, percent: Math.round((100 * matched) / strong), unmatched };
}
