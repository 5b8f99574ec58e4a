import type { LineDraft, SubtitleFormat } from '../../types/library';
import type { TimeRange } from '../../types/scoring';

/** What is on screen for a while: one or more rows of plain text. */
export interface Cue extends TimeRange {
  rows: string[];
}

/** The cues of one SMI class, or all the cues of an SRT or VTT file. */
export interface Track {
  cues: Cue[];
  /** What the file says of the track's language, most trustworthy first. It may be wrong. */
  labels: string[];
}

/** What a parser makes of a file. */
export interface ParsedFile {
  tracks: Track[];
  /** Cues whose times could not be read. */
  skippedCues: number;
}

/** A line that came from a subtitle file, and so has times. */
export type TimedLine = LineDraft & TimeRange;

/** A subtitle file that has lines to practise. */
export interface Subtitles {
  format: Exclude<SubtitleFormat, 'manual'>;
  lines: TimedLine[];
  skippedCues: number;
}

/** Why a subtitle file is of no use. `longCueAtMs` is given when it is one cue that is too large. */
export interface Refusal {
  error: 'empty' | 'unparseable' | 'no-english' | 'no-korean' | 'too-large';
  longCueAtMs?: number;
}
