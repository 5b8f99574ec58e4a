import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeWav } from '../../src/features/recording';

/** The samples of one of the spoken fixtures. */
export function speech(name: string) {
  const file = readFileSync(path.join(__dirname, '../fixtures/speech', `${name}.wav`));
  return Float32Array.from(decodeWav(file), (sample) => sample / 2 ** 15);
}
