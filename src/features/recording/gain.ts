import type { Take } from './takeBuilder';

/** 3 dB below full scale. */
const WANTED_PEAK = 0.7 * 2 ** 15;
/** 20 dB. More would make the room's hiss as loud as a voice should be. */
const MOST_GAIN = 10;

/**
 * A take's samples, raised to about the actor's level: iOS records with no gain control. One gain for the
 * whole take leaves its stress as it was. A take with no speech is left alone.
 */
export function atPlaybackLevel({ samples, speechEndMs }: Take): Int16Array {
  if (speechEndMs === 0) return samples;
  let peak = 0;
  for (let at = 0; at < samples.length; at++) peak = Math.max(peak, Math.abs(samples[at]));
  const gain = Math.min(MOST_GAIN, WANTED_PEAK / peak);
  return gain > 1 ? samples.map((sample) => sample * gain) : samples;
}
