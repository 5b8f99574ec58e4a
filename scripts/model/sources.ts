import { readFile } from 'node:fs/promises';

import type { ModelFileName } from '../../src/constants/modelFiles';
import { dictionaryFile } from './dictionary';
import { slimDecoder, slimEncoder, slimProjector } from './slim';

/** Moonshine's models come inside a large package of which nothing else is used, so it is no dependency. */
export const MOONSHINE_PACKAGE = {
  spec: '@moonshine-ai/moonshine-js@0.1.29',
  sha512: 'Gx1B3mJcbM68ihSy/LyJEuEkGq7sYMqTb04zNdcIeidU0URVlSmXP0GyiQOTTAqDZQXlIC7k+bky+FdXk0UPlg==',
};

/** A file inside Moonshine's tarball. */
export interface PackedSource {
  entry: string;
  sha256: string;
  /** Turns the file as published into the one that ships. */
  prepare(bytes: Uint8Array): Uint8Array;
}

/** Reads from this project, or from a package that the lock file already pins. */
type LocalSource = () => Promise<Uint8Array>;

const MOONSHINE = 'package/dist/model/tiny/quantized';
const DECODER = {
  entry: `${MOONSHINE}/decoder_model_merged.onnx`,
  sha256: 'eed87831c3a6103534aae7d47a5d485025c659a1323901513961c39fe8a1a367',
};

/** Where each model file comes from. */
export const SOURCES: Record<ModelFileName, PackedSource | LocalSource> = {
  'moonshine_encoder.onnx': {
    entry: `${MOONSHINE}/encoder_model.onnx`,
    sha256: 'c6fc4b7bc5af75c0591fd157a1f3829b533d18e9769a888fd95a62e470dd4f4a',
    prepare: slimEncoder,
  },
  'moonshine_projector.onnx': { ...DECODER, prepare: slimProjector },
  'moonshine_decoder.onnx': { ...DECODER, prepare: slimDecoder },
  'onnxruntime.wasm': () => readFile(require.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm')),
  'phone_model.onnx': () => readFile(require.resolve('../../src/engine/recogniser/phones/phoneModel.onnx')),
  'dictionary.bin': dictionaryFile,
};
