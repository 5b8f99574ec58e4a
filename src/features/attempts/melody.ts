import { round } from 'es-toolkit';

import type { Delivery, PitchContour } from '../../types/delivery';

/** The semitones that a line's drawing spans. */
export interface PitchRange {
  low: number;
  high: number;
}

/** A narrower range would draw the wobble of a flat voice as a tune. */
const LEAST_SEMITONES = 8;

/** One range for both voices and every word, so that heights compare. Null when there is no pitch to draw. */
export function pitchRange(delivery: Delivery | null): PitchRange | null {
  const pitches = delivery?.melody.flatMap(({ actor, user }) => [...actor, ...user]) ?? [];
  if (pitches.length === 0) return null;
  const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
  const margin = Math.max(0, LEAST_SEMITONES - (high - low)) / 2;
  return { low: low - margin, high: high + margin };
}

/** An SVG path that takes a contour smoothly across a box. It is empty for fewer than two points. */
export function melodyPath(
  contour: PitchContour,
  { low, high }: PitchRange,
  width: number,
  height: number,
): string {
  const last = contour.length - 1;
  if (last < 1) return '';
  const point = (step: number): string => {
    const pitch = (contour[Math.floor(step)] + contour[Math.ceil(step)]) / 2;
    return `${round((width * step) / last, 1)} ${round((height * (high - pitch)) / (high - low), 1)}`;
  };
  // Each inner point pulls the curve toward itself, on the way from one midpoint to the next.
  const bends = contour.slice(1, last).map((_, index) => `Q${point(index + 1)} ${point(index + 1.5)}`);
  return `M${point(0)}L${point(0.5)}${bends.join('')}L${point(last)}`;
}
