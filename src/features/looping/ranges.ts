import type { Line, Movie } from '../../types/library';
import type { TimeRange } from '../../types/scoring';

/** What a loop plays on each side of its line. */
export const LINE_MARGIN_MS = 150;

/** Widens a range on both sides, within the media. */
export const padRange = (range: TimeRange, marginMs: number, durationMs: number | null): TimeRange => ({
  startMs: Math.max(0, range.startMs - marginMs),
  endMs: Math.min(durationMs ?? Infinity, range.endMs + marginMs),
});

/** The same range, later by `ms`. */
export const shiftRange = ({ startMs, endMs }: TimeRange, ms: number): TimeRange => ({
  startMs: startMs + ms,
  endMs: endMs + ms,
});

/** In milliseconds. */
export const lengthOf = ({ startMs, endMs }: TimeRange): number => endMs - startMs;

/** The time half way through a range. */
export const middleOf = ({ startMs, endMs }: TimeRange): number => (startMs + endMs) / 2;

/** How long two ranges run together. */
export const overlapMs = (a: TimeRange, b: TimeRange): number =>
  Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs));

/** Whether the loop of a line with these times plays all of some speech, but for `toleranceMs` at each end. */
export const loopHolds = (times: TimeRange, speech: TimeRange, toleranceMs: number): boolean =>
  Math.max(times.startMs - speech.startMs, speech.endMs - times.endMs) <= LINE_MARGIN_MS + toleranceMs;

/** What to play for a line that has the film's times, or null when it has none or lies outside the film. */
export function linePlayRange(
  { startMs, endMs }: Pick<Line, 'startMs' | 'endMs'>,
  { durationMs }: Pick<Movie, 'durationMs'>,
): TimeRange | null {
  if (startMs === null || endMs === null || endMs <= 0 || startMs >= (durationMs ?? Infinity)) return null;
  return padRange({ startMs, endMs }, LINE_MARGIN_MS, durationMs);
}
