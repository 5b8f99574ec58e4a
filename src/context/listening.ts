import { useQueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

import { describeCorrection } from '../features/timing';
import type { Line } from '../types/library';
import type { ActorWord } from '../types/scoring';
import { useMovie, useVideoUri } from './libraryQueries';
import { useServices } from './services';
import { useTiming, useTimingChange } from './timing';
import { useToast } from './toast';

/** Lines that are only skipped past are not worth the engine's time. */
const LINGER_MS = 400;

/**
 * Puts a line in step and studies its actor while the learner is still listening, then prepares what follows.
 * The words are undefined until they are known, and null where the film does not say the line.
 */
export function useOpenLine({ id, movieId, textEn }: Line): { words: ActorWord[] | null | undefined } {
  const { sync } = useServices();
  const cache = useQueryClient();
  const movie = useMovie(movieId);
  const timing = useTiming(movieId);
  const isPlayable = !!useVideoUri(movie) && !!timing;
  const [reading, setReading] = useState<{ id: string; words: ActorWord[] | null }>();

  useEffect(
    () => sync.subscribe(() => void cache.invalidateQueries({ queryKey: ['movie', movieId] })),
    [sync, cache, movieId],
  );

  // What the learner can change, each of which calls for a new look. Listening's own changes do not.
  const choices = JSON.stringify([
    textEn,
    movie?.videoPath,
    movie?.audioTrack,
    movie?.subtitleOffsetMs,
    timing?.nudged[id],
    timing?.isUndone,
  ]);
  useEffect(() => {
    if (!isPlayable) return;
    const leaving = new AbortController();
    const { signal } = leaving;
    const open = async (): Promise<void> => {
      await delay(LINGER_MS, { signal });
      await sync.putInStep({ id, movieId }, signal, (words) => setReading({ id, words }));
      await sync.prepareNext({ id, movieId }, signal);
      await sync.survey(movieId, signal);
    };
    // Practice goes on with the times and the stress pattern that it has. A failed engine is reported with a take.
    open().catch(() => undefined);
    return () => leaving.abort();
  }, [sync, id, movieId, isPlayable, choices]);

  return { words: reading?.id === id ? reading.words : undefined };
}

/** Says once that the subtitles have been corrected, with a way back. */
export function useCorrectionNotice(movieId: string): void {
  const toast = useToast();
  const timing = useTiming(movieId);
  const change = useTimingChange(movieId);
  const fault = timing && !timing.isAnnounced ? describeCorrection(timing) : null;

  const announce = useEffectEvent(() => {
    const undo = (): void => void change(() => ({ isUndone: true })).catch(toast.fail);
    toast.say(`${fault} Fixed.`, { label: 'Undo', onPress: undo });
    change(() => ({ isAnnounced: true })).catch(toast.fail);
  });
  const isDue = fault !== null;
  useEffect(() => {
    if (isDue) announce();
  }, [isDue]);
}
