import { quantile } from 'd3-array';

import type { PitchContour } from '../../types/delivery';
import type { Fault, SharedWord } from './types';

const LEAST_POINTS = 15;

export function spreadOf(contours: PitchContour[]): number | null {
  const points = contours.flat();
  return points.length < LEAST_POINTS ? null : quantile(points, 0.9)! - quantile(points, 0.1)!;
}

export function flatFaults(user: PitchContour[], actor: PitchContour[] | null): Fault[] {
  const [spread, expected] = [spreadOf(user), actor ? spreadOf(actor) : 4.5];
  if (spread === null || expected === null) return [];
  return [
    { tip: { kind: 'flat', at: null }, audibility: Math.min(0.45 * expected, 3) / Math.max(spread, 0.8) },
  ];
}

export function finalRise(contour: PitchContour): number {
  const tail = contour.slice(-12);
  return tail[tail.length - 1] - Math.min(...tail);
}

export function endingFaults(words: SharedWord[]): Fault[] {
  return words.flatMap(({ at, mark, user, actor }): Fault[] => {
    if (!/[.!?]/.test(mark) && actor.pauseAfterMs !== null) return [];
    if (user.pitch.length === 0 || actor.pitch.length === 0) return [];
    const [said, meant] = [finalRise(user.pitch), finalRise(actor.pitch)];
    if (Math.min(said, meant) > 2) return [];
    return [
      {
        tip: { kind: 'ending', at, needs: meant > said ? 'rise' : 'fall' },
        audibility: Math.abs(meant - said) / 2.5,
      },
    ];
  });
}
