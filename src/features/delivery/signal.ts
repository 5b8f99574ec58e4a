import { range } from 'es-toolkit';

import { SAMPLE_RATE } from '../../constants/audio';
import type { TimeRange } from '../../types/scoring';

/** A voice is measured in frames whose centres are this many milliseconds apart. */
export const HOP_MS = 10;
/** The same, in samples. */
export const HOP = (HOP_MS * SAMPLE_RATE) / 1000;

/** The numbers of the frames in a stretch of time. */
export function framesIn({ startMs, endMs }: TimeRange): number[] {
  return range(Math.round(startMs / HOP_MS), Math.round(endMs / HOP_MS));
}

/** Passes samples through a second-order Butterworth filter. */
export function butterworth(samples: Float32Array, pass: 'low' | 'high', hertz: number): Float32Array {
  const k = Math.tan((Math.PI * hertz) / SAMPLE_RATE);
  const scale = 1 / (1 + Math.SQRT2 * k + k * k);
  const [a1, a2] = [2 * (k * k - 1) * scale, (1 - Math.SQRT2 * k + k * k) * scale];
  const [b0, b1] = pass === 'low' ? [k * k * scale, 2 * k * k * scale] : [scale, -2 * scale];
  const output = new Float32Array(samples.length);
  for (let at = 0, z1 = 0, z2 = 0; at < samples.length; at++) {
    const value = b0 * samples[at] + z1;
    z1 = b1 * samples[at] - a1 * value + z2;
    z2 = b0 * samples[at] - a2 * value;
    output[at] = value;
  }
  return output;
}

/** Each frame's level, in decibels below full scale. */
export function trackLevels(samples: Float32Array): number[] {
  return range(0, samples.length, HOP).map((centre) => {
    const frame = samples.subarray(Math.max(0, centre - HOP), centre + HOP);
    let energy = 0;
    for (let at = 0; at < frame.length; at++) energy += frame[at] * frame[at];
    return 10 * Math.log10(energy / frame.length + 1e-12);
  });
}
