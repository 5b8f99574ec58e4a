import { fromByteArray } from 'base64-js';
import { AppState } from 'react-native';

import { CallQueue } from './CallQueue';
import { PageSlot } from './PageSlot';
import type { RecogniserHost } from './types';

/** How long an unused engine is kept, so that going back to the list and on to another line costs no start. */
export const RELEASE_DELAY_MS = 60_000;

/** A host, with the part of it that `RecogniserView` draws. */
export interface ViewableRecogniserHost extends RecogniserHost {
  slot: Pick<PageSlot, 'current' | 'subscribe'>;
}

/** Makes the app's one recogniser host. Nothing is loaded until it is retained or called. */
export function createRecogniserHost(): ViewableRecogniserHost {
  const slot = new PageSlot();
  const queue = new CallQueue(slot, scheduleRelease);
  const holders = new Set<object>();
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

    scoreTake({ samples, ...reference }) {
      const bytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
      return queue.add({ type: 'scoreTake', int16Base64: fromByteArray(bytes), reference });
    },

    guideWords: (text) => queue.add({ type: 'guideWords', text }),

    studyActor({ bytes, startMs }, context) {
      return queue.add({ type: 'studyActor', cutBase64: fromByteArray(bytes), startMs, context });
    },
  };
}
