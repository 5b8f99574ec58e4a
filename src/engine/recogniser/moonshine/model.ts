import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { SAMPLE_RATE } from '../../../constants/audio';
import type { ReadModelFile } from '../../types';
import { Decoding } from './decoding';
import { withOutputs } from './outputs';

/** The time from one encoder frame to the next. */
export const FRAME_MS = 24;
/** Where the first frame begins: the encoder's convolutions eat a little of each end. */
export const FIRST_FRAME_MS = 16;
/** How many numbers a layer of the encoder gives for one frame. */
export const LAYER_SIZE = 288;

const INNER_LAYERS = [1, 3].map((layer) => `/layers.${layer}/Add_1_output_0`);

/** Moonshine's encoding of one piece of audio: an early, a middle and its last layer, a row for each frame. */
export type Encoding = [early: Float32Array, middle: Float32Array, last: Float32Array];

/** The Moonshine speech recogniser, opened up so that any text can be weighed against the audio. */
export interface Moonshine {
  encode(samples: Float32Array): Promise<Encoding>;
  decode(encoding: Encoding): Promise<Decoding>;
  /** A decoding of silence, which shows what the model expects from the words alone. */
  imagine(): Decoding;
}

/** Starts the ONNX runtime on one thread and loads Moonshine. */
export async function loadMoonshine(readFile: ReadModelFile): Promise<Moonshine> {
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await readFile('onnxruntime.wasm');
  const encoder = await InferenceSession.create(
    withOutputs(await readFile('moonshine_encoder.onnx'), INNER_LAYERS),
  );
  env.wasm.wasmBinary = undefined;
  const projector = await InferenceSession.create(await readFile('moonshine_projector.onnx'));
  const decoder = await InferenceSession.create(await readFile('moonshine_decoder.onnx'));

  async function encode(samples: Float32Array): Promise<Encoding> {
    const outputs = await encoder.run({ input_values: new Tensor('float32', samples, [1, samples.length]) });
    return [...INNER_LAYERS, 'last_hidden_state'].map((name) => outputs[name].data) as Encoding;
  }
  const project = ([, , last]: Encoding): Promise<InferenceSession.ReturnType> =>
    projector.run({
      encoder_hidden_states: new Tensor('float32', last, [1, last.length / LAYER_SIZE, LAYER_SIZE]),
    });
  const silence = await project(await encode(new Float32Array(SAMPLE_RATE)));
  return {
    encode,
    decode: async (encoding) => new Decoding(decoder, await project(encoding)),
    imagine: () => new Decoding(decoder, silence),
  };
}
