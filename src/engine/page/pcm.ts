const INT16_SCALE = 2 ** 15;

/** A take's stored samples, on the engine's scale of -1 to 1. */
export const toFloatSamples = (samples: Int16Array): Float32Array =>
  new Float32Array(samples).map((sample) => sample / INT16_SCALE);
