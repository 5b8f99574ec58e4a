import type { Line, Movie, PlayerSettings } from '../../types/library';
import type { TimeRange } from '../../types/scoring';
import { linePlayRange } from './ranges';

export interface PlaylistEntry {
  line: Line;
  range: TimeRange;
  /** Where this line hands over to the next without a seek, or null when the film must skip. */
  joinMs: number | null;
}

export interface Playlist extends PlayerSettings {
  entries: PlaylistEntry[];
}

/** Seeking over a gap this short would take about as long as playing it. */
const PLAYED_GAP_MS = 500;

function joinBetween(range: TimeRange, next: TimeRange | undefined): number | null {
  if (!next || next.startMs < range.startMs || next.endMs <= range.endMs) return null;
  return next.startMs - range.endMs <= PLAYED_GAP_MS ? (range.endMs + next.startMs) / 2 : null;
}

/** The lines that the Landscape Player plays. Played once each, close ones run on, so no margin is heard twice. */
export function createPlaylist(lines: Line[], movie: Movie, settings: PlayerSettings): Playlist {
  const listed = lines.flatMap((line) => {
    const range = settings.scope === 'all' || line.starred ? linePlayRange(line, movie) : null;
    return range ? [{ line, range }] : [];
  });
  const entries = listed.map(({ line, range }, position) => ({
    line,
    range,
    joinMs: settings.perLineRepeats === 1 ? joinBetween(range, listed[position + 1]?.range) : null,
  }));
  return { ...settings, entries };
}
