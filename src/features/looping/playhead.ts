import type { Line, PlayerSettings } from '../../types/library';
import { createStore, type Watched } from '../store';
import type { Playlist } from './playlist';
import type { Pass } from './playRanges';

/** The index in the movie of the line reached in each scope, so that hearing the starred ones keeps the film's place. */
export type PlayerPlaces = Record<PlayerSettings['scope'], number>;

/** One pass of one line. `position`, `repeat` and `round` count from 0. */
export interface PlaylistStep {
  line: Line;
  position: number;
  repeat: number;
  round: number;
}

export interface Playhead {
  /** Null in an empty playlist, and after the last step. */
  step: Watched<PlaylistStep | null>;
  /** Goes to the start of a listed line, in the same round. */
  moveTo(position: number): void;
  /** Takes up new settings or times, keeping the counts. True when that leads to another line. */
  change(playlist: Playlist): boolean;
  /** For the looper: pass 0 is what is left of the current step, and each later one moves on. */
  passAt(index: number): Pass | null;
  /** For the looper, so that playing resumes where it paused. */
  onPosition(ms: number): void;
}

/** A pass much shorter than this could fall between two of the player's ticks. */
const SHORTEST_PASS_MS = 250;

/** Steps through a playlist. Repeats multiply: 3 a line and 2 for the list make 6. */
export function createPlayhead(
  playlist: Playlist,
  places: PlayerPlaces,
  savePlaces: (places: PlayerPlaces) => void,
): Playhead {
  const step = createStore<PlaylistStep | null>(null);
  let reachedMs = 0;

  /** That line's position, or the next listed one's, or else the last. */
  function positionNear(lineIndex: number): number {
    const position = playlist.entries.findIndex(({ line }) => line.index >= lineIndex);
    return position >= 0 ? position : playlist.entries.length - 1;
  }

  function enter(position: number, repeat: number, round: number): void {
    const line = playlist.entries[position]?.line;
    step.set(line && round < playlist.listRepeats ? { line, position, repeat, round } : null);
    const lineIndex = step.current()?.line.index ?? 0;
    if (places[playlist.scope] !== lineIndex) {
      places = { ...places, [playlist.scope]: lineIndex };
      savePlaces(places);
    }
  }

  function advance({ position, repeat, round }: PlaylistStep): void {
    if (repeat + 1 < playlist.perLineRepeats) enter(position, repeat + 1, round);
    else if (position + 1 < playlist.entries.length) enter(position + 1, 0, round);
    else enter(0, 0, round + 1);
  }

  enter(positionNear(places[playlist.scope]), 0, 0);

  return {
    step,

    moveTo(position) {
      reachedMs = 0;
      enter(position, 0, step.current()?.round ?? 0);
    },

    change(next) {
      const before = step.current();
      const switched = next.scope !== playlist.scope;
      const ended = !before && playlist.entries.length > 0;
      playlist = next;
      if (ended && !switched) return false;

      const position = positionNear(places[switched ? 'all' : next.scope]);
      const moved = next.entries[position]?.line.id !== before?.line.id;
      if (moved) reachedMs = 0;
      const repeat = before && !moved ? Math.min(before.repeat, next.perLineRepeats - 1) : 0;
      enter(position, repeat, Math.min(before?.round ?? 0, next.listRepeats - 1));
      return moved;
    },

    passAt(index) {
      const finished = index > 0 ? step.current() : null;
      if (finished) advance(finished);
      const next = step.current();
      if (!next) return null;

      const { range, joinMs } = playlist.entries[next.position];
      const endMs = joinMs ?? range.endMs;
      reachedMs = finished
        ? (playlist.entries[finished.position].joinMs ?? range.startMs)
        : Math.max(range.startMs, Math.min(reachedMs, endMs - SHORTEST_PASS_MS));
      return { startMs: reachedMs, endMs };
    },

    onPosition(ms) {
      reachedMs = ms;
    },
  };
}
