import type { TimeRange } from '../../types/scoring';

/** One play through a range. A silent one shows the picture at volume 0, which leaves a gap to speak in. */
export interface Pass extends TimeRange {
  silent?: boolean;
}

/** A media player, as far as playing ranges goes. */
export interface Transport {
  /** Seeks and plays. */
  playFrom(ms: number): void;
  pause(): void;
  setSilent(silent: boolean): void;
  /** Asks the player itself, so the answer is never stale, but may block. */
  positionMs(): number;
  /** Reports the clock, and the end of the media, until the returned function is called. */
  listen(onTick: (ms: number) => void, onMediaEnd: () => void): () => void;
}

/** A seek can land on the frame just before its target. */
const SEEK_SLACK_MS = 100;
/** Ticks that stay outside the range for this much playing time are not stale: the seek was lost. */
const LOST_SEEK_MS = 1000;

/**
 * Plays pass 0, 1, 2… until there is none or the signal aborts, then pauses. A pass that starts where the
 * last one ended follows on with no seek. `onPosition` hears each tick that falls inside the current pass.
 * Only the player's events drive it, because JavaScript timers stop on a locked Android phone.
 */
export function playRanges(
  transport: Transport,
  passAt: (index: number) => Pass | null,
  signal: AbortSignal,
  onPosition?: (ms: number) => void,
): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const first = passAt(0);
    if (!first) return resolve(transport.pause());

    let pass = first;
    let index = 0;
    // Ticks queued before a seek still arrive after it, so none counts until one falls in the range.
    let landed = false;
    let firstStrayMs: number | null = null;

    const isInside = (ms: number): boolean => ms >= pass.startMs - SEEK_SLACK_MS && ms < pass.endMs;

    function seekToStart(): void {
      landed = false;
      firstStrayMs = null;
      transport.playFrom(pass.startMs);
    }

    function finish(): void {
      stopListening();
      signal.removeEventListener('abort', finish);
      transport.pause();
      transport.setSilent(false);
      resolve();
    }

    function advance(): void {
      const next = passAt(++index);
      if (!next || signal.aborted) return finish();
      const followsOn = next.startMs === pass.endMs;
      pass = next;
      if (!followsOn) seekToStart();
      // After the seek, or the end of a silent pass would be heard.
      transport.setSilent(!!pass.silent);
    }

    function onTick(ms: number): void {
      if (isInside(ms)) {
        landed = true;
        onPosition?.(ms);
        return;
      }
      firstStrayMs ??= ms;
      if (!landed && Math.abs(ms - firstStrayMs) < LOST_SEEK_MS) return;
      const positionMs = transport.positionMs();
      if (positionMs >= pass.endMs && landed) advance();
      else if (!isInside(positionMs)) seekToStart();
    }

    const stopListening = transport.listen(onTick, () => landed && advance());
    signal.addEventListener('abort', finish);
    transport.setSilent(!!pass.silent);
    seekToStart();
  });
}
