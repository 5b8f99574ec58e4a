import { SAMPLE_RATE } from '../../src/constants/audio';
import type { HeardWord } from '../../src/features/scoring';

/** How long each canned word lasts. */
export const WORD_MS = 400;

const DICTIONARY: Record<string, string[]> = {
  know: ['N OW'],
  no: ['N OW'],
  right: ['R AY T'],
  light: ['L AY T'],
  walk: ['W AO K'],
  walked: ['W AO K T'],
  "we'll": ['W IY L', 'W IH L'],
  well: ['W EH L'],
  are: ['AA R', 'ER'],
  or: ['AO R', 'ER'],
};

/** A dictionary of a few homophones and near sounds. */
export const pronounce = (word: string) => DICTIONARY[word] ?? [];

/** What a recogniser would give for these words said back to back; "back:0.4" sets a confidence. */
export function cannedWords(said: string): HeardWord[] {
  return (said.match(/\S+/g) ?? []).map((word, index) => {
    const [text, confidence = '0.9'] = word.split(':');
    const window = { startMs: index * WORD_MS, endMs: (index + 1) * WORD_MS };
    return { text, confidence: Number(confidence), window, soundedLike: null, wrongSounds: null };
  });
}

/** Audio in which each canned word has the given RMS level. */
export function cannedAudio(levels: number[]): Float32Array {
  const wordSamples = (WORD_MS * SAMPLE_RATE) / 1000;
  return Float32Array.from(
    { length: levels.length * wordSamples },
    (_, at) => levels[Math.floor(at / wordSamples)],
  );
}
