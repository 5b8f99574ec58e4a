/**
 * Every file that the engine may read, as named in `assets/engine/`. The names differ before the
 * extension, because Android's resource ids drop it.
 */
export const MODEL_FILES = [
  'moonshine_encoder.onnx',
  'moonshine_decoder.onnx',
  'onnxruntime.wasm',
  'soundswallower.wasm',
  'aligner_dict.bin',
  'aligner_feat_params.bin',
  'aligner_mdef.bin',
  'aligner_means.bin',
  'aligner_noisedict.bin',
  'aligner_sendump.bin',
  'aligner_transition_matrices.bin',
  'aligner_variances.bin',
] as const;

/** The name of one bundled model file. */
export type ModelFileName = (typeof MODEL_FILES)[number];
