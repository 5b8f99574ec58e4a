import { clamp } from 'es-toolkit';

import { SAMPLE_RATE } from '../../constants/audio';
import type { HeardWord } from '../../features/scoring/types';
import { parseWording, type Wording } from '../../features/wording';
import type { TimeRange } from '../../types/scoring';
import type { Recognition, TimedWord } from '../types';
import { type AcousticModels, analyse, type Analysis } from './analysis';
import { examineGaps } from './evidence/gaps';
import { lineFeatures } from './evidence/line';
import { encodeFrames } from './frames';
import { ask, type Judges } from './judges/judge';
import { FIRST_FRAME_MS, FRAME_MS, type Moonshine } from './moonshine';
import { alignWords, SKIP_COST, STRAY_COST } from './phones/align';
import type { Span } from './phones/phoneScores';
import { addExtras, dropMissing, examineLine } from './presence';
import { examinePronunciation, judgePronunciation, rateWord } from './pronunciation';
import { cropToSpeech } from './speech';

/** Everything that is loaded once. */
export interface Models extends AcousticModels {
  moonshine: Moonshine;
  judges: Judges;
  collectGarbage?: () => void;
}

/** Each step on a line longer than this leaves tens of megabytes of garbage. */
const LONG_LINE_WORDS = 25;

/** A take has one voice near the microphone, whose accent matters. A film has many, at any level. */
type Source = 'take' | 'film';

interface TimedAnalysis extends Analysis {
  windowOf(place: Span | null): TimeRange | null;
}

async function analyseAudio(
  audio: Float32Array,
  source: Source,
  wording: Wording,
  models: Models,
): Promise<TimedAnalysis | null> {
  const speech = cropToSpeech(audio, { keepsAll: source === 'film' });
  if (!speech) return null;
  const frames = await encodeFrames(speech.samples, models.moonshine);
  if (source === 'film') frames.faint.fill(false);
  const analysis = await analyse(frames, wording, models);
  if (!analysis) return null;
  const timeOf = (frame: number): number =>
    clamp(
      speech.startMs + FIRST_FRAME_MS + (analysis.firstFrame + frame) * FRAME_MS,
      0,
      (1000 * audio.length) / SAMPLE_RATE,
    );
  return {
    ...analysis,
    windowOf: (place) => place && { startMs: timeOf(place.start), endMs: timeOf(place.end) },
  };
}

/** Takes dictation of a stretch of film, and finds when each word is said. */
export async function dictate(audio: Float32Array, models: Models): Promise<TimedWord[]> {
  const analysis = await analyseAudio(audio, 'film', parseWording(''), models);
  if (!analysis) return [];
  const { phones, dictated, dictionary, windowOf } = analysis;
  const sounds = dictated.map(({ text }) => dictionary.soundsOf(text));
  const { path } = alignWords(phones, sounds, { skipCost: SKIP_COST, strayCost: STRAY_COST });
  return path.map(({ arc, place }) => ({ text: dictated[arc].text, window: windowOf(place) }));
}

/** Finds the words of some audio, and how well each word of its line was said. */
export async function recognise(
  audio: Float32Array,
  source: Source,
  wording: Wording,
  models: Models,
): Promise<Recognition> {
  const { judges } = models;
  const analysis = await analyseAudio(audio, source, wording, models);
  if (!analysis) return { outcome: 'no-speech' };
  const transcript = analysis.dictated.map(({ text }) => text).join(' ');

  const clearUp = wording.words.length > LONG_LINE_WORDS ? models.collectGarbage : undefined;
  const line = await examineLine(analysis, wording);
  clearUp?.();
  const said = await dropMissing(analysis, line, judges);
  if (said.words.length === 0) return { outcome: 'different-line', transcript };

  const words = await addExtras(analysis, said.words, examineGaps(analysis, said), judges);
  clearUp?.();
  const heard = examinePronunciation(analysis, words).map((evidence, at): HeardWord => {
    const { text, place, extraChance } = words[at];
    const word = { text, window: analysis.windowOf(place) };
    if (source === 'take' && !extraChance)
      return { ...word, ...judgePronunciation(words[at], evidence, judges, wording.words.length === 1) };
    const confidence = extraChance ?? rateWord(evidence.features, judges.isWellSaid);
    return { ...word, confidence, soundedLike: null, wrongSounds: null };
  });

  // A short line gives its judge little to go on, but one whose words were mostly said well is not another line.
  const wellSaid = heard.filter(({ confidence }, at) => confidence >= 0.5 && !words[at].extraChance);
  const isThisLine =
    wellSaid.length > Math.max(1, line.length / 2, heard.length / 2) ||
    ask(judges.isThisLine, await lineFeatures(analysis, line)) > 0;
  return isThisLine
    ? { outcome: 'heard', transcript, words: heard }
    : { outcome: 'different-line', transcript };
}
