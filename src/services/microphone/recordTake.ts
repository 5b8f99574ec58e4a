import { AppState } from 'react-native';

import type { Take, TakeBuilder } from '../../features/recording';
import { waitFor } from '../sound';
import { MicrophoneDenied, type Microphone, type OnSamples } from './types';

/** A call stops the phone's stream without any event. */
const STALL_MS = 2000;
/** Bluetooth earphones can take seconds to switch to their microphone. */
const WAKING_MS = 5000;

/**
 * Records until a rule ends the take, the signal aborts, the app is left or the stream stalls.
 * Resolves to what was recorded, or null when it was stopped before any sound arrived.
 */
export async function recordTake(
  microphone: Microphone,
  builder: TakeBuilder,
  onProgress: (take: Take) => void,
  signal: AbortSignal,
): Promise<Take | 'denied' | null> {
  let take: Take | null = null;
  let afterChunk = (): void => undefined;
  const onSamples: OnSamples = (samples, sampleRate) => {
    take = builder.add(samples, sampleRate);
    onProgress(take);
    afterChunk();
  };

  const close = await microphone.open(onSamples).catch((failure: unknown) => {
    if (!(failure instanceof MicrophoneDenied)) throw failure;
  });
  if (!close) return 'denied';
  try {
    await waitFor(signal, (done, fail) => {
      const onStall = (): void =>
        take ? done() : fail(new Error('The microphone gave no sound. Try again.'));
      let watchdog = setTimeout(onStall, WAKING_MS);
      afterChunk = () => {
        clearTimeout(watchdog);
        if (take?.ending) done();
        else watchdog = setTimeout(onStall, STALL_MS);
      };
      const subscription = AppState.addEventListener('change', (state) => state === 'background' && done());
      return () => {
        afterChunk = () => undefined;
        clearTimeout(watchdog);
        subscription.remove();
      };
    });
  } finally {
    // A call in progress can refuse the playback session; that must not cost the take.
    await close().catch(() => undefined);
  }
  return take;
}
