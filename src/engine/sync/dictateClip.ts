import type { Dictation } from '../../types/timing';
import type { FilmClip, Recogniser } from '../types';

/** About -66 dB, which is below any dialogue and above a codec's own noise. */
const LOUDEST_SILENCE = 0.0005;

/** Takes dictation of a few seconds of film, with no line to go by. */
export async function dictateClip(
  recogniser: Recogniser,
  { samples, startMs }: FilmClip,
): Promise<Dictation> {
  const isSilent = samples.every((sample) => Math.abs(sample) < LOUDEST_SILENCE);
  const dictated = isSilent ? [] : await recogniser.dictate(samples);
  const words = dictated.flatMap(({ text, window }) =>
    window
      ? { text, startMs: Math.round(startMs + window.startMs), endMs: Math.round(startMs + window.endMs) }
      : [],
  );
  return { words, isSilent };
}
