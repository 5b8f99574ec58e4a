/** The time from one encoder frame to the next. */
export const FRAME_MS = 24;
/** Where the first frame begins: the encoder's convolutions eat a little of each end. */
export const FIRST_FRAME_MS = 16;
/** How many numbers a layer of the encoder gives for one frame. */
export const LAYER_SIZE = 288;

/** An early, a middle and the last layer of the encoder, by their names in its graph. The decoder reads only the last. */
export const ENCODER_LAYERS = ['/layers.1/Add_1_output_0', '/layers.3/Add_1_output_0', 'last_hidden_state'];

/** Moonshine's encoding of one piece of audio: each of those layers, with a row for each frame. */
export type Encoding = Float32Array[];
