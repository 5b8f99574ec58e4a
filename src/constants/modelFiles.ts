/**
 * Every file that the engine may read, as named in `assets/engine/`. The names differ before the
 * extension, because Android's resource ids drop it.
 */
export const MODEL_FILES = [
  'moonshine_encoder.onnx',
  'moonshine_projector.onnx',
  'moonshine_decoder.onnx',
  'onnxruntime.wasm',
  'phone_model.onnx',
  'dictionary.bin',
] as const;

/** The name of one bundled model file. */
export type ModelFileName = (typeof MODEL_FILES)[number];
