import { VTT_MARKUP } from './markup';
import { withoutNextNumber } from './srt';
import { parseTimedBlocks } from './timedBlocks';
import type { Cue, ParsedFile } from './types';

const OTHER_BLOCK = /^(?:NOTE|STYLE|REGION)(?:\s|$)/;
const WORD_TIME = /<\d+:\d+[:.][\d.]+>/;
const BRIDGING_CUE_MS = 10;

/** A cue's text is its first paragraph, unless that stands apart and is a note or the next cue's id. */
function payloadOf(block: string[], isLast: boolean): string[] {
  const start = block.findIndex(Boolean);
  if (start < 0) return [];
  const end = block.indexOf('', start);
  if (start > 0 && (OTHER_BLOCK.test(block[start]) || (end < 0 && !isLast))) return [];
  return end < 0 ? withoutNextNumber(block.slice(start), isLast) : block.slice(start, end);
}

/** Automatic captions scroll: each cue repeats the row above, and a very short cue bridges the two. */
function withoutRolledRows(cues: Cue[]): Cue[] {
  return cues.flatMap((cue, index) => {
    if (cue.rows[0] !== cues[index - 1]?.rows.at(-1)) return cue;
    if (cue.rows.length > 1) return { ...cue, rows: cue.rows.slice(1) };
    return cue.endMs - cue.startMs > BRIDGING_CUE_MS ? cue : [];
  });
}

/** Parses WebVTT. */
export function parseVtt(text: string): ParsedFile | 'too-large' {
  const parsed = parseTimedBlocks(text, VTT_MARKUP, payloadOf);
  if (parsed === 'too-large' || !WORD_TIME.test(text)) return parsed;
  return {
    ...parsed,
    tracks: parsed.tracks.map((track) => ({ ...track, cues: withoutRolledRows(track.cues) })),
  };
}
