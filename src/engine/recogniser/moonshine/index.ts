export type { Decoding } from './decoding';
export { force } from './force';
export { FRAME_MS, type Hearing, LAYER_SIZE, loadMoonshine, type Moonshine } from './model';
export { type DictatedWord, transcribe } from './transcribe';
