import { clamp, maxBy, range, sumBy } from 'es-toolkit';

import type { TimeRange } from '../../types/scoring';
import type { Cue, Dictation } from '../../types/timing';
import { lengthOf, middleOf, overlapMs, padRange } from '../looping/ranges';
import type { FittedSection } from './correction';
import { correctRange, roughWordCount } from './filmTimes';
import type { Match } from './matching';

/** A window of the film, and what was heard in it. */
export interface HeardWindow extends TimeRange, Dictation {
  matches: Match[];
}

/** Long enough for two or three lines, and short enough that the engine is soon free again. */
const WINDOW_MS = 8000;
const LEAD_IN_MS = 2500;
const LEAST_UNHEARD_MS = 2000;
/** How many windows, and how many lines, on each side of a line are weighed. */
const REACH = 40;
/** The distances at which a window's worth halves: from a line expected near it, and from the line sought. */
const HALVING_MS = { expected: WINDOW_MS, sought: 20_000 };
/** Speech comes in scenes, so a window is likely to be like the one beside it. */
const WORTH_BESIDE = { speech: 3, noSpeech: 0.3 };
/** The recogniser makes up a word or two for music. */
const LEAST_WORDS_OF_SPEECH = 4;

/** Whether somebody was plainly talking. */
export const hasSpeech = ({ words }: Dictation): boolean =>
  new Set(words.map(({ text }) => text)).size >= LEAST_WORDS_OF_SPEECH;

/** The window that is likeliest to show where a line is, or null when all of the film near it has been heard. */
export function nextWindow(
  { cues, sections, durationMs }: { cues: Cue[]; sections: FittedSection[]; durationMs: number },
  index: number,
  heard: HeardWindow[],
): TimeRange | null {
  const sought = correctRange(sections, cues[index]);
  const originMs = clamp(sought.startMs - LEAD_IN_MS, 0, Math.max(0, durationMs - WINDOW_MS));
  const windowAt = (step: number): TimeRange => {
    const startMs = originMs + step * WINDOW_MS;
    return padRange({ startMs, endMs: startMs + WINDOW_MS }, 0, durationMs);
  };
  const isUnheard = (window: TimeRange): boolean =>
    lengthOf(window) - sumBy(heard, (other) => overlapMs(window, other)) >=
    Math.max(Math.min(LEAST_UNHEARD_MS, durationMs), lengthOf(window) / 2);
  if (isUnheard(windowAt(0))) return windowAt(0);

  // Lines beyond the nearest anchors say nothing more about this one.
  const anchored = sections.flatMap(({ anchors }) => anchors.map((anchor) => anchor.index));
  const from = Math.max(index - REACH, (anchored.findLast((other) => other < index) ?? -1) + 1);
  const to = Math.min(index + REACH, anchored.find((other) => other > index) ?? cues.length);
  const clues = cues.slice(from, to).map((cue) => {
    const atMs = middleOf(correctRange(sections, cue));
    return { atMs, worth: roughWordCount(cue) / (1 + Math.abs(atMs - middleOf(sought)) / HALVING_MS.sought) };
  });

  const worthOf = (window: TimeRange): number => {
    const beside = heard.filter((other) => overlapMs(padRange(window, LEAST_UNHEARD_MS, null), other) > 0);
    const likeness = beside.length === 0 ? 1 : WORTH_BESIDE[beside.some(hasSpeech) ? 'speech' : 'noSpeech'];
    const nearness = (atMs: number): number =>
      1 / (1 + ((atMs - middleOf(window)) / HALVING_MS.expected) ** 2);
    return likeness * sumBy(clues, ({ atMs, worth }) => worth * nearness(atMs));
  };
  return maxBy(range(-REACH, REACH).map(windowAt).filter(isUnheard), worthOf) ?? null;
}
