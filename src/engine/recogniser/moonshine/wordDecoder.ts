import { once } from 'es-toolkit';

import { FRAME_MS, LAYER_SIZE } from './encoding';
import { force } from './force';
import type { Moonshine } from './model';
import { type DictatedWord, transcribe } from './transcribe';

/** Gives the log-probability of each word of a text, given the words before it. */
export type ScoreText = (spellings: string[]) => Promise<number[]>;

/** What Moonshine's decoder can tell of one piece of audio. */
export interface WordDecoder {
  /** It is quicker for a `guess` at the text, but is not steered by it. */
  dictate(guess: string): Promise<DictatedWord[]>;
  /** Scores a text against the audio. */
  forcedScores: ScoreText;
  /** Scores a text against silence, which tells how much of its forced score comes from the words alone. */
  languagePriors: ScoreText;
}

/** Opens the decoder on frames of the encoder's last layer. */
export function openWordDecoder(moonshine: Moonshine, encoded: Float32Array): WordDecoder {
  const audio = once(() => moonshine.decode(encoded));
  const seconds = ((encoded.length / LAYER_SIZE) * FRAME_MS) / 1000;
  return {
    dictate: async (guess) => transcribe(await audio(), seconds, guess),
    forcedScores: async (spellings) => force(await audio(), spellings),
    languagePriors: (spellings) => force(moonshine.decodeSilence(), spellings),
  };
}
