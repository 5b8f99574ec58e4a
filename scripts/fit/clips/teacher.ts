import path from 'node:path';

import { SAMPLE_RATE } from '../../../src/constants/audio';
import type { Dictionary } from '../../../src/engine/recogniser/sounds/dictionary';
import { findSpeech } from '../../../src/engine/recogniser/speech';
import type { TimedPhone } from './types';

const MODELS = path.resolve(__dirname, '../../../node_modules/soundswallower/model');
/** Narrower beams lose learners, who are far from the native speech that the aligner knows. */
const BEAMS = { beam: 1e-200, wbeam: 1e-200, pbeam: 1e-200, bestpath: false };

/** Finds the phones of words in a take, or gives null when they do not fit. */
export type Teacher = (samples: Float32Array, words: string[]) => TimedPhone[] | null;

/** Loads SoundSwallower, the forced aligner from which the phone model learns where learners' phones lie. */
export async function loadTeacher(dictionary: Dictionary): Promise<Teacher> {
  const { default: createModule } = await import('soundswallower');
  const settings = { modelBase: `${MODELS}/`, printErr: (): void => {} };
  const { Decoder } = await createModule(settings);
  const decoder = new Decoder({ samprate: SAMPLE_RATE, loglevel: 'FATAL', ...BEAMS });
  await decoder.initialize();

  return (samples, words) => {
    const speech = findSpeech(samples);
    if (!speech) return null;
    for (const word of words) {
      if (!decoder.lookup_word(word)) decoder.add_words([word, dictionary.soundsOf(word)[0].join(' ')]);
    }
    decoder.set_align_text(words.join(' '));
    decoder.start();
    decoder.process_audio(speech.samples, false, true);
    decoder.stop();
    if (decoder.get_text().split(' ').length !== words.length) return null;
    let spoken = 0;
    return (decoder.get_alignment({ align_level: 1 }).w ?? []).flatMap(({ t: text, w: phones = [] }) => {
      const word = /^[<[(]/.test(text) ? undefined : spoken++;
      return phones.map(({ t, b, d }) => ({ phone: t, endMs: speech.startMs + 1000 * (b + d), word }));
    });
  };
}
