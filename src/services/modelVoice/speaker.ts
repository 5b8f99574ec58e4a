import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { waitFor } from '../sound';
import { offlineEnglishVoices, type ModelVoice } from './voices';

/** With no voices the browser never answers, and iOS reports no failure to speak. */
const ANSWER_MS = 5000;
/** Far slower than any voice: past this, the end was never reported. */
const MAX_MS_PER_CHARACTER = 400;

/** The installed voices that the model voice may use, best first. */
export async function listVoices(): Promise<ModelVoice[]> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const noAnswer = new Promise<Speech.Voice[]>(
    (resolve) => (timer = setTimeout(() => resolve([]), ANSWER_MS)),
  );
  try {
    return offlineEnglishVoices(await Promise.race([Speech.getAvailableVoicesAsync(), noAnswer]));
  } finally {
    clearTimeout(timer);
  }
}

export interface SpeakingOptions {
  /** Goes through the text at volume 0, which takes as long as saying it. */
  silent?: boolean;
  /** Gets the place in the text of each word as it is reached. Some voices never call it. */
  onWord?: (charIndex: number) => void;
}

/** Reads text aloud. A voice is always named, or the system might pick a Korean or an online one. */
export async function speak(
  text: string,
  voice: ModelVoice,
  rate: number,
  signal: AbortSignal,
  { silent, onWord }: SpeakingOptions = {},
): Promise<void> {
  try {
    await waitFor(signal, (done, fail) => {
      const onError = (): void =>
        fail(new Error('The model voice could not speak. Try another voice in Settings.'));
      let over = false;
      let timer = setTimeout(onError, ANSWER_MS);
      Speech.speak(text, {
        voice: voice.id,
        // Android takes this as a bare language, and for one that it does not know uses the phone's own.
        language: Platform.OS === 'android' ? 'en' : voice.language,
        rate,
        volume: silent ? 0 : 1,
        onBoundary: ({ charIndex }: { charIndex: number }) => void (over || onWord?.(charIndex)),
        onStart: () => {
          clearTimeout(timer);
          if (!over) timer = setTimeout(done, ANSWER_MS + text.length * MAX_MS_PER_CHARACTER);
        },
        onDone: () => done(),
        onStopped: () => done(),
        onError,
      });
      return () => {
        over = true;
        clearTimeout(timer);
      };
    });
  } finally {
    await Speech.stop();
  }
}
