import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { withFilmTimes } from '../features/timing';
import type { TimingChange } from '../services/database/timingStore';
import { cutAudio } from '../services/film';
import type { Line, Movie } from '../types/library';
import type { Timing } from '../types/timing';
import { useLines, useMovie } from './libraryQueries';
import { useServices } from './services';

/** What is kept beside a movie's parsed times. It is read again whenever the movie is. */
export function useTiming(movieId: string): Timing | undefined {
  const { timings } = useServices().database;
  return useQuery({ queryKey: ['movie', movieId, 'timing'], queryFn: () => timings.find(movieId) }).data;
}

/** A movie's lines with the film's times: the offset, what listening found and the learner's nudges are all in. */
export function useFilmLines(movieId: string): Line[] | undefined {
  const lines = useLines(movieId);
  const offsetMs = useMovie(movieId)?.subtitleOffsetMs;
  const timing = useTiming(movieId);
  return useMemo(
    () => (lines && timing && offsetMs !== undefined ? withFilmTimes(lines, offsetMs, timing) : undefined),
    [lines, offsetMs, timing],
  );
}

/** Gives a function that changes a movie's timing, and resolves once the screens have it. */
export function useTimingChange(movieId: string): (change: TimingChange) => Promise<void> {
  const { timings } = useServices().database;
  const cache = useQueryClient();
  return async (change) => {
    await timings.change(movieId, change);
    await cache.invalidateQueries({ queryKey: ['movie', movieId, 'timing'] });
  };
}

/**
 * Reads a film's index, and gives true once that is over, well or not. It holds up the JavaScript thread,
 * which also ends each pass of a loop, so it must come before the loop starts.
 */
export function useFilmIndex(movie: Movie | null | undefined): boolean {
  const { files } = useServices();
  const videoPath = movie?.durationMs ? movie.videoPath : null;
  const { isPending } = useQuery({
    queryKey: ['filmIndex', videoPath],
    queryFn: videoPath
      ? () => cutAudio(files, videoPath, { startMs: 0, endMs: 1 }, movie?.audioTrack)
      : skipToken,
    // Only the last film's index is kept.
    gcTime: 0,
    throwOnError: false,
  });
  return !videoPath || !isPending;
}
