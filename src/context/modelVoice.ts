import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  describeVoiceSwap,
  listVoices,
  speak,
  voiceInUse,
  type ModelVoice,
  type SpeakingOptions,
} from '../services/modelVoice';
import { waitFor, type Sound } from '../services/sound';
import { useSettings } from './settings';
import { useToast } from './toast';

// Voices are added and removed in system settings, so the list is read again on coming back.
const VOICES = queryOptions({
  queryKey: ['voices'],
  queryFn: () => listVoices().catch((): ModelVoice[] => []),
  staleTime: 0,
});

/** A swapped voice is mentioned once a launch; Settings goes on showing it. */
const mentionedSwaps = new Set<string>();

export interface ReadingOptions extends SpeakingOptions {
  /** The learner's chosen voice unless given. */
  voiceId?: string;
  /** Multiplies the learner's rate. */
  speed?: number;
}

interface ModelVoiceValue {
  voices: ModelVoice[] | undefined;
  reading(text: string, options?: ReadingOptions): Sound;
}

/** The installed voices, and the model voice as a sound to play. */
export function useModelVoice(): ModelVoiceValue {
  const { settings } = useSettings();
  const toast = useToast();
  const cache = useQueryClient();
  const voices = useQuery(VOICES).data;

  return {
    voices,
    reading:
      (text, { voiceId = settings.voiceId, speed = 1, ...options } = {}) =>
      async (signal) => {
        // A slow speech engine lists nothing at first. Asking again can take seconds, which the next sound must not wait for.
        if (!voices?.length)
          await waitFor(signal, (done, fail) => void cache.fetchQuery(VOICES).then(() => done(), fail));
        if (signal.aborted) return;
        const voice = voiceInUse(cache.getQueryData(VOICES.queryKey) ?? [], voiceId);
        if (!voice)
          throw new Error('No offline English voice is installed. Settings explains how to add one.');
        const swap = describeVoiceSwap(voice, voiceId);
        if (swap && !mentionedSwaps.has(swap)) {
          mentionedSwaps.add(swap);
          toast.say(swap);
        }
        await speak(text, voice, settings.rate * speed, signal, options);
      },
  };
}
