import { plainSpelling, speakableText, type Wording } from '../../features/wording';
import { joinCompounds } from './compounds';
import { speechFrames } from './evidence/fit';
import type { Frames } from './frames';
import { type DictatedWord, LAYER_SIZE, type WordDecoder } from './moonshine';
import type { PhoneModel } from './phones/phoneModel';
import type { PhoneScores, Span } from './phones/phoneScores';
import { chooseReadings } from './readings';
import type { Dictionary } from './sounds/dictionary';

/** The shortest word is longer than this. */
const LEAST_SPEECH_FRAMES = 4;
/** A little more than the margins of a take with no background, so that those are left whole. */
const MARGIN_FRAMES = 18;

/** What a take is analysed with. */
export interface AcousticModels {
  phoneModel: PhoneModel;
  openDecoder(encoded: Float32Array): WordDecoder;
  dictionary: Dictionary;
}

/** All that the models can tell of one take. */
export interface Analysis extends Pick<WordDecoder, 'forcedScores' | 'languagePriors'> {
  /** Which of the encoder's frames the phone scores begin at. */
  firstFrame: number;
  phones: PhoneScores;
  nativePhones: PhoneScores;
  dictated: DictatedWord[];
  dictionary: Dictionary;
}

/** The frames that hold the nearest voice, and any softer words of the line. A television's talk falls outside. */
function findForeground(phones: PhoneScores, wording: Wording, dictionary: Dictionary): Span {
  if (!phones.faint.includes(true)) return { start: 0, end: phones.frameCount };
  const places = chooseReadings({ phones, dictated: [], dictionary }, wording).flatMap(
    ({ place }) => place ?? [],
  );
  const start = Math.min(phones.faint.indexOf(false), ...places.map((place) => place.start));
  const end = Math.max(phones.faint.lastIndexOf(false), ...places.map((place) => place.end));
  return { start: Math.max(0, start - MARGIN_FRAMES), end: Math.min(phones.frameCount, end + MARGIN_FRAMES) };
}

/** Runs the phone model and takes dictation, or gives null when no frames are speech. */
export async function analyse(
  frames: Frames,
  wording: Wording,
  models: AcousticModels,
): Promise<Analysis | null> {
  const { dictionary } = models;
  const { tolerant, native } = await models.phoneModel(frames);
  if (speechFrames(tolerant).length < LEAST_SPEECH_FRAMES) return null;
  const span = findForeground(tolerant, wording, dictionary);
  const decoder = models.openDecoder(frames.encoded.subarray(span.start * LAYER_SIZE, span.end * LAYER_SIZE));
  return {
    ...decoder,
    firstFrame: span.start,
    phones: tolerant.slice(span),
    nativePhones: native.slice(span),
    dictated: joinCompounds(await decoder.dictate(plainSpelling(speakableText(wording.text)))),
    dictionary,
  };
}
