import type { Line, Movie } from '../../types/library';
import type { TimeRange } from '../../types/scoring';
import type { Cue, Section, Timing } from '../../types/timing';
import { shiftRange } from '../looping/ranges';

/** The part of a movie's timing that decides its lines' times. */
export type Corrections = Pick<Timing, 'correction' | 'mended' | 'nudged' | 'isUndone'>;

/** The timing of a movie that has not been listened to. */
export const UNHEARD: Timing = {
  anchors: [],
  correction: [],
  mended: {},
  nudged: {},
  isUndone: false,
  isDiagnosed: false,
  isAnnounced: false,
  isTrackChosen: false,
  misfit: null,
  searched: [],
  engineVersion: null,
};

/** An SMI cue that is never cleared lasts until the next one, which may be minutes away. */
const LONGEST_CUE_MS = 10_000;
const SLOWEST_WORD_MS = 1000;

/** A quick count, for where all of a film's lines are weighed. */
export const roughWordCount = ({ text }: Cue): number => text.split(' ').length;

/** The cue of a line that has times. */
export function cueOf({ startMs, endMs, textEn }: Line): Cue {
  const cue = { startMs: startMs ?? 0, endMs: endMs ?? 0, text: textEn };
  if (cue.endMs - cue.startMs <= LONGEST_CUE_MS) return cue;
  const longestMs = Math.max(LONGEST_CUE_MS, SLOWEST_WORD_MS * roughWordCount(cue));
  return { ...cue, endMs: Math.min(cue.endMs, cue.startMs + longestMs) };
}

/** How much later in the film a subtitle time belongs. */
export function shiftAt(sections: Section[], cueMs: number): number {
  const section = sections.findLast(({ fromMs }) => fromMs <= cueMs);
  return section ? Math.round(section.shiftMs + section.drift * cueMs) : 0;
}

/** Where a cue belongs in the film. Both ends follow one section, so a jump never stretches a line. */
export function correctRange(sections: Section[], { startMs, endMs }: TimeRange): TimeRange {
  const begun = sections.filter(({ fromMs }) => fromMs <= startMs);
  return { startMs: startMs + shiftAt(begun, startMs), endMs: endMs + shiftAt(begun, endMs) };
}

/** When a line that has times is said in the film, as far as is known. */
export function filmTimes(line: Line, offsetMs: number, corrections: Corrections): TimeRange {
  const { correction, mended, nudged, isUndone } = corrections;
  const automatic = isUndone ? cueOf(line) : (mended[line.id] ?? correctRange(correction, cueOf(line)));
  return shiftRange(nudged[line.id] ?? automatic, offsetMs);
}

/** The lines with the film's times in place of the parsed ones. A line that has not moved is the same object. */
export function withFilmTimes(lines: Line[], offsetMs: number, corrections: Corrections): Line[] {
  return lines.map((line) => {
    if (line.startMs === null) return line;
    const times = filmTimes(line, offsetMs, corrections);
    const [startMs, endMs] = [Math.max(0, times.startMs), Math.max(0, times.endMs)];
    return startMs === line.startMs && endMs === line.endMs ? line : { ...line, startMs, endMs };
  });
}

/** Whether listening may move lines. An offset of the learner's stops it, or one fault would be mended twice. */
export const isAutomatic = ({ subtitleOffsetMs }: Movie, { isUndone }: Timing): boolean =>
  subtitleOffsetMs === 0 && !isUndone;
