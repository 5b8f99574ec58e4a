import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { type Encoding, LAYER_SIZE } from '../moonshine';
import { PhoneScores } from './phoneScores';

/** How many numbers the phone model reads for each frame. */
export const INPUT_SIZE = 3 * LAYER_SIZE;

/** Tells which phone each frame of an encoding holds. */
export type PhoneModel = (encoding: Encoding) => Promise<PhoneScores>;

/** Lays the encoder's layers side by side, each frame of each scaled to the same size. */
export function phoneModelInput(encoding: Encoding): Float32Array {
  const input = new Float32Array(encoding.length * encoding[0].length);
  encoding.forEach((layer, layerIndex) => {
    for (let frame = 0; frame * LAYER_SIZE < layer.length; frame++) {
      const row = layer.subarray(frame * LAYER_SIZE, (frame + 1) * LAYER_SIZE);
      const start = frame * INPUT_SIZE + layerIndex * LAYER_SIZE;
      let energy = 1e-6;
      for (let at = 0; at < row.length; at++) energy += row[at] * row[at];
      const scale = Math.sqrt(row.length / energy);
      for (let at = 0; at < row.length; at++) input[start + at] = row[at] * scale;
    }
  });
  return input;
}

/** Loads a phone model that `npm run fit` wrote. The ONNX runtime must have been started. */
export async function loadPhoneModel(file: Uint8Array): Promise<PhoneModel> {
  const session = await InferenceSession.create(file);
  return async (encoding) => {
    const input = phoneModelInput(encoding);
    const frames = new Tensor('float32', input, [1, input.length / INPUT_SIZE, INPUT_SIZE]);
    return new PhoneScores((await session.run({ frames })).scores.data as Float32Array);
  };
}
