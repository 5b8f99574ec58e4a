import { createAudioPlayer } from 'expo-audio';

import type { TimeRange } from '../../types/scoring';
import { waitFor } from '../sound';

const POLL_MS = 15;
const STATUS_INTERVAL_MS = 100;

/** Plays part of a stored take, once. */
export async function playRecording(uri: string, range: TimeRange, signal: AbortSignal): Promise<void> {
  // Left to itself, iOS ends the session 100 ms after a pause, taking the next sound with it.
  const player = createAudioPlayer(
    { uri },
    { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS },
  );
  try {
    await waitFor(signal, (done, fail) => {
      let started = false;
      let over = false;
      function step(): void {
        if (started && player.currentTime * 1000 >= range.endMs) done();
        if (started || !player.isLoaded) return;
        started = true;
        player.seekTo(range.startMs / 1000, 0, 0).then(() => over || player.play(), fail);
      }
      // Status events go on behind a locked screen, but come too seldom to end on one word.
      const timer = setInterval(step, POLL_MS);
      const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) fail(new Error('This recording could not be played.'));
        else if (didJustFinish) done();
        else step();
      });
      return () => {
        over = true;
        clearInterval(timer);
        subscription.remove();
      };
    });
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}
