import type { Day, Review } from '../../types/library';
import { addDays } from './days';

export type Verdict = 'got-it' | 'again';

/** A review as it is stored, with what it takes to replace its last verdict. */
export interface ReviewRecord extends Review {
  /** The stage that the line had when the day of its last review began. */
  stageBefore: number;
}

const INTERVAL_DAYS = [1, 2, 4, 7, 14, 30];

/** Stages run from 0 to this. */
const LAST_STAGE = INTERVAL_DAYS.length - 1;

/** The schedule of a line that was starred on `day`. */
export const firstReview = (lineId: string, day: Day): ReviewRecord => ({
  lineId,
  stage: 0,
  stageBefore: 0,
  nextDue: addDays(day, INTERVAL_DAYS[0]),
  lastReviewed: null,
});

/** The schedule after a review on `day`. A second verdict on the same day replaces the first. */
export function nextReview(review: ReviewRecord, verdict: Verdict, day: Day): ReviewRecord {
  const stageBefore = review.lastReviewed === day ? review.stageBefore : review.stage;
  const stage = verdict === 'again' ? 0 : Math.min(stageBefore + 1, LAST_STAGE);
  return {
    lineId: review.lineId,
    stage,
    stageBefore,
    nextDue: addDays(day, INTERVAL_DAYS[stage]),
    lastReviewed: day,
  };
}

/** Overdue lines count as due. */
export const isDue = (review: Review, day: Day): boolean => review.nextDue <= day;
