import { SAMPLE_RATE } from '../../../constants/audio';
import { ENCODER_LAYERS, type Encoding, FIRST_FRAME_MS, FRAME_MS, LAYER_SIZE } from '../moonshine/encoding';
import { MEL_BANDS, melSpectrum } from './melSpectrum';

const SPECTRA_A_FRAME = 3;
/** How many of a frame's features are its spectrum. The encoder's layers follow, in order. */
export const SPECTRUM_SIZE = SPECTRA_A_FRAME * MEL_BANDS;
export const FEATURE_COUNT = SPECTRUM_SIZE + ENCODER_LAYERS.length * LAYER_SIZE;
/** Features are about 1 in size, and kept in a byte each, so that the fit can hold hours of them. */
export const FEATURE_SCALE = 32;

const toByte = (value: number): number => Math.max(-127, Math.min(127, Math.round(value * FEATURE_SCALE)));

/** What the phone model reads, a row for each frame. */
export function frameFeatures(samples: Float32Array, encoding: Encoding): Int8Array {
  const frameCount = encoding[0].length / LAYER_SIZE;
  const features = new Int8Array(frameCount * FEATURE_COUNT);
  let next = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    for (let part = 0; part < SPECTRA_A_FRAME; part++) {
      const ms = FIRST_FRAME_MS + (frame + (part + 0.5) / SPECTRA_A_FRAME) * FRAME_MS;
      const bands = melSpectrum(samples, Math.round((ms * SAMPLE_RATE) / 1000));
      for (const logPower of bands) features[next++] = toByte(logPower / 4 + 1);
    }
    for (const layer of encoding) {
      const row = layer.subarray(frame * LAYER_SIZE, (frame + 1) * LAYER_SIZE);
      let energy = 1e-6;
      for (let at = 0; at < row.length; at++) energy += row[at] * row[at];
      const scale = Math.sqrt(row.length / energy);
      for (let at = 0; at < row.length; at++) features[next++] = toByte(row[at] * scale);
    }
  }
  return features;
}
