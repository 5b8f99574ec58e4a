import type { TimeRange } from '../../types/scoring';

/** A media player, as far as playing ranges goes. */
export interface Transport {
  /** Seeks and plays. */
  playFrom(ms: number): void;
  pause(): void;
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
 * Plays the range of pass 0, 1, 2… until there is none or the signal aborts, then pauses.
 * Only the player's events drive it, because JavaScript timers stop on a locked Android phone.
 */
export function playRanges(
  transport: Transport,
  rangeOfPass: (pass: number) => TimeRange | null,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const first = signal.aborted ? null : rangeOfPass(0);
    if (!first) return resolve();

    let range = first;
    let pass = 0;
    // Ticks queued before a seek still arrive after it, so none counts until one falls in the range.
    let landed = false;
    let firstStrayMs: number | null = null;

    const isInside = (ms: number): boolean => ms >= range.startMs - SEEK_SLACK_MS && ms < range.endMs;

    function begin(): void {
      landed = false;
      firstStrayMs = null;
      transport.playFrom(range.startMs);
    }

    function finish(): void {
      stopListening();
      signal.removeEventListener('abort', finish);
      transport.pause();
      resolve();
    }

    function advance(): void {
      const next = rangeOfPass(++pass);
      if (!next) return finish();
      range = next;
      begin();
    }

    function onTick(ms: number): void {
      if (isInside(ms)) {
        landed = true;
        return;
      }
      firstStrayMs ??= ms;
      if (!landed && Math.abs(ms - firstStrayMs) < LOST_SEEK_MS) return;
      const positionMs = transport.positionMs();
      if (positionMs >= range.endMs && landed) advance();
      else if (!isInside(positionMs)) begin();
    }

    const stopListening = transport.listen(onTick, () => landed && advance());
    signal.addEventListener('abort', finish);
    begin();
  });
}
