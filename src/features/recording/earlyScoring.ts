import type { Take } from './takeBuilder';

export interface EarlyScoring<Result> {
  onProgress(take: Take): void;
  /** The result of the finished take: the early one, if that still stands. */
  finish(take: Take): Promise<Result>;
}

/** Longer than the gaps between words, and than the margin that the recogniser wants after the last one. */
const PAUSE_MS = 400;
/** The end of speech shifts by a frame or two as more of the room is heard. */
const SAME_END_MS = 200;

const isPaused = ({ speechEndMs, durationMs }: Take): boolean =>
  speechEndMs > 0 && durationMs - speechEndMs >= PAUSE_MS;

const saysMore = (take: Take, earlier: Take | undefined): boolean =>
  !earlier || take.speechEndMs >= earlier.speechEndMs + SAME_END_MS;

/** Watches a take's progress, and calls back once in each pause that follows new speech. */
export function onEachPause(callback: (take: Take) => void): (take: Take) => void {
  let reported: Take | undefined;
  return (take) => {
    if (isPaused(take) && saysMore(take, reported)) callback((reported = take));
  };
}

/**
 * Scores a take in its pauses, one at a time. `onEarly` gets each result that covers all the speech and is of
 * the whole line, and null when the last such result no longer stands.
 */
export function createEarlyScoring<Result>(
  score: (samples: Int16Array) => Promise<Result>,
  isWhole: (result: Result) => boolean,
  onEarly: (result: Result | null) => void,
): EarlyScoring<Result> {
  let early: { take: Take; result: Promise<Result> } | undefined;
  let latest: Take;
  let isScoring = false;

  return {
    onProgress(take) {
      latest = take;
      if (isScoring || !isPaused(take) || !saysMore(take, early?.take)) return;
      isScoring = true;
      early = { take, result: score(take.samples) };
      // A failure reaches the caller through `finish`, if it still matters then.
      void early.result
        .then((result) => saysMore(latest, take) || onEarly(isWhole(result) ? result : null))
        .catch(() => undefined)
        .then(() => (isScoring = false));
    },

    finish(take) {
      latest = take;
      // Words that seemed to be missing may have come later, too softly to count as more speech.
      if (early && !saysMore(take, early.take))
        return early.result.then((result) => (isWhole(result) ? result : score(take.samples)));
      onEarly(null);
      return score(take.samples);
    },
  };
}
