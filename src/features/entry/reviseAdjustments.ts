import { mapValues, pick } from 'es-toolkit';

import type { Line, Movie, RevisedLine } from '../../types/library';
import type { Adjustments } from '../../types/timing';
import { shiftRange } from '../looping/ranges';

/** Converting a film changes its length by a few packets at most. */
const SAME_LENGTH_MS = 200;

/**
 * The adjustments that still hold with new subtitles. A nudge marks a place in the film, so it stays with its line.
 * A shift mends one file's times, so it stays only if the new file has those times too.
 */
export function adjustmentsForSubtitles(old: Adjustments, before: Line[], after: RevisedLine[]): Adjustments {
  const newStarts = new Map(after.map(({ id, startMs }) => [id, startMs]));
  const staying = before.filter(({ id }) => newStarts.has(id));
  const unmoved = staying.filter(({ id, startMs }) => newStarts.get(id) === startMs);
  const stayingIds = staying.map(({ id }) => id);
  const nudged = pick(old.nudged, stayingIds);
  if (unmoved.length > staying.length / 2) return { ...old, nudged };
  return {
    ...old,
    offsetMs: 0,
    isUndone: false,
    nudged: mapValues(nudged, (times) => shiftRange(times, old.offsetMs)),
  };
}

/** The adjustments that go with a new video. One of the same length is the same cut; of any other, the learner judges. */
export async function adjustmentsForVideo(
  old: Adjustments,
  before: Pick<Movie, 'durationMs'>,
  after: Pick<Movie, 'durationMs'>,
  askToKeep: () => Promise<boolean>,
): Promise<Adjustments> {
  const isSameCut = Math.abs((after.durationMs ?? 0) - (before.durationMs ?? 0)) <= SAME_LENGTH_MS;
  const hasOwnTimes = old.offsetMs !== 0 || Object.keys(old.nudged).length > 0;
  const kept =
    isSameCut || (hasOwnTimes && (await askToKeep())) ? old : { offsetMs: 0, nudged: {}, isUndone: false };
  return { ...kept, isTrackChosen: false };
}
