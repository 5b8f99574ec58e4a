import { parseWording } from '../../features/wording';
import type { Dictation } from '../../types/timing';
import type { FilmClip, Recogniser } from '../types';

/** About -66 dB, which is below any dialogue and above a codec's own noise. */
const LOUDEST_SILENCE = 0.0005;
/** Fewer words match no subtitle, so they are not worth timing. */
const LEAST_WORDS = 3;

/** Takes dictation of a few seconds of film, with no line to go by. */
export async function dictateClip(
  recogniser: Recogniser,
  { samples, startMs }: FilmClip,
): Promise<Dictation> {
  const isSilent = samples.every((sample) => Math.abs(sample) < LOUDEST_SILENCE);
  const dictated = isSilent ? [] : await recogniser.dictate(samples);
  const located =
    dictated.length < LEAST_WORDS ? null : await recogniser.locate(samples, parseWording(dictated.join(' ')));
  const words = (located?.outcome === 'heard' ? located.words : []).flatMap(({ text, window }) =>
    window
      ? { text, startMs: Math.round(startMs + window.startMs), endMs: Math.round(startMs + window.endMs) }
      : [],
  );
  return { words, isSilent };
}
