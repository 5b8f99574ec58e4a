import { quantile } from 'd3-array';

import type { PitchContour } from '../../types/delivery';
import type { Fault } from './types';

/** About half a second of voice. Less cannot show how far a voice moves. */
const LEAST_POINTS = 15;
/** The spread of a calm reader's pitch in semitones, which stands in where there is no actor. */
const CALM_SPREAD = 4.5;
const FLAT_SHARE = 0.45;
/** A voice that moves this far is not flat, however lively the actor. */
const WIDEST_FLAT_SPREAD = 3;
/** Any spread below this sounds the same: like one note. */
const MONOTONE_SPREAD = 1;

function spreadOf(contours: PitchContour[]): number | null {
  const points = contours.flat();
  return points.length < LEAST_POINTS ? null : quantile(points, 0.9)! - quantile(points, 0.1)!;
}

/** Whether the learner's pitch moves far less than the actor's or, with no actor, hardly at all. */
export function flatFaults(user: PitchContour[], actor: PitchContour[] | null): Fault[] {
  const spread = spreadOf(user);
  const expected = actor ? spreadOf(actor) : CALM_SPREAD;
  if (spread === null || expected === null) return [];
  const audibility = Math.min(FLAT_SHARE * expected, WIDEST_FLAT_SPREAD) / Math.max(spread, MONOTONE_SPREAD);
  return [{ tip: { kind: 'flat', at: null }, audibility }];
}
