import { clamp, sumBy } from 'es-toolkit';

import type { Misfit } from '../../types/timing';
import { hasSpeech, type HeardWindow } from './windows';

/** The speech that must go unmatched. A short clip cannot give much, and a long search hears stray words. */
const LEAST_WORDS = { perWindow: 2, inAClip: 10, inAFilm: 30 };
/** Any two films share runs of three or four words, but few that are longer. */
const TELLING_EVIDENCE = 4;
const MOST_SHARED_BY_CHANCE = 0.1;

/** How many words were heard where somebody was plainly talking. */
export const spokenWordCount = (heard: HeardWindow[]): number =>
  sumBy(heard.filter(hasSpeech), ({ words }) => words.length);

/** Why a search of the film placed no lines, or null when it heard too little to say. */
export function explainMisfit(heard: HeardWindow[]): Misfit | null {
  if (heard.length > 0 && heard.every(({ isSilent }) => isSilent)) return 'silent';

  const spoken = spokenWordCount(heard);
  const matches = heard.flatMap((window) => window.matches);
  const shared = sumBy(matches, ({ evidence }) => (evidence >= TELLING_EVIDENCE ? evidence : 0));
  const enough = clamp(LEAST_WORDS.perWindow * heard.length, LEAST_WORDS.inAClip, LEAST_WORDS.inAFilm);
  return spoken >= enough && shared < MOST_SHARED_BY_CHANCE * spoken ? 'other-film' : null;
}
