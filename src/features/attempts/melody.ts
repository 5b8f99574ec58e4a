import { mean, range, round } from 'es-toolkit';

import type { Delivery, PitchContour } from '../../types/delivery';

/** The semitones that a line's drawing spans. */
export interface PitchRange {
  low: number;
  high: number;
}

/** A narrower range would draw the wobble of a flat voice as a tune. */
const LEAST_SEMITONES = 8;

/** Enough for a word to rise and fall, and too few to show the ripple that each consonant makes. */
const MOST_POINTS = 5;

function simplify(contour: PitchContour): PitchContour {
  const count = Math.min(contour.length, MOST_POINTS);
  const edge = (part: number): number => Math.round((part * contour.length) / count);
  return range(count).map((part) => mean(contour.slice(edge(part), edge(part + 1))));
}

/** One range for both voices and every word, so that heights compare. Null when there is no pitch to draw. */
export function pitchRange(delivery: Delivery | null): PitchRange | null {
  const pitches = delivery?.melody.flatMap(({ actor, user }) => [actor, user].flatMap(simplify)) ?? [];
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
  const pitches = simplify(contour);
  const last = pitches.length - 1;
  if (last < 1) return '';
  const point = (step: number): string => {
    const pitch = (pitches[Math.floor(step)] + pitches[Math.ceil(step)]) / 2;
    return `${round((width * step) / last, 1)} ${round((height * (high - pitch)) / (high - low), 1)}`;
  };
  // Each inner point pulls the curve toward itself, on the way from one midpoint to the next.
  const bends = range(1, last).map((step) => `Q${point(step)} ${point(step + 0.5)}`);
  return `M${point(0)}L${point(0.5)}${bends.join('')}L${point(last)}`;
}
