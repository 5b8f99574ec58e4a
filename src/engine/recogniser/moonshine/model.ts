import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { SAMPLE_RATE } from '../../../constants/audio';
import type { ReadModelFile } from '../../types';
import { Decoding } from './decoding';
import { ENCODER_LAYERS, type Encoding, LAYER_SIZE } from './encoding';

/** The Moonshine speech recogniser, opened up so that any text can be scored against the audio. */
export interface Moonshine {
  encode(samples: Float32Array): Promise<Encoding>;
  /** Starts to decode frames of an encoding's last layer. */
  decode(frames: Float32Array): Promise<Decoding>;
  /** With only silence to hear, the decoder is a language model. */
  decodeSilence(): Decoding;
}

/** Loads a model, to run on one thread. */
export const openSession = (file: Uint8Array): Promise<InferenceSession> =>
  InferenceSession.create(file, { intraOpNumThreads: 1 });

/** Starts the ONNX runtime and loads Moonshine. */
export async function loadMoonshine(
  readFile: ReadModelFile,
  collectGarbage?: () => void,
): Promise<Moonshine> {
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await readFile('onnxruntime.wasm');
  const encoder = await openSession(await readFile('moonshine_encoder.onnx'));
  env.wasm.wasmBinary = undefined;
  const projector = await openSession(await readFile('moonshine_projector.onnx'));
  const decoder = await openSession(await readFile('moonshine_decoder.onnx'));

  async function encode(samples: Float32Array): Promise<Encoding> {
    const outputs = await encoder.run({ input_values: new Tensor('float32', samples, [1, samples.length]) });
    return ENCODER_LAYERS.map((name) => outputs[name].data as Float32Array);
  }
  const project = (frames: Float32Array): Promise<InferenceSession.ReturnType> =>
    projector.run({
      encoder_hidden_states: new Tensor('float32', frames, [1, frames.length / LAYER_SIZE, LAYER_SIZE]),
    });
  const silence = await project((await encode(new Float32Array(SAMPLE_RATE)))[ENCODER_LAYERS.length - 1]);
  return {
    encode,
    decode: async (frames) => new Decoding(decoder, await project(frames), collectGarbage),
    decodeSilence: () => new Decoding(decoder, silence, collectGarbage),
  };
}
