import type { Line, Movie } from '../../types/library';
import type { CueInContext, TimeRange } from '../../types/scoring';

type Footage = Pick<Movie, 'durationMs' | 'subtitleOffsetMs'>;

const LINE_MARGIN_MS = 150;

/** Widens a range on both sides, within the media. */
export const padRange = (range: TimeRange, marginMs: number, durationMs: number | null): TimeRange => ({
  startMs: Math.max(0, range.startMs - marginMs),
  endMs: Math.min(durationMs ?? Infinity, range.endMs + marginMs),
});

function filmCue(line: Line | undefined, { subtitleOffsetMs }: Footage): CueInContext['cue'] | null {
  if (!line || line.startMs === null || line.endMs === null) return null;
  return {
    startMs: line.startMs + subtitleOffsetMs,
    endMs: line.endMs + subtitleOffsetMs,
    text: line.textEn,
  };
}

/** What to play for a line, or null when it has no times or lies outside the film. */
export function linePlayRange(line: Line, footage: Footage): TimeRange | null {
  const cue = filmCue(line, footage);
  if (!cue || cue.endMs <= 0 || cue.startMs >= (footage.durationMs ?? Infinity)) return null;
  return padRange(cue, LINE_MARGIN_MS, footage.durationMs);
}

/** A line and its neighbours in the film's own time, or null when the film does not hold it. */
export function cueInContext(lines: Line[], index: number, footage: Footage): CueInContext | null {
  const cue = filmCue(lines[index], footage);
  if (!cue || !linePlayRange(lines[index], footage)) return null;
  return { cue, before: filmCue(lines[index - 1], footage), after: filmCue(lines[index + 1], footage) };
}
