import { SRT_MARKUP } from './markup';
import { parseTimedBlocks } from './timedBlocks';
import type { ParsedFile } from './types';

const NUMBER = /^\d+$/;

/** Where a block's first rows end, once the blank ones at their end are left off. */
function endOfText(block: string[], rowCount: number): number {
  let end = rowCount;
  while (end > 0 && block[end - 1] === '') end -= 1;
  return end;
}

/** Dialogue may be all digits too, so a cue's number is known by its place, not by its value. */
export function withoutNextNumber(block: string[], isLast: boolean): string[] {
  const end = endOfText(block, block.length);
  if (end === 0 || !NUMBER.test(block[end - 1])) return block.slice(0, end);
  const endBefore = endOfText(block, end - 1);
  const touchesTiming = !isLast && end === block.length;
  const standsApart = endBefore < end - 1 && (!isLast || endBefore > 0);
  return block.slice(0, touchesTiming || standsApart ? endBefore : end);
}

/** Parses SubRip. Numbers and blank rows may be missing or misplaced; only timing rows divide cues. */
export function parseSrt(text: string): ParsedFile | 'too-large' {
  return parseTimedBlocks(text, SRT_MARKUP, withoutNextNumber);
}
