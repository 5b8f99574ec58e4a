import { Autocorrelator } from 'pitchy';

import { SAMPLE_RATE } from '../../constants/audio';
import { HOP } from './signal';

/** The low harmonics need only a third of the samples, which takes a third of the time. */
const DECIMATION = 3;
const RATE = SAMPLE_RATE / DECIMATION;
const LOWEST_HZ = 65;
const HIGHEST_HZ = 650;
/** Three periods of a deep voice. */
const WINDOW = Math.round(0.04 * RATE);
const HANN = Float32Array.from({ length: WINDOW }, (_, at) => Math.sin((Math.PI * (at + 0.5)) / WINDOW) ** 2);
const LEAST_CORRELATION = 0.25;
/** For each octave down. A wave also repeats at twice its period, and a little better there over a bass note. */
const LOW_PITCH_COST = 0.05;

/** A pitch that a frame may have, in semitones above 1 Hz, and how well the wave repeats there, up to 1. */
export interface PitchCandidate {
  pitch: number;
  strength: number;
}

function peaksOf(correlation: Float32Array): PitchCandidate[] {
  const peaks: PitchCandidate[] = [];
  for (let lag = Math.floor(RATE / HIGHEST_HZ); lag <= RATE / LOWEST_HZ; lag++) {
    const left = correlation[lag - 1];
    const top = correlation[lag];
    const right = correlation[lag + 1];
    if (top > LEAST_CORRELATION && top > left && top >= right) {
      // The peak lies between samples, at the top of the parabola through these three.
      const offset = (right - left) / (2 * (2 * top - left - right));
      const height = Math.min(1, top + ((right - left) * offset) / 4);
      const hertz = RATE / (lag + offset);
      const strength = height - LOW_PITCH_COST * Math.log2(HIGHEST_HZ / hertz);
      peaks.push({ pitch: 12 * Math.log2(hertz), strength });
    }
  }
  return peaks;
}

/**
 * Makes a function that lists every pitch a frame of low-passed sound may have. pitchy's own detector
 * settles on one for each frame alone, and so loses the creaky and fast-gliding ends of sentences.
 */
export function createCandidateFinder(lowBand: Float32Array): (frame: number) => PitchCandidate[] {
  const autocorrelator = Autocorrelator.forFloat32Array(WINDOW);
  const taper = autocorrelator.autocorrelate(HANN);
  const windowed = new Float32Array(WINDOW);
  const correlation = new Float32Array(WINDOW);
  return (frame) => {
    const start = frame * HOP - Math.floor((WINDOW * DECIMATION) / 2);
    for (let at = 0; at < WINDOW; at++) windowed[at] = HANN[at] * (lowBand[start + at * DECIMATION] ?? 0);
    autocorrelator.autocorrelate(windowed, correlation);
    const scale = taper[0] / correlation[0];
    for (let lag = 0; lag < WINDOW / 2; lag++) correlation[lag] *= scale / taper[lag];
    return peaksOf(correlation);
  };
}
