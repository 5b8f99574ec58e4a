import { maxBy } from 'es-toolkit';

import type { TimeRange } from '../../types/scoring';
import { chooseTracks, splitByLanguage } from './languages';
import { attachTranslations, type Translation } from './translations';
import type { Cue, TimedLine, Track } from './types';

/** The most that is given to a cue whose end is not after its start. */
const GUESSED_LENGTH_MS = 2000;

const byStart = (a: TimeRange, b: TimeRange): number => a.startMs - b.startMs;

/** Cues in order of start, each with a length, and without exact duplicates. */
function inOrder(cues: Cue[]): Cue[] {
  const isTidy = cues.every(
    (cue, index) => cue.endMs > cue.startMs && (index === 0 || cue.startMs > cues[index - 1].startMs),
  );
  if (isTidy) return cues;

  const sorted = [...cues].sort(byStart);
  let nextStartMs = Infinity;
  for (let index = sorted.length - 1; index >= 0; index--) {
    const cue = sorted[index];
    if (index + 1 < sorted.length && sorted[index + 1].startMs > cue.startMs)
      nextStartMs = sorted[index + 1].startMs;
    if (cue.endMs <= cue.startMs) {
      sorted[index] = { ...cue, endMs: Math.min(nextStartMs, cue.startMs + GUESSED_LENGTH_MS) };
    }
  }

  const seen = new Set<string>();
  return sorted.filter(({ startMs, endMs, rows }, index) => {
    if (sorted[index - 1]?.startMs !== startMs && sorted[index + 1]?.startMs !== startMs) return true;
    const key = `${startMs} ${endMs} ${rows.join(' ')}`;
    return !seen.has(key) && seen.add(key);
  });
}

/** The English track's cues as lines, each with the Korean shown at the same time. Empty without English. */
export function linesOf(tracks: Track[]): TimedLine[] {
  const { english, korean } = chooseTracks(tracks);
  const lines: TimedLine[] = [];
  const translations: Translation[] = [];

  for (const cue of inOrder(english?.cues ?? [])) {
    const { startMs, endMs } = cue;
    const { textEn, textKo } = splitByLanguage(cue);
    if (textEn) lines.push({ startMs, endMs, textEn, textKo: textKo || null });
    else translations.push({ startMs, endMs, text: textKo });
  }
  for (const { startMs, endMs, rows } of korean?.cues ?? []) {
    translations.push({ startMs, endMs, text: rows.join(' ') });
  }

  attachTranslations(lines, translations.sort(byStart));
  return lines;
}

/** The Korean of whichever track has the most, in order of start. */
export function koreanOf(tracks: Track[]): Translation[] {
  const inEach = tracks.map(({ cues }) =>
    inOrder(cues)
      .map((cue) => ({ startMs: cue.startMs, endMs: cue.endMs, text: splitByLanguage(cue).textKo }))
      .filter(({ text }) => text),
  );
  return maxBy(inEach, ({ length }) => length) ?? [];
}
