import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ReviewRecord, Verdict } from '../features/review';
import type { Database } from '../services/database';
import type { Line } from '../types/library';
import { useServices } from './services';

function createChanges({ reviews }: Database, cache: QueryClient) {
  const refresh = (): Promise<unknown> =>
    Promise.all([['movies'], ['favourites']].map((queryKey) => cache.invalidateQueries({ queryKey })));

  function showStar({ id, movieId }: Line, starred: boolean): void {
    // One row changed, and reading a film's thousands again would be felt.
    cache.setQueryData<Line[]>(['lines', movieId], (lines) =>
      lines?.map((line) => (line.id === id ? { ...line, starred } : line)),
    );
    void refresh();
  }

  return {
    /** Gives the review that unstarring deleted. Quick taps resolve in their order. */
    async toggleStar(line: Line) {
      const removed = await reviews.toggleStar(line.id);
      showStar(line, removed === null);
      return removed;
    },

    async restore(line: Line, review: ReviewRecord) {
      await reviews.save(review);
      showStar(line, true);
    },

    /** Resolves once the favourites hold the new schedule. */
    async mark(lineId: string, verdict: Verdict) {
      const review = await reviews.mark(lineId, verdict);
      await refresh();
      return review;
    },
  };
}

/** Changes to stars and their reviews. */
export function useReviewChanges(): ReturnType<typeof createChanges> {
  const { database } = useServices();
  const cache = useQueryClient();
  return useMemo(() => createChanges(database, cache), [database, cache]);
}
