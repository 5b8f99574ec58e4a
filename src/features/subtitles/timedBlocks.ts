import { MAX_CUES } from '../../constants/subtitles';
import type { Cue, ParsedFile } from './types';

const TIME = '(?:(\\d{1,3}):)?(\\d{1,3}):(\\d{1,2})(?:[,.:](\\d{1,9}))?';
const ARROW = '[-–—]{1,3} ?>';
const TIMING_ROW = new RegExp(`^\\s*${TIME}\\s*${ARROW}\\s*${TIME}(?![\\d:,.]*\\w)`);
/** A damaged timing row, or one that the file's end cut short. */
const BROKEN_TIMING_ROW = /^\s*(?:-?\d+:\S{0,16}\s*-->|\S{1,16}\s*-->\s*\d+:|\d+:\d+:\d+[,.]\d)/;

function millisecondsOf(timing: RegExpExecArray, first: number): number {
  const seconds =
    Number(timing[first] ?? 0) * 3600 + Number(timing[first + 1]) * 60 + Number(timing[first + 2]);
  const fraction = timing[first + 3] ?? '';
  return seconds * 1000 + Math.round((Number(fraction) * 1000) / 10 ** fraction.length);
}

/**
 * The layout that SRT and WebVTT share: a timing row, then every row up to the next one. `rowsOf` picks
 * the cue's text out of those rows, which may also hold the next cue's number.
 */
export function parseTimedBlocks(
  text: string,
  rowsOf: (block: string[], isLast: boolean) => string[],
): ParsedFile | 'too-large' {
  const cues: Cue[] = [];
  let cueCount = 0;
  let skippedCues = 0;
  let timing: RegExpExecArray | null = null;
  let block: string[] = [];

  function endBlock(isLast: boolean): void {
    const rows = timing ? rowsOf(block, isLast) : [];
    if (timing && rows.length > 0) {
      cues.push({ startMs: millisecondsOf(timing, 1), endMs: millisecondsOf(timing, 5), rows });
    }
    block = [];
  }

  for (const row of text.split(/\r\r?\n|[\r\n]/)) {
    const mayBeTiming = row.includes(':');
    const next = mayBeTiming ? TIMING_ROW.exec(row) : null;
    if (next || (mayBeTiming && BROKEN_TIMING_ROW.test(row))) {
      if (++cueCount > MAX_CUES) return 'too-large';
      endBlock(false);
      timing = next;
      if (!next) skippedCues += 1;
    } else {
      block.push(row.trim());
    }
  }
  endBlock(true);
  return { tracks: cueCount > 0 ? [{ cues, labels: [] }] : [], skippedCues };
}
