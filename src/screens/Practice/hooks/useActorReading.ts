import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../../context/services';
import type { Line, Movie } from '../../../types/library';
import type { ActorWord } from '../../../types/scoring';

export interface ActorReading {
  /** Null until it is known, and where the typical pattern serves. */
  words: ActorWord[] | null;
  /** Waits for the study. If that fails the typical pattern serves, so this never rejects. */
  whenKnown(): Promise<ActorWord[] | null>;
}

/** Lines that are only skipped past are not worth the engine's time. */
const LINGER_MS = 400;

/** How the actor says this line, studied while the learner is still listening. */
export function useActorReading(movie: Movie, lines: Line[], line: Line): ActorReading {
  const { sync } = useServices();
  const cache = useQueryClient();
  const study = queryOptions({
    queryKey: ['actorReading', line.id, movie.videoPath, movie.subtitleOffsetMs],
    queryFn: () => sync.actorOf(line),
  });
  const whenKnown = (): Promise<ActorWord[] | null> => cache.fetchQuery(study).catch(() => null);

  const begin = useEffectEvent(whenKnown);
  useEffect(() => {
    const timer = setTimeout(() => void begin(), LINGER_MS);
    return () => clearTimeout(timer);
  }, [line.id, movie.videoPath, movie.subtitleOffsetMs]);

  return { words: useQuery({ ...study, enabled: false, throwOnError: false }).data ?? null, whenKnown };
}
