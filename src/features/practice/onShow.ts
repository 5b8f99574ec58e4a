import type { Score } from '../../types/scoring';
import { bestBefore } from '../attempts';
import type { ResultsState } from './results';

/** What stands where a result goes. */
export type OnShow =
  | { kind: 'nothing' }
  | { kind: 'unscored' }
  | {
      kind: 'score';
      /** An early score's take is still running. An old one is about to give way to a new take's. */
      age: 'early' | 'saved' | 'old';
      attemptId: string;
      score: Score;
      earlierBest: number | null;
      hasRecording: boolean;
    };

/** Picks the result to show. With the text hidden, none that would give it away before a take. */
export function resultOnShow({ attempts, shown, fresh, awaited }: ResultsState, hideText: boolean): OnShow {
  const scored = (attemptId: string, score: Score) => ({
    kind: 'score' as const,
    attemptId,
    score,
    earlierBest: bestBefore({ id: attemptId }, attempts),
  });

  if (awaited?.early)
    return { ...scored(awaited.attemptId, awaited.early), age: 'early', hasRecording: true };
  if (!shown || (hideText && (!fresh || awaited))) return { kind: 'nothing' };
  if (shown.score) {
    const hasRecording = shown.audioPath !== null;
    return { ...scored(shown.id, shown.score), age: awaited ? 'old' : 'saved', hasRecording };
  }
  return { kind: awaited ? 'nothing' : 'unscored' };
}
