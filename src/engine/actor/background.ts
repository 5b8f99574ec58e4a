import { quantile, quickselect } from 'd3-array';
import { chunk, range } from 'es-toolkit';
import FFT from 'fft.js';

import { SAMPLE_RATE } from '../../constants/audio';

const FRAME = 1024;
const HOP = FRAME / 4;
const HANN = Float32Array.from({ length: FRAME }, (_, at) => Math.sin((Math.PI * at) / FRAME) ** 2);
/** What the squares of Hann windows add up to at this hop. */
const OVERLAP_GAIN = 1.5;

/** A held note fills most of the frames this far around a moment, and a syllable does not. */
const REACH = Math.round((0.5 * SAMPLE_RATE) / HOP);
/** The background changes slowly, so one estimate serves this many frames. */
const FRAMES_PER_ESTIMATE = 8;
const BACKGROUND_QUANTILE = 0.3;
const OVERSUBTRACTION = 2;
const LEAST_GAIN = 0.15;
/** Below this pitch a film has its drums and bass, which come and go as speech does, and little of the voice. */
const BASS_HZ = 120;
const BASS_BINS = Math.round((BASS_HZ * FRAME) / SAMPLE_RATE);

/** Pauses this far below the speech hold nothing that could sway a word's window or loudness. */
const CLEAN_RANGE_DB = 25;

/** Whether music or noise goes on through the pauses. */
export function hasBackground(samples: Float32Array): boolean {
  const energies = Float32Array.from(range(0, samples.length - FRAME, FRAME), (start) =>
    samples.subarray(start, start + FRAME).reduce((energy, sample) => energy + sample ** 2, 0),
  );
  return 10 * Math.log10(quantile(energies, 0.9)! / quantile(energies, 0.05)!) < CLEAN_RANGE_DB;
}

/** Spectral subtraction at one pitch. A spectrum holds that pitch's real part at `real`, then the imaginary. */
function subtractSteadyLevel(spectra: Float32Array[], real: number): void {
  const levels = spectra.map((spectrum) => Math.sqrt(spectrum[real] ** 2 + spectrum[real + 1] ** 2));
  for (const frames of chunk(range(spectra.length), FRAMES_PER_ESTIMATE)) {
    const around = levels.slice(Math.max(0, frames[0] - REACH), frames[0] + frames.length + REACH);
    // This runs thousands of times a second of film, and quantile() takes several times as long.
    const rank = Math.floor(BACKGROUND_QUANTILE * around.length);
    const background = OVERSUBTRACTION * quickselect(around, rank)[rank];
    for (const frame of frames) {
      const gain = Math.sqrt(Math.max(LEAST_GAIN ** 2, 1 - (background / (levels[frame] || 1)) ** 2));
      spectra[frame][real] *= gain;
      spectra[frame][real + 1] *= gain;
    }
  }
}

/** Turns down music, hum and hiss: whatever holds its level at one pitch for longer than speech does. */
export function suppressBackground(samples: Float32Array): Float32Array {
  const fft = new FFT(FRAME);
  const starts = range(HOP - FRAME, samples.length, HOP);
  const spectra = starts.map((start) => {
    const spectrum = new Float32Array(2 * FRAME);
    const windowed = HANN.map((weight, at) => weight * (samples[start + at] ?? 0));
    fft.realTransform(spectrum, windowed);
    return spectrum.fill(0, 0, 2 * BASS_BINS);
  });
  for (let real = 0; real <= FRAME; real += 2) subtractSteadyLevel(spectra, real);

  const cleaned = new Float32Array(samples.length);
  const wave = new Float32Array(2 * FRAME);
  spectra.forEach((spectrum, frame) => {
    fft.completeSpectrum(spectrum);
    fft.inverseTransform(wave, spectrum);
    const start = starts[frame];
    for (let at = Math.max(0, -start); at < FRAME && start + at < cleaned.length; at++) {
      cleaned[start + at] += (HANN[at] * wave[2 * at]) / OVERLAP_GAIN;
    }
  });
  return cleaned;
}
