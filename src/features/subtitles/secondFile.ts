import { compact, maxBy, meanBy, minBy, sortBy, sum } from 'es-toolkit';

import type { LineDraft } from '../../types/library';
import { attachTranslations, type Translation } from './translations';
import type { TimedLine } from './types';

/** Files are made for films at 23.976, 24 or 25 frames a second. */
const RATES = [1, 24 / 23.976, 23.976 / 24, 25 / 24, 24 / 25, 25 / 23.976, 23.976 / 25];
const MAX_OFFSET_MS = 120_000;
const STEP_MS = 100;
/** Two people who time the same speech agree to within about this many steps. */
const SLACK_STEPS = 3;
/** With fewer cues than this, some offset always fits by chance. */
const MIN_CUES = 50;
/** In standard deviations above chance. Of 228 real episodes, the right Korean gave over 10 and another's under 7. */
const SAME_FILM_FROM = 7;
/** A file's own times stand unless others fit this many times better. */
const CLEARLY_BETTER = 1.5;
/** Cues that start this far apart are not of the same speech, however much further it is. */
const UNRELATED_MS = 1000;

/** A way to retime one file, and how many of its cues then start with one of the other's. */
interface Fit {
  rate: number;
  offsetMs: number;
  meetings: number;
}

/** Each line's Korean, and how far a translation starts from the nearest line, on average. */
interface Pairing {
  korean: (string | null)[];
  apartMs: number;
}

/** The fit of every offset at one rate. Both lists are in order. */
function fitsAt(rate: number, lines: TimedLine[], translations: Translation[]): Fit[] {
  const votes = new Array<number>((2 * MAX_OFFSET_MS) / STEP_MS + 1).fill(0);
  let first = 0;
  for (const { startMs } of translations) {
    const earliestMs = startMs * rate - MAX_OFFSET_MS;
    while (lines[first]?.startMs < earliestMs) first += 1;
    for (let at = first; lines[at]?.startMs <= earliestMs + 2 * MAX_OFFSET_MS; at++) {
      votes[Math.round((lines[at].startMs - earliestMs) / STEP_MS)] += 1;
    }
  }
  return votes.map((_, step) => ({
    rate,
    offsetMs: step * STEP_MS - MAX_OFFSET_MS,
    meetings: sum(votes.slice(Math.max(0, step - SLACK_STEPS), step + SLACK_STEPS + 1)),
  }));
}

/** Translations moved onto the lines' clock, or null when no offset or frame rate makes them fit. */
function inStepWith(lines: TimedLine[], translations: Translation[]): Translation[] | null {
  if (Math.min(lines.length, translations.length) < MIN_CUES) return translations;
  const fits = RATES.flatMap((rate) => fitsAt(rate, lines, translations));
  const asWritten = fits[MAX_OFFSET_MS / STEP_MS];
  const { rate, offsetMs, meetings } = maxBy(fits, (fit) => fit.meetings) ?? asWritten;
  const byChance = meanBy(fits, (fit) => fit.meetings);
  if (meetings <= byChance + SAME_FILM_FROM * Math.sqrt(byChance)) return null;
  if (meetings < CLEARLY_BETTER * asWritten.meetings) return translations;
  return translations.map(({ startMs, endMs, text }) => ({
    startMs: startMs * rate + offsetMs,
    endMs: endMs * rate + offsetMs,
    text,
  }));
}

const isTimed = (line: LineDraft): line is TimedLine => line.startMs !== null && line.endMs !== null;

/** Both lists are in order. */
function meanApartMs(lines: TimedLine[], translations: Translation[]): number {
  let at = 0;
  return meanBy(translations, ({ startMs }) => {
    while (lines[at + 1]?.startMs <= startMs) at += 1;
    return Math.min(UNRELATED_MS, ...lines.slice(at, at + 2).map((line) => Math.abs(line.startMs - startMs)));
  });
}

/** Null when no line gets any Korean. */
function pairUp(lines: LineDraft[], translations: Translation[]): Pairing | null {
  const translated = lines.map((line): LineDraft => ({ ...line, textKo: null }));
  const timed = sortBy(translated.filter(isTimed), ['startMs']);
  const moved = inStepWith(timed, translations) ?? [];
  attachTranslations(timed, moved);
  if (!timed.some(({ textKo }) => textKo)) return null;
  return { korean: translated.map(({ textKo }) => textKo), apartMs: meanApartMs(timed, moved) };
}

/**
 * Lines with their Korean taken from a second file, which may have been timed for another copy of the film, or
 * for this one: `filmLines` are the same lines with their corrected times. Null when it is not this film's.
 */
export function withTranslations<Line extends LineDraft>(
  lines: Line[],
  translations: Translation[],
  filmLines: LineDraft[] = [],
): Line[] | null {
  const pairings = compact([pairUp(lines, translations), pairUp(filmLines, translations)]);
  const best = minBy(pairings, ({ apartMs }) => apartMs);
  return best ? lines.map((line, at) => ({ ...line, textKo: best.korean[at] })) : null;
}
