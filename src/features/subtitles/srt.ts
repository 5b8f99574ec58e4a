import { plainRows, SRT_MARKUP } from './markup';
import { parseTimedBlocks } from './timedBlocks';
import type { ParsedFile } from './types';

/** Dialogue may be all digits too, so a cue's number is known by its place, not by its value. */
export function withoutNextNumber(block: string[], isLast: boolean): string[] {
  const last = block.findLastIndex(Boolean);
  if (last < 0 || !/^\d+$/.test(block[last])) return block;
  const touchesTiming = !isLast && last === block.length - 1;
  const standsApart = block[last - 1] === '' && (!isLast || block.findIndex(Boolean) < last);
  return touchesTiming || standsApart ? block.slice(0, last) : block;
}

/** Parses SubRip. Numbers and blank rows may be missing or misplaced; only timing rows divide cues. */
export function parseSrt(text: string): ParsedFile | 'too-large' {
  return parseTimedBlocks(text, (block, isLast) =>
    plainRows(withoutNextNumber(block, isLast).filter(Boolean).join('\n'), SRT_MARKUP),
  );
}
