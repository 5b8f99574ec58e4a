import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { listVoices, speak, voiceInUse, type ModelVoice } from '../services/modelVoice';
import { waitFor, type Sound } from '../services/sound';
import { useSettings } from './settings';

// Voices are added and removed in system settings, so the list is read again on coming back.
const VOICES = queryOptions({
  queryKey: ['voices'],
  queryFn: () => listVoices().catch((): ModelVoice[] => []),
  staleTime: 0,
});

interface ModelVoiceValue {
  voices: ModelVoice[] | undefined;
  /** Reads text at the learner's rate, in their chosen voice unless another is named. */
  reading(text: string, voiceId?: string): Sound;
}

/** The installed voices, and the model voice as a sound to play. */
export function useModelVoice(): ModelVoiceValue {
  const { settings } = useSettings();
  const cache = useQueryClient();
  const voices = useQuery(VOICES).data;

  return {
    voices,
    reading:
      (text, voiceId = settings.voiceId) =>
      async (signal) => {
        // A slow speech engine lists nothing at first. Asking again can take seconds, which the next sound must not wait for.
        if (!voices?.length)
          await waitFor(signal, (done, fail) => void cache.fetchQuery(VOICES).then(() => done(), fail));
        if (signal.aborted) return;
        const voice = voiceInUse(cache.getQueryData(VOICES.queryKey) ?? [], voiceId);
        if (!voice)
          throw new Error('No offline English voice is installed. Settings explains how to add one.');
        await speak(text, voice, settings.rate, signal);
      },
  };
}
