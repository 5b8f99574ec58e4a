import { groupBy, mapValues } from 'es-toolkit';

import type { Question } from '../../src/engine/recogniser/judges/judge';
import { average, quantile } from '../../src/engine/recogniser/maths';
import type { Marked } from './judgeTraining';

/** A judge's threshold is set so that it says yes to `share` of one group's lessons with one answer. */
const OPERATING_POINTS: Record<Question, { group: string; answer: number; share: number }> = {
  isMissing: { group: 'learner own', answer: 0, share: 0.008 },
  isExtra: { group: 'learner extra', answer: 1, share: 0.865 },
  isThisLine: { group: 'learner own', answer: 1, share: 0.992 },
  isSwapped: { group: 'learner own', answer: 0, share: 0.028 },
  isWellSaid: { group: 'learner own', answer: 1, share: 0.9 },
};

/** The log-odds above which a judge should say yes. */
export function chooseThreshold(question: Question, marked: Marked[]): number {
  const { group, answer, share } = OPERATING_POINTS[question];
  const chosen = marked.filter((lesson) => lesson.group === group && lesson.answer === answer);
  return quantile(
    chosen.map(({ logOdds }) => logOdds),
    1 - share,
  );
}

/** How often a judge says yes, for each group of lessons and right answer. */
export function summarise(marked: Marked[], threshold: number): Record<string, string> {
  const groups = groupBy(marked, ({ group, answer }) => `${group}, ${answer > 0.5 ? 'yes' : 'no'}`);
  return mapValues(groups, (lessons) => {
    const share = average(lessons, ({ logOdds }) => Number(logOdds > threshold));
    return `${(100 * share).toFixed(1)}% of ${lessons.length}`;
  });
}
