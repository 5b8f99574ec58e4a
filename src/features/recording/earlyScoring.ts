import type { Take } from './takeBuilder';

export interface EarlyScoring<Result> {
  onProgress(take: Take): void;
  resultFor(take: Take): Promise<Result>;
}

/** Longer than most pauses inside a line, and still 2 s ahead of the automatic stop. */
const PAUSE_MS = 1000;
/** The end of speech shifts by a frame or two as more of the room is heard. */
const SAME_END_MS = 200;

/** Scores a take during its closing silence, and keeps that result unless the learner speaks again. */
export function createEarlyScoring<Result>(
  score: (samples: Int16Array) => Promise<Result>,
): EarlyScoring<Result> {
  let early: { speechEndMs: number; result: Promise<Result> } | null = null;
  const covering = (take: Take): Promise<Result> | null =>
    early && take.speechEndMs < early.speechEndMs + SAME_END_MS ? early.result : null;

  return {
    onProgress(take) {
      if (take.speechEndMs === 0 || take.durationMs - take.speechEndMs < PAUSE_MS || covering(take)) return;
      early = { speechEndMs: take.speechEndMs, result: score(take.samples) };
      // A result that is overtaken is never awaited.
      early.result.catch(() => undefined);
    },
    resultFor: (take) => covering(take) ?? score(take.samples),
  };
}
