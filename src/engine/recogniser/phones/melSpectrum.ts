import { range } from 'es-toolkit';
import FFT from 'fft.js';

import { SAMPLE_RATE } from '../../../constants/audio';

export const MEL_BANDS = 32;
/** 16 ms: short enough to show the burst of a stop. */
const WINDOW = 256;

const toMel = (hertz: number): number => Math.log1p(hertz / 700);
const HANN = Float32Array.from(range(WINDOW), (at) => Math.sin((Math.PI * (at + 0.5)) / WINDOW) ** 2);
/** Where each bin of the spectrum falls among the bands' centres, the first of which is 1. */
const BAND_OF_BIN = range(WINDOW / 2).map(
  (bin) => ((MEL_BANDS + 1) * toMel((bin * SAMPLE_RATE) / WINDOW)) / toMel(SAMPLE_RATE / 2),
);

const fft = new FFT(WINDOW);
const windowed = new Float64Array(WINDOW);
const spectrum = new Float64Array(2 * WINDOW);

/** The log power in triangular mel bands of the audio around one sample. */
export function melSpectrum(samples: Float32Array, centre: number): Float32Array {
  for (let at = 0; at < WINDOW; at++) windowed[at] = HANN[at] * (samples[centre - WINDOW / 2 + at] ?? 0);
  fft.realTransform(spectrum, windowed);
  const bands = new Float32Array(MEL_BANDS + 2);
  BAND_OF_BIN.forEach((band, bin) => {
    const power = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    bands[Math.floor(band)] += power * (1 - (band % 1));
    bands[Math.floor(band) + 1] += power * (band % 1);
  });
  return bands.subarray(1, -1).map((power) => Math.log(power + 1e-5));
}
