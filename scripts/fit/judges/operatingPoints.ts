import { max, quantile, rollups } from 'd3-array';

import type { Question } from '../../../src/engine/recogniser/judges/judge';
import { share } from '../../benchmarks/share';
import type { Example } from './gather';
import type { Scored } from './training';

/** A judge's threshold is set so that it says yes to `share` of the words, gaps or takes of one kind. */
interface OperatingPoint extends Pick<Example, 'speech' | 'kind'> {
  isYes: boolean;
  share: number;
}

/** These are chosen, not fitted: each trades false alarms against misses. */
export const OPERATING_POINTS: Record<Question, OperatingPoint> = {
  isThisLine: { speech: 'learner', kind: 'own', isYes: true, share: 0.992 },
  isMissing: { speech: 'learner', kind: 'own', isYes: false, share: 0.008 },
  isExtra: { speech: 'learner', kind: 'extra', isYes: true, share: 0.905 },
  isWellSaid: { speech: 'learner', kind: 'own', isYes: true, share: 0.963 },
  isWrongSound: { speech: 'learner', kind: 'own', isYes: false, share: 0.047 },
  isWrongSoundAlone: { speech: 'word', kind: 'own', isYes: false, share: 0.058 },
};

/** Between these, experts' ratings of a word are neither a yes nor a no. */
const [SURELY_NO, SURELY_YES] = [0.45, 0.85];

/** The log-odds of each word, gap or take among some examples. A word's are those of its most suspect sound. */
function logOddsOf(scored: Scored[], isYes: boolean): number[] {
  return rollups(
    scored.filter(({ answer }) => (isYes ? answer > SURELY_YES : answer < SURELY_NO)),
    (examples) => max(examples, ({ logOdds }) => logOdds) ?? 0,
    ({ clip, at }) => `${clip} ${at}`,
  ).map(([, logOdds]) => logOdds);
}

/** The log-odds above which a judge should say yes. */
export function chooseThreshold(scored: Scored[], point: OperatingPoint): number {
  const chosen = scored.filter(({ speech, kind }) => speech === point.speech && kind === point.kind);
  return quantile(logOddsOf(chosen, point.isYes), 1 - point.share) ?? 0;
}

/** How often a judge says yes when it should not, and when it should, for each kind of speech and trial. */
export function summarise(scored: Scored[], threshold: number): Record<string, number[]> {
  return Object.fromEntries(
    rollups(
      scored,
      (group) =>
        [false, true].map((isYes) => share(logOddsOf(group, isYes), (logOdds) => logOdds > threshold)),
      ({ speech, kind }) => `${speech} ${kind}`,
    ).sort(),
  );
}
