import { once } from 'es-toolkit';

import type { Reference, TakeResult } from '../../types/scoring';
import { describeFailure } from '../format';
import { createEarlyScoring, createTakeBuilder, MIN_TAKE_MS, onEachPause, type Take } from '../recording';
import { waitFor } from '../sound';
import { reachesEnd } from './completeness';
import type { Results } from './results';
import { targetOf, type Scope } from './target';
import type { Phase, PracticeState, Surroundings, Turn } from './types';

/** Whether the microphone is open, or about to be. */
export const isTaking = ({ name }: Phase): boolean => name === 'opening' || name === 'recording';

/** What a take of this scope is held against. The actor's reading may come while the learner speaks. */
async function referenceFor({ lines, film, speed, devices }: Surroundings, scope: Scope): Promise<Reference> {
  const readings = await Promise.all(lines.slice(0, scope.lineCount).map(devices.actorOf));
  const { text, actor } = targetOf({ lines, readings, film }, scope);
  return { text, actor, playbackRate: speed };
}

/** Scores a take of the open target that was stored without a result. */
export function scoreStoredTake(
  attemptId: string,
  { target, scope }: PracticeState,
  surroundings: Surroundings,
  results: Results,
): void {
  const { samplesOf, score } = surroundings.devices;
  const inputs = Promise.all([samplesOf(attemptId), referenceFor(surroundings, scope)]);
  results.expect(attemptId);
  void results.settle(
    target,
    attemptId,
    inputs.then(([samples, reference]) => score(samples, reference)),
  );
}

/**
 * Records, stores and scores one take. However it ends, it is kept with the target on which it began.
 * Gives its result, or null when there is none, or a tap, a call or leaving the app ended it.
 */
export async function makeTake(turn: Turn, results: Results): Promise<TakeResult | null> {
  const surroundings = turn.surroundings();
  const { devices } = surroundings;
  const { target, scope, handsFreeTry } = turn.state();
  const handsFree = handsFreeTry !== null;
  const stop = new AbortController();
  const builder = createTakeBuilder(target.takeLimitMs);
  const { attemptId, save } = devices.newTake(target);

  const scoring = createEarlyScoring(
    async (samples) => devices.score(samples, await referenceFor(surroundings, scope)),
    (result) => result.outcome === 'scored' && reachesEnd(result),
    (result) => {
      const score = result?.outcome === 'scored' ? result : null;
      results.showEarly(attemptId, score);
      if (handsFree && score) stop.abort();
    },
  );
  // The app may be closed before the take ends. A failure here will recur, and be told, at the last save.
  const saveSoFar = onEachPause((take) => void save(take).catch(() => undefined));

  const onLive = once(() => {
    if (!turn.signal.aborted) results.expect(attemptId);
    turn.report({ phase: { name: 'recording', take: builder } });
  });

  function onProgress(take: Take): void {
    onLive();
    scoring.onProgress(take);
    saveSoFar(take);
  }

  async function keep(take: Take): Promise<TakeResult | null> {
    const result: Promise<TakeResult> =
      take.speechEndMs === 0 ? Promise.resolve({ outcome: 'no-speech' }) : scoring.finish(take);
    // `settle` tells of a failure of scoring, but only once the take is stored.
    result.catch(() => undefined);
    try {
      await save(take);
    } catch (failure) {
      devices.fail(`Your take could not be saved. ${describeFailure(failure)}`);
      results.drop(attemptId);
      return null;
    }
    return results.settle(target, attemptId, result);
  }

  async function record(): Promise<Take | null> {
    const take = await devices.record(builder, onProgress, stop.signal);
    if (take === 'denied') turn.report({ phase: { name: 'denied' } });
    // A run that is stopped before the learner speaks has made no attempt.
    else if (handsFree && turn.signal.aborted && !take?.speechEndMs) return null;
    else if (take && take.durationMs >= MIN_TAKE_MS) return take;
    else devices.say('Too short');
    return null;
  }

  const releaseEngine = devices.reserveEngine();
  turn.signal.addEventListener('abort', () => stop.abort());
  const take = await record().catch((failure: unknown) => devices.fail(failure));
  if (!take) {
    releaseEngine();
    results.drop(attemptId);
    return null;
  }

  // The next sound need not wait for the disk or the engine.
  const keeping = keep(take).finally(releaseEngine);
  turn.report({ phase: { name: 'scoring' } });
  await waitFor(turn.signal, (done) => void keeping.then(() => done()));
  turn.report({ phase: { name: 'result' } });
  return !turn.signal.aborted && (stop.signal.aborted || take.ending) ? keeping : null;
}
