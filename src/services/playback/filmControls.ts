import type { VideoPlayer } from 'expo-video';

import { playRanges, type Pass, type Transport } from '../../features/looping';
import { waitFor } from '../sound';

export interface FilmControls {
  /**
   * Plays each pass, and resolves once the player has reported its pause. `onPosition` gets the film's
   * clock about every 20 ms.
   */
  play(
    passAt: (index: number) => Pass | null,
    signal: AbortSignal,
    onPosition?: (ms: number) => void,
  ): Promise<void>;
  setSpeed(speed: number): void;
  /** Where to wait after playing. A seek decodes from the last keyframe, so it is best done before the tap. */
  restAt(ms: number | null): void;
  /** Calls back when the lock screen or a headset starts the film while no range is playing. */
  onOutsidePlay(listener: () => void): () => void;
  /** Ends everything. The native player throws on any call once it is released. */
  close(): void;
}

const PLAYING_TICK_S = 0.02;
const IDLE_TICK_S = 0.2;
const PAUSE_REPORT_MS = 500;

/** Drives one expo-video player through the range looper. */
export function createFilmControls(player: VideoPlayer): FilmControls {
  const life = new AbortController();
  const whileOpen = (action: () => void): void => void (life.signal.aborted || action());
  let speed = 1;
  let active = false;
  let restMs: number | null = null;
  let resting = false;

  const transport: Transport = {
    playFrom: (ms) =>
      whileOpen(() => {
        if (!resting || ms !== restMs) player.currentTime = ms / 1000;
        resting = false;
        // Setting the rate starts playback on iOS, so it is only ever set on the way to playing.
        player.playbackRate = speed;
        player.play();
      }),
    pause: () => whileOpen(() => player.pause()),
    // Android would not pause a muted player for a call.
    setSilent: (silent) => whileOpen(() => (player.volume = silent ? 0 : 1)),
    positionMs: () => player.currentTime * 1000,
    listen(onTick, onMediaEnd) {
      player.timeUpdateEventInterval = PLAYING_TICK_S;
      const subscriptions = [
        // Ticks go on while a call or the lock screen has paused it, and must not start the next pass.
        player.addListener('timeUpdate', ({ currentTime }) => player.playing && onTick(currentTime * 1000)),
        player.addListener('playToEnd', onMediaEnd),
      ];
      return () =>
        whileOpen(() => {
          subscriptions.forEach((subscription) => subscription.remove());
          player.timeUpdateEventInterval = IDLE_TICK_S;
        });
    },
  };

  // The status goes back to "loading" at every seek; only the first load is worth waiting for.
  const firstLoad = waitFor(life.signal, (done) => {
    if (player.status === 'readyToPlay') done();
    const subscription = player.addListener(
      'statusChange',
      ({ status }) => status === 'readyToPlay' && done(),
    );
    return () => subscription.remove();
  });

  function rest(): void {
    resting = restMs !== null && player.status === 'readyToPlay';
    if (resting && restMs !== null) player.currentTime = restMs / 1000;
  }

  const pauseReported = (): Promise<void> =>
    waitFor(life.signal, (done) => {
      if (!player.playing) done();
      const subscription = player.addListener('playingChange', ({ isPlaying }) => isPlaying || done());
      const timer = setTimeout(done, PAUSE_REPORT_MS);
      return () => {
        subscription.remove();
        clearTimeout(timer);
      };
    });

  return {
    async play(passAt, signal, onPosition) {
      if (life.signal.aborted) return;
      const run = new AbortController();
      active = true;
      try {
        await waitFor(signal, (done, fail) => {
          const reportFault = (): void =>
            fail(new Error('This video could not be played. Re-import it to fix that.'));
          if (player.status === 'error') reportFault();
          const subscription = player.addListener(
            'statusChange',
            ({ status }) => status === 'error' && reportFault(),
          );
          life.signal.addEventListener('abort', done);
          void firstLoad.then(() => playRanges(transport, passAt, run.signal, onPosition)).then(done, fail);
          return () => {
            life.signal.removeEventListener('abort', done);
            subscription.remove();
          };
        });
      } finally {
        run.abort();
        await pauseReported();
        active = false;
        whileOpen(rest);
      }
    },

    setSpeed(next) {
      speed = next;
      if (active && player.playing) player.playbackRate = speed;
    },

    restAt(ms) {
      restMs = ms;
      resting = false;
    },

    onOutsidePlay(listener) {
      // A quick play and pause reports "playing" late, so it takes two such ticks in a row.
      let playingTicks = 0;
      const subscription = player.addListener('timeUpdate', () => {
        playingTicks = !active && player.playing ? playingTicks + 1 : 0;
        if (playingTicks !== 2) return;
        resting = false;
        listener();
      });
      return () => subscription.remove();
    },

    close() {
      player.pause();
      player.timeUpdateEventInterval = 0;
      life.abort();
    },
  };
}
