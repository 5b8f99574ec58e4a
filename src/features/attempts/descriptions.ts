import { upperFirst } from 'es-toolkit';

import type { Attempt, AttemptDetail, UnscoredReason } from '../../types/library';
import type { Stress, StressResult } from '../../types/scoring';
import { adviseOnDelivery } from '../coaching';
import { matchStress } from '../scoring/stressMatch';

/** What to tell the learner about a take with no score. */
export const UNSCORED_TITLES: Record<UnscoredReason, string> = {
  'no-speech': 'No speech was heard',
  'different-line': "That didn't sound like this line",
  unavailable: 'Scoring unavailable',
};

/** The best score among the attempts made before this one, which are listed newest first. */
export function bestBefore(attempt: Pick<Attempt, 'id'>, attempts: Attempt[]): number | null {
  const earlier = attempts.slice(attempts.findIndex(({ id }) => id === attempt.id) + 1);
  const scores = earlier.flatMap(({ overall }) => overall ?? []);
  return scores.length > 0 ? Math.max(...scores) : null;
}

/** A word's dots in words: "strong" before a take, and "expected strong, yours weak" after one. */
export function describeDots(expected: Stress, user?: Stress | null): string {
  const name = (stress: Stress): string => (stress ? 'strong' : 'weak');
  if (user === undefined) return name(expected);
  return `expected ${name(expected)}${user === null ? '' : `, yours ${name(user)}`}`;
}

/** How the stress match is read off the dots: "2 of your 3 strong words match". Null where there is none. */
export function describeStressMatch({ points, source }: StressResult): string | null {
  const match = matchStress(points);
  if (!match) return null;
  const { row, strong, matched } = match;
  const whose = row === 'user' ? 'your' : source === 'actor' ? 'the actor’s' : 'the line’s';
  if (strong > 1)
    return `${matched} of ${whose} ${strong} strong words ${matched === 1 ? 'matches' : 'match'}`;
  return upperFirst(`${whose} one strong word ${matched === 1 ? 'matches' : 'does not match'}`);
}

/** A whole result in one breath, for a screen reader. */
export function summariseAttempt({
  score,
  unscoredReason,
}: Pick<AttemptDetail, 'score' | 'unscoredReason'>): string {
  if (!score) return `Not scored. ${UNSCORED_TITLES[unscoredReason ?? 'unavailable']}.`;
  const faults = score.words.flatMap(({ expected, heard, status }) =>
    status === 'correct' ? [] : `${expected ?? heard}, ${status}.`,
  );
  const stress = score.stress.match === null ? [] : [`Stress match ${score.stress.match} percent.`];
  return [
    `Score ${score.overall} percent.`,
    ...(faults.length > 0 ? faults : ['Every word correct.']),
    ...stress,
    ...(score.delivery?.tips ?? []).map((tip) => adviseOnDelivery(tip, score).remedy),
  ].join(' ');
}
