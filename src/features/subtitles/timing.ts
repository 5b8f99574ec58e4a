import type { TimeRange } from '../../types/scoring';

const TAB = 0x09;
const SPACE = 0x20;
const COMMA = 0x2c;
const HYPHEN = 0x2d;
const DOT = 0x2e;
const ZERO = 0x30;
const NINE = 0x39;
const COLON = 0x3a;
const ARROWHEAD = 0x3e;
const NO_BREAK_SPACE = 0xa0;
const EN_DASH = 0x2013;
const EM_DASH = 0x2014;
const MAX_FIELD = 999;

/** A place in a text. Timing rows are half of a file, and reading them by pattern would double its cost. */
interface Cursor {
  text: string;
  at: number;
}

const isDigit = (code: number): boolean => code >= ZERO && code <= NINE;
const isGap = (code: number): boolean => code === SPACE || code === TAB || code === NO_BREAK_SPACE;
const isDash = (code: number): boolean => code === HYPHEN || code === EN_DASH || code === EM_DASH;

/** Reads "[hours:]minutes:seconds[,fraction]", where a dot or colon may stand for the comma. NaN if it is not there. */
function readTime(cursor: Cursor): number {
  const { text } = cursor;
  let at = cursor.at;
  let code = text.charCodeAt(at);

  let seconds = 0;
  let fields = 0;
  for (;;) {
    if (!isDigit(code)) return NaN;
    let value = 0;
    for (; isDigit(code); code = text.charCodeAt(++at)) value = value * 10 + code - ZERO;
    if (value > MAX_FIELD) return NaN;
    seconds = seconds * 60 + value;
    if (++fields === 3 || code !== COLON) break;
    code = text.charCodeAt(++at);
  }

  let fraction = 0;
  if (code === COMMA || code === DOT || code === COLON) {
    code = text.charCodeAt(++at);
    for (let place = 100; isDigit(code); code = text.charCodeAt(++at), place /= 10)
      fraction += place * (code - ZERO);
  }
  cursor.at = at;
  return fields < 2 ? NaN : seconds * 1000 + Math.round(fraction);
}

function readArrow(cursor: Cursor): boolean {
  const { text } = cursor;
  let at = cursor.at;
  let code = text.charCodeAt(at);
  while (isGap(code) || isDash(code)) code = text.charCodeAt(++at);
  if (code !== ARROWHEAD) return false;
  do code = text.charCodeAt(++at);
  while (isGap(code));
  cursor.at = at;
  return true;
}

/** The times of a row that starts "time --> time" at a place in a text, or null for any other row. */
export function timingAt(text: string, at: number): TimeRange | null {
  const cursor = { text, at };
  const startMs = readTime(cursor);
  if (Number.isNaN(startMs) || !readArrow(cursor)) return null;
  const endMs = readTime(cursor);
  // Settings may follow, but only after a space: anything else means that the time is damaged.
  return Number.isNaN(endMs) || text.charCodeAt(cursor.at) > SPACE ? null : { startMs, endMs };
}
