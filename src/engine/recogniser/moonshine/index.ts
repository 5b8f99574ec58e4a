export type { Decoding } from './decoding';
export { force } from './force';
export { type Encoding, FIRST_FRAME_MS, FRAME_MS, LAYER_SIZE, loadMoonshine, type Moonshine } from './model';
export { type DictatedWord, transcribe } from './transcribe';
export { tokenise } from './vocabulary';
