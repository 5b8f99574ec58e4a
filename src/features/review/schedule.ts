import type { Day, Review } from '../../types/library';
import { addDays } from './days';

export type Verdict = 'got-it' | 'again';

const INTERVAL_DAYS = [1, 2, 4, 7, 14, 30];

/** Stages run from 0 to this. */
export const LAST_STAGE = INTERVAL_DAYS.length - 1;

/** The schedule of a line that was starred on `day`. */
export const firstReview = (lineId: string, day: Day): Review => ({
  lineId,
  stage: 0,
  nextDue: addDays(day, INTERVAL_DAYS[0]),
  lastReviewed: null,
});

/** The schedule after a review on `day`. A line rises at most one stage a day. */
export function nextReview(review: Review, verdict: Verdict, day: Day): Review {
  const rise = review.lastReviewed === day ? 0 : 1;
  const stage = verdict === 'again' ? 0 : Math.min(review.stage + rise, LAST_STAGE);
  return { lineId: review.lineId, stage, nextDue: addDays(day, INTERVAL_DAYS[stage]), lastReviewed: day };
}

/** Overdue lines count as due. */
export const isDue = (review: Review, day: Day): boolean => review.nextDue <= day;
