import { Asset } from 'expo-asset';

import type { ModelFileName } from '../../constants/modelFiles';

/** Where the engine page and its model files can be read. On a phone these are all in one folder. */
export interface EngineFiles {
  pageUrl: string;
  fileUrls: Record<string, string>;
}

/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset only where its path is spelled out. */
const PAGE: number = require('../../../assets/engine/engine.html');
const MODELS: Record<ModelFileName, number> = {
  'moonshine_encoder.onnx': require('../../../assets/engine/moonshine_encoder.onnx'),
  'moonshine_projector.onnx': require('../../../assets/engine/moonshine_projector.onnx'),
  'moonshine_decoder.onnx': require('../../../assets/engine/moonshine_decoder.onnx'),
  'onnxruntime.wasm': require('../../../assets/engine/onnxruntime.wasm'),
  'phone_model.onnx': require('../../../assets/engine/phone_model.onnx'),
  'dictionary.bin': require('../../../assets/engine/dictionary.bin'),
};

/** A hash of the page and the model files, written whenever the page is built. */
export const ENGINE_VERSION: string = require('../../../assets/engine/version.json');

/** Despite its name, `downloadAsync` only copies a release build's asset out of the Android package. */
async function locate(module: number): Promise<string> {
  const asset = await Asset.fromModule(module).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Finds the bundled engine. Call it for every start, since Android may have purged its copies. */
export async function locateEngineFiles(): Promise<EngineFiles> {
  const pageUrl = await locate(PAGE);
  const entries = Object.entries(MODELS).map(async ([name, module]) => [name, await locate(module)]);
  return { pageUrl, fileUrls: Object.fromEntries(await Promise.all(entries)) };
}
