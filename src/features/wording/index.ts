export { parseWording } from './parseWording';
export { plainSpelling } from './spelling';
export type { Reading, Wording, WrittenWord } from './types';
export { blankUnspoken, speakableText } from './writtenWords';
