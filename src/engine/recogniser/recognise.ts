import { clamp } from 'es-toolkit';

import { SAMPLE_RATE } from '../../constants/audio';
import type { HeardWord } from '../../features/scoring/types';
import { plainSpelling, speakableText, type Wording } from '../../features/wording';
import type { Recognition } from '../types';
import { speechFrames } from './evidence/fit';
import { examineGaps } from './evidence/gaps';
import { lineFeatures } from './evidence/line';
import { examineRivals } from './evidence/rivals';
import type { WordEvidence } from './evidence/words';
import { ask, type Judges } from './judges/judge';
import type { Listening } from './listening';
import { FIRST_FRAME_MS, force, FRAME_MS, type Moonshine, transcribe } from './moonshine';
import type { PhoneModel } from './phones/phoneModel';
import type { Dictionary } from './sounds/dictionary';
import { findSpeech } from './speech';
import { addExtras, dropMissing, examineLine, judgePronunciation, type Verdict } from './verdicts';

/** The shortest word is longer than this. */
const LEAST_SPEECH_FRAMES = 4;

/** Everything that is loaded once. */
export interface Models {
  moonshine: Moonshine;
  phoneModel: PhoneModel;
  dictionary: Dictionary;
  judges: Judges;
}

async function listen(
  samples: Float32Array,
  text: string,
  { moonshine, phoneModel, dictionary }: Models,
): Promise<Listening | null> {
  const encoding = await moonshine.encode(samples);
  const phones = await phoneModel(encoding);
  if (speechFrames(phones).length < LEAST_SPEECH_FRAMES) return null;
  const [heard, imagined] = [await moonshine.decode(encoding), moonshine.imagine()];
  return {
    dictated: await transcribe(heard, samples.length / SAMPLE_RATE, plainSpelling(speakableText(text))),
    phones,
    weigh: (spellings) => force(heard, spellings),
    expect: (spellings) => force(imagined, spellings),
    dictionary,
  };
}

function toHeardWord(
  word: WordEvidence,
  { confidence, swap }: Verdict,
  timeOf: (frame: number) => number,
): HeardWord {
  const { text, place, dictated, likeness } = word;
  const isOtherWord = confidence < 0.5 && likeness < 1 && dictated.length > 0;
  return {
    text,
    confidence,
    window: place && { startMs: timeOf(place.start), endMs: timeOf(place.end) },
    soundedLike: swap?.soundedLike ?? (isOtherWord ? dictated.map((it) => it.text).join(' ') : null),
    wrongSounds: null,
  };
}

/** Takes dictation of any speech in some audio. */
export async function dictate(samples: Float32Array, models: Models): Promise<string[]> {
  const speech = findSpeech(samples);
  const listening = speech && (await listen(speech.samples, '', models));
  return listening?.dictated.map(({ text }) => text) ?? [];
}

/** Finds the words of a take, and how well each word of its line was said. */
export async function recognise(take: Float32Array, wording: Wording, models: Models): Promise<Recognition> {
  const { judges } = models;
  const speech = findSpeech(take);
  const listening = speech && (await listen(speech.samples, wording.text, models));
  if (!listening) return { outcome: 'no-speech' };
  const transcript = listening.dictated.map(({ text }) => text).join(' ');

  const line = await examineLine(listening, wording);
  const said = await dropMissing(listening, line, judges);
  if (said.words.length === 0 || ask(judges.isThisLine, lineFeatures(listening, line, said.words)) <= 0) {
    return { outcome: 'different-line', transcript };
  }

  const words = await addExtras(listening, said.words, examineGaps(listening, said), judges);
  const verdicts = judgePronunciation(listening, words, await examineRivals(listening, words), judges);
  const timeOf = (frame: number): number =>
    clamp(speech.startMs + FIRST_FRAME_MS + frame * FRAME_MS, 0, (1000 * take.length) / SAMPLE_RATE);
  return {
    outcome: 'heard',
    transcript,
    words: words.map((word, at) => toHeardWord(word, verdicts[at], timeOf)),
  };
}
