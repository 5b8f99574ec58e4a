import type { Line, Movie, PlayerSettings } from '../../types/library';
import type { TimeRange } from '../../types/scoring';
import { linePlayRange } from './ranges';

/** One pass of one line. `position`, `repeat` and `round` count from 0. */
export interface PlaylistStep {
  line: Line;
  range: TimeRange;
  position: number;
  repeat: number;
  round: number;
}

export interface Playlist {
  lineCount: number;
  /** Null before the first step and after the last. */
  stepAt(index: number): PlaylistStep | null;
  /** The first step of the line at this index in the movie, or of the next one listed; 0 when none follows. */
  indexFrom(lineIndex: number): number;
}

/** The Landscape Player's order of play. Repeats multiply: 3 a line and 2 for the list make 6. */
export function createPlaylist(lines: Line[], movie: Movie, settings: PlayerSettings): Playlist {
  const entries = lines.flatMap((line) => {
    const range = settings.scope === 'all' || line.starred ? linePlayRange(line, movie) : null;
    return range ? [{ line, range }] : [];
  });
  const stepsInRound = entries.length * settings.perLineRepeats;

  return {
    lineCount: entries.length,
    indexFrom: (lineIndex) =>
      Math.max(
        0,
        entries.findIndex(({ line }) => line.index >= lineIndex),
      ) * settings.perLineRepeats,
    stepAt(index) {
      if (index < 0 || index >= stepsInRound * settings.listRepeats) return null;
      const position = Math.floor((index % stepsInRound) / settings.perLineRepeats);
      return {
        ...entries[position],
        position,
        repeat: index % settings.perLineRepeats,
        round: Math.floor(index / stepsInRound),
      };
    },
  };
}
