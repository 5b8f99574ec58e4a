import { fromByteArray } from 'base64-js';
import { AppState } from 'react-native';

import type { CutMessage } from '../../types/engineMessages';
import { CallQueue } from './CallQueue';
import { ENGINE_VERSION } from './engineFiles';
import { PageSlot } from './PageSlot';
import type { AudioCut, RecogniserHost } from './types';

/** How long an unused engine is kept, so that going back to the list and on to another line costs no start. */
export const RELEASE_DELAY_MS = 60_000;

/** A host, with the part of it that `RecogniserView` draws. */
export interface ViewableRecogniserHost extends RecogniserHost {
  slot: Pick<PageSlot, 'current' | 'subscribe'>;
}

const messageOf = ({ bytes, startMs }: AudioCut): CutMessage => ({
  cutBase64: fromByteArray(bytes),
  startMs,
});

/** Makes the app's one recogniser host. Nothing is loaded until it is retained or called. */
export function createRecogniserHost(): ViewableRecogniserHost {
  const slot = new PageSlot();
  const queue = new CallQueue(slot, scheduleRelease);
  const holders = new Set<object>();
  const reservations = new Set<Promise<void>>();
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRelease(): void {
    clearTimeout(releaseTimer);
    if (holders.size > 0 || !slot.current()) return;
    releaseTimer = setTimeout(() => {
      if (queue.isIdle) slot.close();
    }, RELEASE_DELAY_MS);
  }

  return {
    slot,
    version: ENGINE_VERSION,

    retain() {
      // A phone may kill the page in the background. Starting again there would only be killed again.
      const holder = AppState.addEventListener('change', (state) => {
        if (state === 'active') queue.wake();
      });
      holders.add(holder);
      clearTimeout(releaseTimer);
      queue.wake();

      return () => {
        if (!holders.delete(holder)) return;
        holder.remove();
        scheduleRelease();
      };
    },

    reserve() {
      let release = (): void => undefined;
      const reservation = new Promise<void>((resolve) => (release = resolve));
      reservations.add(reservation);
      return () => {
        reservations.delete(reservation);
        release();
      };
    },

    async whenFree() {
      while (reservations.size > 0) await Promise.all(reservations);
    },

    scoreTake({ samples, ...reference }) {
      const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
      return queue.add({ type: 'scoreTake', int16Base64: fromByteArray(bytes), reference });
    },

    guideWords: (text) => queue.add({ type: 'guideWords', text }),

    studyActor: (cut, context) => queue.add({ type: 'studyActor', ...messageOf(cut), context }),

    dictate: (cut) => queue.add({ type: 'dictate', ...messageOf(cut) }),
  };
}
