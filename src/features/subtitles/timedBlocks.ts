import { MAX_CUES } from '../../constants/subtitles';
import type { TimeRange } from '../../types/scoring';
import { plainRows, type Markup } from './markup';
import { timingOf } from './timing';
import type { Cue, ParsedFile } from './types';

/** A timing row that is damaged, or that the file's end cut short. */
const BROKEN_TIMING = /^(?:\S{0,16}\d:\S{0,16} ?-->|\S{1,16} ?--> ?\d+:\d|\d+:\d+:\d+[,.]\d[ \d:,.-]*$)/;
/** Includes old Macs' lone carriage return, a twice converted CRLF, and DOS's end-of-file mark. */
const ROW_END = /\r{0,2}\n|[\r\x1a]/;

/** Picks a cue's text out of the trimmed rows between its timing and the next. */
export type TextPicker = (block: string[], isLast: boolean) => string[];

/** Parses the layout that SRT and WebVTT share: a timing row, then a block that runs to the next one. */
export function parseTimedBlocks(
  text: string,
  markup: Markup,
  pickText: TextPicker,
): ParsedFile | 'too-large' {
  const cues: Cue[] = [];
  let cueCount = 0;
  let skippedCues = 0;
  let timing: TimeRange | null = null;
  let block: string[] = [];

  function endBlock(isLast: boolean): void {
    if (timing) {
      const rows = plainRows(pickText(block, isLast), markup);
      if (rows.length > 0) cues.push({ startMs: timing.startMs, endMs: timing.endMs, rows });
    }
    block = [];
  }

  for (const row of text.split(ROW_END).map((raw) => raw.trim())) {
    const next = timingOf(row);
    const isBroken = !next && BROKEN_TIMING.test(row);
    if (!next && !isBroken) {
      block.push(row);
      continue;
    }
    if (++cueCount > MAX_CUES) return 'too-large';
    if (isBroken) skippedCues += 1;
    endBlock(false);
    timing = next;
  }
  endBlock(true);
  return { tracks: cueCount > 0 ? [{ cues, labels: [] }] : [], skippedCues };
}
