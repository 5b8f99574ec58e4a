import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { SAMPLE_RATE } from '../../../constants/audio';
import type { ReadModelFile } from '../../types';
import { Decoding } from './decoding';
import { withOutputs } from './outputs';

/** The time from one encoder frame to the next. */
export const FRAME_MS = 24;
/** How many numbers a layer of the encoder gives for one frame. */
export const LAYER_SIZE = 288;

const INNER_LAYERS = [0, 1, 2, 3, 4].map((layer) => `/layers.${layer}/Add_1_output_0`);

/** What Moonshine made of one piece of audio. */
export interface Hearing {
  frameCount: number;
  /** Some of the encoder's layers, each `frameCount` rows of `LAYER_SIZE`. */
  layers: Float32Array[];
  decoding: Decoding;
}

/** The Moonshine speech recogniser, opened up so that any text can be weighed against the audio. */
export interface Moonshine {
  hear(samples: Float32Array): Promise<Hearing>;
  /** A decoding of silence, which shows what the model expects from the words alone. */
  imagine(): Decoding;
}

/** Starts the ONNX runtime on one thread and loads Moonshine's encoder and decoder. */
export async function loadMoonshine(readFile: ReadModelFile): Promise<Moonshine> {
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await readFile('onnxruntime.wasm');
  const encoder = await InferenceSession.create(
    withOutputs(await readFile('moonshine_encoder.onnx'), INNER_LAYERS),
  );
  env.wasm.wasmBinary = undefined;
  const decoder = await InferenceSession.create(await readFile('moonshine_decoder.onnx'));

  const encode = (samples: Float32Array): Promise<InferenceSession.ReturnType> =>
    encoder.run({ input_values: new Tensor('float32', samples, [1, samples.length]) });
  const silence = (await encode(new Float32Array(SAMPLE_RATE))).last_hidden_state;

  return {
    async hear(samples) {
      const outputs = await encode(samples);
      const audio = outputs.last_hidden_state;
      return {
        frameCount: audio.dims[1],
        layers: [...INNER_LAYERS.map((name) => outputs[name]), audio].map(({ data }) => data as Float32Array),
        decoding: new Decoding(decoder, audio),
      };
    },
    imagine: () => new Decoding(decoder, silence),
  };
}
