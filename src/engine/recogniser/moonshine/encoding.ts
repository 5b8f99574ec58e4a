/** The time from one encoder frame to the next. */
export const FRAME_MS = 24;
/** Where the first frame begins: the encoder's convolutions eat a little of each end. */
export const FIRST_FRAME_MS = 16;
/** How many numbers a layer of the encoder gives for one frame. */
export const LAYER_SIZE = 288;

/** The encoder's values that are read, by their names in its graph. The decoder reads only the last. */
export const ENCODER_LAYERS = [
  '/Transpose_output_0',
  ...[0, 1, 2, 3, 4].map((layer) => `/layers.${layer}/Add_1_output_0`),
  'last_hidden_state',
];

/** Moonshine's encoding of one piece of audio: each of those layers, with a row for each frame. */
export type Encoding = Float32Array[];
