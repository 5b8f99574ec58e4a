import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ReviewRecord, Verdict } from '../features/review';
import type { Database } from '../services/database';
import type { Line } from '../types/library';
import { useServices } from './services';

function createChanges({ reviews }: Database, cache: QueryClient) {
  async function thenRefresh<Result>(change: Promise<Result>): Promise<Result> {
    const result = await change;
    await Promise.all([['movies'], ['favourites']].map((queryKey) => cache.invalidateQueries({ queryKey })));
    return result;
  }

  async function thenShowStar<Result>(
    change: Promise<Result>,
    { id, movieId }: Line,
    starred: boolean,
  ): Promise<Result> {
    await change;
    // One row changed, and reading a film's thousands again would be felt.
    cache.setQueryData<Line[]>(['lines', movieId], (lines) =>
      lines?.map((line) => (line.id === id ? { ...line, starred } : line)),
    );
    return thenRefresh(change);
  }

  return {
    star: (line: Line) => thenShowStar(reviews.star(line.id), line, true),
    unstar: (line: Line) => thenShowStar(reviews.unstar(line.id), line, false),
    restore: (line: Line, review: ReviewRecord) => thenShowStar(reviews.save(review), line, true),
    mark: (lineId: string, verdict: Verdict) => thenRefresh(reviews.mark(lineId, verdict)),
  };
}

/** Changes to stars and their reviews. Each resolves once the screens that show it have it. */
export function useReviewChanges(): ReturnType<typeof createChanges> {
  const { database } = useServices();
  const cache = useQueryClient();
  return useMemo(() => createChanges(database, cache), [database, cache]);
}
