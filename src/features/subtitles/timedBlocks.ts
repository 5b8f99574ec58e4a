import { MAX_CUES } from '../../constants/subtitles';
import type { TimeRange } from '../../types/scoring';
import { plainRows, type Markup } from './markup';
import { timingAt } from './timing';
import type { Cue, ParsedFile } from './types';

/** A timing row that is damaged, or that the file's end cut short. */
const BROKEN_TIMING = /^(?:\S{0,16}\d:\S{0,16} ?-->|\S{1,16} ?--> ?\d+:\d|\d+:\d+:\d+[,.]\d[ \d:,.-]*$)/;
/** A carriage return that ends a row by itself, as on old Macs. */
const LONE_RETURN = /\r(?!\r?\n)/g;
const SPACE = 0x20;
const BYTE_ORDER_MARK = 0xfeff;

const isBlank = (code: number): boolean => code <= SPACE || code === 0xa0 || code === BYTE_ORDER_MARK;

/** Picks a cue's text out of the trimmed rows between its timing and the next. */
export type TextPicker = (block: string[], isLast: boolean) => string[];

/** Parses the layout that SRT and WebVTT share: a timing row, then a block that runs to the next one. */
export function parseTimedBlocks(
  source: string,
  markup: Markup,
  pickText: TextPicker,
): ParsedFile | 'too-large' {
  const text = source.replace(LONE_RETURN, '\n');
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

  for (let start = 0, rowEnd = 0; start < text.length; start = rowEnd + 1) {
    rowEnd = text.indexOf('\n', start);
    if (rowEnd < 0) rowEnd = text.length;
    let end = rowEnd;
    while (start < end && isBlank(text.charCodeAt(end - 1))) end -= 1;
    while (start < end && isBlank(text.charCodeAt(start))) start += 1;

    const next = start < end ? timingAt(text, start) : null;
    const row = next ? '' : text.slice(start, end);
    const isBroken = row.length > 8 && row.includes(':') && BROKEN_TIMING.test(row);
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
