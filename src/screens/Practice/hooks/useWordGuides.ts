import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../../../context/services';
import type { WordGuide } from '../../../types/scoring';

/** Starting the engine is heavy, so the screen and the first sound go ahead of it. */
const ENGINE_DELAY_MS = 400;

/** Holds the engine ready for as long as the screen is open. False until it has been asked to start. */
function useRetainedEngine(): boolean {
  const { recogniser } = useServices();
  const [retained, setRetained] = useState(false);
  useEffect(() => {
    if (retained) return recogniser.retain();
    const timer = setTimeout(() => setRetained(true), ENGINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recogniser, retained]);
  return retained;
}

/** Each written word's sounds and typical stress, once the engine has started. Practice goes on without them. */
export function useWordGuides(text: string): WordGuide[] | undefined {
  const { recogniser } = useServices();
  return useQuery({
    queryKey: ['wordGuides', text],
    queryFn: () => recogniser.guideWords(text),
    enabled: useRetainedEngine(),
    throwOnError: false,
  }).data;
}
