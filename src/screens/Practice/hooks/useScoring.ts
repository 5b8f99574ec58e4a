import { useState } from 'react';

import { useLibraryChanges } from '../../../context/libraryChanges';
import { useServices } from '../../../context/services';
import { describeFailure } from '../../../features/format';
import type { Attempt, Line } from '../../../types/library';
import type { TakeResult } from '../../../types/scoring';
import type { ActorReading } from './useActorReading';

export type ScoringState = { working: true } | { working: false; cause?: string };

export interface Scoring {
  score(samples: Int16Array): Promise<TakeResult>;
  /** Stores the result with its attempt when it comes, even if the learner has moved on by then. */
  settle(attemptId: string, result: Promise<TakeResult>): void;
  scoreAgain(attempt: Attempt): void;
  stateOf(attemptId: string): ScoringState;
}

/** Sends this line's takes to the engine, and tracks the ones that are waiting or have failed. */
export function useScoring(line: Line, actor: ActorReading): Scoring {
  const { recogniser, takes } = useServices();
  const changes = useLibraryChanges();
  const [states, setStates] = useState<Record<string, ScoringState>>({});

  async function score(samples: Int16Array): Promise<TakeResult> {
    return recogniser.scoreTake({ samples, text: line.textEn, actor: await actor.whenKnown() });
  }

  function settle(attemptId: string, result: Promise<TakeResult>): void {
    const mark = (state: ScoringState): void => setStates((before) => ({ ...before, [attemptId]: state }));
    mark({ working: true });
    changes.saveResult(line, attemptId, result).then(
      () => mark({ working: false }),
      (failure: unknown) => mark({ working: false, cause: describeFailure(failure) }),
    );
  }

  return {
    score,
    settle,
    scoreAgain: (attempt) => settle(attempt.id, takes.samplesOf(attempt).then(score)),
    stateOf: (attemptId) => states[attemptId] ?? { working: false },
  };
}
