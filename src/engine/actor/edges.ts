import { median, sumBy } from 'es-toolkit';

import type { Pronounce } from '../../features/scoring';
import type { Wording } from '../../features/wording';
import type { TimeRange, WordResult } from '../../types/scoring';

/** How many times its share of the line a word may last. Speakers draw out a last word. */
const LONGEST_FIRST_WORD = 1.8;
const LONGEST_LAST_WORD = 2.5;
/** Words with no punctuation between them are not this far apart. */
const LONGEST_PAUSE_MS = 250;
/** Fewer words than this do not show the speaker's pace. */
const LEAST_WORDS = 3;

/**
 * Gives the words' windows, with the first and last drawn back towards the rest. An aligner knows only
 * speech and silence, so it stretches those two over any music around the line, or strands them in it.
 */
export function pullInEdges(words: WordResult[], line: Wording, pronounce: Pronounce): (TimeRange | null)[] {
  const windows = words.map(({ window }) => window);
  const phones = words.map(({ heard }) =>
    sumBy(heard?.split(' ') ?? [], (spoken) => (pronounce(spoken)[0] ?? '').split(' ').length),
  );
  const paces = windows.flatMap((window, at) => (window ? (window.endMs - window.startMs) / phones[at] : []));
  if (paces.length < LEAST_WORDS) return windows;
  const usualMs = (at: number): number => Math.round(phones[at] * median(paces));
  const isStranded = (left: number, pauseMs: number): boolean =>
    pauseMs > LONGEST_PAUSE_MS && line.text.slice(line.words[left].end, line.words[left + 1].start) === ' ';

  const [first, second] = windows;
  if (first && second && isStranded(0, second.startMs - first.endMs)) {
    windows[0] = { startMs: second.startMs - usualMs(0), endMs: second.startMs };
  } else if (first) {
    const earliest = Math.round(first.endMs - LONGEST_FIRST_WORD * usualMs(0));
    windows[0] = { ...first, startMs: Math.max(first.startMs, earliest) };
  }

  const end = windows.length - 1;
  const last = windows[end];
  if (last) {
    const latest = Math.round(last.startMs + LONGEST_LAST_WORD * usualMs(end));
    windows[end] = { ...last, endMs: Math.min(last.endMs, latest) };
  }
  return windows;
}
