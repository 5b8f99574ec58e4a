export { FIRST_FRAME_MS, FRAME_MS, LAYER_SIZE } from './encoding';
export { loadMoonshine, type Moonshine, openSession } from './model';
export type { DictatedWord } from './transcribe';
export { tokenise } from './vocabulary';
export { openWordDecoder, type WordDecoder } from './wordDecoder';
