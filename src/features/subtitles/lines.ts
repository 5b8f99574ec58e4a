import { maxBy } from 'es-toolkit';

import type { TimeRange } from '../../types/scoring';
import { mendOcr } from '../wording/ocr';
import { chooseTracks, splitByLanguage } from './languages';
import { addKorean, attachTranslations, type Translation } from './translations';
import type { Cue, TimedLine, Track } from './types';

/** The most that is given to a cue whose end is not after its start. */
const GUESSED_LENGTH_MS = 2000;
/** Cues this close together leave their text on screen without a blink. */
const TOUCHING_MS = 100;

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

/** Adds a line, or lengthens the last one when this only keeps its text on screen. */
function addLine(lines: TimedLine[], line: TimedLine): void {
  const last = lines.at(-1);
  if (last?.textEn !== line.textEn || line.startMs - last.endMs > TOUCHING_MS) return void lines.push(line);
  last.endMs = Math.max(last.endMs, line.endMs);
  if (line.textKo) addKorean(last, line.textKo);
}

/** The English track's cues as lines, each with the Korean shown at the same time. Empty without English. */
export function linesOf(tracks: Track[]): TimedLine[] {
  const { english, korean } = chooseTracks(tracks);
  const lines: TimedLine[] = [];
  const translations: Translation[] = [];

  for (const cue of inOrder(english?.cues ?? [])) {
    const { startMs, endMs } = cue;
    const { textEn, textKo } = splitByLanguage(cue);
    if (textEn) addLine(lines, { startMs, endMs, textEn: mendOcr(textEn), textKo: textKo || null });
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
