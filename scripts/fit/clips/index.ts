import { range } from 'es-toolkit';

import type { Dictionary } from '../../../src/engine/recogniser/sounds/dictionary';
import { readModelFile } from '../../lib/modelFiles';
import { Random } from '../random';
import { learnerClips } from './learners';
import { noiseClip } from './noise';
import { SyntheticClips } from './synthetic';
import { loadTeacher } from './teacher';
import type { Clip } from './types';

export { inventName } from './synthetic';
export { type Clip, FOLDS, type Rendering } from './types';

const COUNTS = { wellSaid: 800, jumbled: 400, swapped: 700, noise: 100 };

/** The dictionary's words of middling length, most of them rare. */
export async function readVocabulary(): Promise<string[]> {
  return new TextDecoder().decode(await readModelFile('dictionary.bin')).match(/^[a-z]{4,9}(?= )/gm) ?? [];
}

/** Everything that the models learn from. No audio is read or made until a clip is rendered. */
export async function listClips(corpusFile: string, dictionary: Dictionary): Promise<Clip[]> {
  const learners = learnerClips(corpusFile, await loadTeacher(dictionary));
  const lines = learners.map(({ words }) => words);
  const synthetic = new SyntheticClips(lines, await readVocabulary(), dictionary);
  return [
    ...learners,
    ...range(COUNTS.wellSaid).map((index) => synthetic.wellSaid(index)),
    ...range(COUNTS.jumbled).map((index) => synthetic.jumbled(index)),
    ...range(COUNTS.swapped).map((index) => synthetic.swapped(index)),
    ...range(COUNTS.noise).map((index) => noiseClip(index, new Random(`noise-${index}`))),
  ];
}
