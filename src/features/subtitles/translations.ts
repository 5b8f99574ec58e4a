import type { TimeRange } from '../../types/scoring';
import { overlapMs } from '../looping/ranges';
import type { TimedLine } from './types';

/** A Korean cue, with its own times. */
export interface Translation extends TimeRange {
  text: string;
}

/** How many cues on each side are compared, which keeps pairing quick however many overlap. */
const NEIGHBOURS = 8;

/** Gives a function that finds, for ranges asked in order of start, the candidate that overlaps most. */
function overlapFinder<Candidate extends TimeRange>(
  candidates: Candidate[],
): (range: TimeRange) => Candidate | null {
  let next = 0;
  return (range) => {
    while (next < candidates.length && candidates[next].startMs < range.startMs) next += 1;
    let best: Candidate | null = null;
    for (const candidate of candidates.slice(Math.max(0, next - NEIGHBOURS), next + NEIGHBOURS)) {
      if (overlapMs(range, candidate) > (best ? overlapMs(range, best) : 0)) best = candidate;
    }
    return best;
  };
}

/** Adds to a line's Korean, unless it only repeats it. */
export function addKorean(line: TimedLine, text: string): void {
  if (line.textKo !== text) line.textKo = line.textKo ? `${line.textKo} ${text}` : text;
}

/**
 * Gives each translation to the line that it overlaps most. A line left without one borrows a translation
 * that covers at least half of it. Both lists are in order of start.
 */
export function attachTranslations(lines: TimedLine[], translations: Translation[]): void {
  if (translations.length === 0) return;

  const lineFor = overlapFinder(lines);
  for (const translation of translations) {
    const line = lineFor(translation);
    if (line) addKorean(line, translation.text);
  }

  const translationFor = overlapFinder(translations);
  for (const line of lines) {
    const cover = line.textKo ? null : translationFor(line);
    if (cover && 2 * overlapMs(line, cover) >= line.endMs - line.startMs) line.textKo = cover.text;
  }
}
