import { readSpeech } from '../../scripts/lib/pageTakes';
import { toFloatSamples } from '../../src/engine/page/pcm';

/** The samples of one of the spoken fixtures. */
export const speech = (name: string) => toFloatSamples(readSpeech(`${name}.wav`));
