import type { Attempt, AttemptDetail } from '../../types/library';
import type { Score, TakeResult } from '../../types/scoring';
import { describeFailure } from '../format';
import { createStore, type Watched } from '../store';
import type { Target } from './target';
import type { Devices } from './types';

/** The open target's attempts, and which of them is on show. */
export interface ResultsState {
  /** They have yet to be read from storage. */
  loading: boolean;
  /** Newest first. */
  attempts: Attempt[];
  /** The one that the learner chose, or else the newest that is not being scored. */
  shown: AttemptDetail | null;
  /** `shown` was made or chosen on this visit, and is not just how the line was left. */
  fresh: boolean;
  /** Why `shown` could not be scored, when that happened on this visit. */
  cause: string | undefined;
  /** The take whose result will replace `shown`, with its score if that is known before it is stored. */
  awaited: { attemptId: string; early: Score | null } | null;
  scoringIds: string[];
}

export interface Results extends Watched<ResultsState> {
  open(target: Target): Promise<void>;
  choose(attemptId: string): void;
  /** Awaits this attempt's result, until `settle` or `drop`. */
  expect(attemptId: string): void;
  showEarly(attemptId: string, score: Score | null): void;
  /** Stores the result with its own target, wherever the learner is by then. Gives null if scoring fails. */
  settle(target: Target, attemptId: string, scoring: Promise<TakeResult>): Promise<TakeResult | null>;
  drop(attemptId: string): void;
}

const NONE: ResultsState = {
  loading: false,
  attempts: [],
  shown: null,
  fresh: false,
  cause: undefined,
  awaited: null,
  scoringIds: [],
};

/** Keeps what is shown in step with what is stored, as takes are saved and scored behind the learner. */
export function createResults(devices: () => Devices): Results {
  const store = createStore(NONE);
  const pending = new Set<string>();
  const madeHere = new Set<string>();
  const causes = new Map<string, string>();
  let openTarget: Target;
  let chosenId: string | undefined;
  let readsBegun = 0;

  const awaitResult = (awaited: ResultsState['awaited']): void => store.set({ ...store.current(), awaited });

  async function read(): Promise<void> {
    const thisRead = ++readsBegun;
    const attempts = await devices().listAttempts(openTarget);
    const wantedIds = [chosenId ?? [], attempts.map(({ id }) => id)].flat();
    const shownId = wantedIds.find((id) => !pending.has(id));
    const shown = shownId ? await devices().findAttempt(shownId) : null;
    if (thisRead !== readsBegun) return;

    const awaited = store.current().awaited ?? { attemptId: wantedIds[0], early: null };
    store.set({
      loading: false,
      attempts,
      shown,
      fresh: !!shown && (shown.id === chosenId || madeHere.has(shown.id)),
      cause: shownId && causes.get(shownId),
      awaited: pending.has(awaited.attemptId) ? awaited : null,
      scoringIds: [...pending],
    });
  }

  const refresh = (): Promise<void> =>
    read().catch((failure: unknown) => {
      store.set({ ...store.current(), loading: false });
      devices().fail(failure);
    });

  return {
    current: store.current,
    subscribe: store.subscribe,

    open(target) {
      openTarget = target;
      chosenId = undefined;
      store.set({ ...NONE, loading: true });
      return refresh();
    },

    choose(attemptId) {
      chosenId = attemptId;
      awaitResult(null);
      void refresh();
    },

    expect(attemptId) {
      // Scoring an older take again keeps it chosen.
      if (chosenId !== attemptId) chosenId = undefined;
      pending.add(attemptId);
      madeHere.add(attemptId);
      awaitResult({ attemptId, early: null });
    },

    showEarly(attemptId, early) {
      if (store.current().awaited?.attemptId === attemptId) awaitResult({ attemptId, early });
    },

    async settle(target, attemptId, scoring) {
      // The take is listed at once, however long the engine is.
      void refresh();
      try {
        const result = await scoring;
        await devices().saveResult(target, attemptId, result);
        return result;
      } catch (failure) {
        causes.set(attemptId, describeFailure(failure));
        return null;
      } finally {
        pending.delete(attemptId);
        await refresh();
      }
    },

    drop(attemptId) {
      pending.delete(attemptId);
      void refresh();
    },
  };
}
