import { SAMPLE_RATE } from '../../constants/audio';
import type { TimeRange } from '../../types/scoring';

/** A voice is measured in frames whose centres are this far apart. */
export const STEP_MS = 10;
const STEP = (STEP_MS * SAMPLE_RATE) / 1000;
/** Below any voice. */
const RUMBLE_HZ = 70;

/** The first frame of a stretch of time, and the one after its last. */
export function framesOf({ startMs, endMs }: TimeRange): [number, number] {
  return [Math.max(0, Math.round(startMs / STEP_MS)), Math.max(0, Math.round(endMs / STEP_MS))];
}

/** A second-order Butterworth filter. */
export function filter(samples: Float32Array, pass: 'low' | 'high', hertz: number): Float32Array {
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
export function trackLevels(samples: Float32Array): Float32Array {
  const sound = filter(samples, 'high', RUMBLE_HZ);
  return Float32Array.from({ length: Math.ceil(sound.length / STEP) }, (_, frame) => {
    const around = sound.subarray(Math.max(0, frame - 1) * STEP, (frame + 1) * STEP);
    let energy = 0;
    for (let at = 0; at < around.length; at++) energy += around[at] * around[at];
    return 10 * Math.log10(energy / around.length + 1e-12);
  });
}
