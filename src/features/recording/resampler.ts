import { SAMPLE_RATE } from '../../constants/audio';

/** Output samples that the filter reaches on each side. */
const REACH = 12;
/** Positions between two input samples for which the filter is worked out. */
const PHASES = 64;
/** The share of the output band that passes; the rest is the filter's slope. */
const PASS_BAND = 0.92;

function windowedSinc(taps: number, centre: number, cutoff: number): Float32Array {
  const kernel = Float32Array.from({ length: taps }, (_, tap) => {
    const x = Math.PI * (tap - centre);
    const hann = 0.5 + 0.5 * Math.cos((2 * x) / taps);
    return x === 0 ? cutoff : (hann * Math.sin(cutoff * x)) / x;
  });
  const gain = kernel.reduce((sum, weight) => sum + weight);
  return kernel.map((weight) => weight / gain);
}

/** Converts a stream of chunks to `SAMPLE_RATE`, filtered so that hiss does not fold into speech. */
export function createResampler(inputRate: number): (chunk: Float32Array) => Float32Array {
  const step = inputRate / SAMPLE_RATE;
  if (step === 1) return (chunk) => chunk;

  const half = Math.ceil(REACH * Math.max(1, step));
  const taps = 2 * half;
  const kernels: Float32Array[] = [];
  // Starting with silence centres the first output sample on the first input sample.
  let pending = new Float32Array(half - 1);
  let position = 0;

  return (chunk) => {
    const input = new Float32Array(pending.length + chunk.length);
    input.set(pending);
    input.set(chunk, pending.length);

    const output = new Float32Array(Math.max(0, Math.ceil((input.length - taps - position) / step)));
    for (let at = 0; at < output.length; at++, position += step) {
      const first = Math.floor(position);
      const phase = Math.floor((position - first) * PHASES);
      const kernel = (kernels[phase] ??= windowedSinc(
        taps,
        half - 1 + phase / PHASES,
        PASS_BAND / Math.max(1, step),
      ));
      let sum = 0;
      for (let tap = 0; tap < taps; tap++) sum += input[first + tap] * kernel[tap];
      output[at] = sum;
    }

    pending = input.slice(Math.floor(position));
    position %= 1;
    return output;
  };
}
