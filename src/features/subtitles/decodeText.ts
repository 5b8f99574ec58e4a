import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** chardet's names for the encodings that English and Korean subtitles come in. EUC-KR decodes as CP949. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR', 'windows-1252', 'ISO-8859-1', 'ASCII'];

const HEAD_BYTES = 32;
const SECTIONS = 8;
const BYTES_A_SECTION = 48;
const CONTEXT_BYTES = 12;
const LONGEST_WORD_BYTES = 64;
/** chardet is sure of UTF-8 only after four characters, and a film may have just one "café". */
const MAX_REPEATS = 4;
/** Spaces, line ends and the punctuation below "0" are never part of a longer character. */
const FIRST_TRAIL_BYTE = 0x30;

/** The next place where bytes can be cut without splitting a character. */
function wordEnd(bytes: Uint8Array, from: number): number {
  const limit = Math.min(bytes.length, from + LONGEST_WORD_BYTES);
  let at = from;
  while (at < limit && bytes[at] >= FIRST_TRAIL_BYTE) at += 1;
  return at;
}

/**
 * chardet takes seconds over a whole film's subtitles on a phone, so it is shown an excerpt: the file's head
 * and, from each section, the first passages beyond ASCII, which are all that encodings disagree on.
 */
function excerptOf(bytes: Uint8Array): Uint8Array {
  let at = wordEnd(bytes, HEAD_BYTES);
  const kept = Array.from(bytes.subarray(0, at));
  for (let section = 1; section <= SECTIONS; section++) {
    const end = Math.floor((bytes.length * section) / SECTIONS);
    while (at < end && kept.length < section * BYTES_A_SECTION) {
      const from = at;
      while (at < end && bytes[at] <= 0x7f) at += 1;
      if (at === end) break;
      const start = Math.max(from, at - CONTEXT_BYTES);
      at = wordEnd(bytes, at + CONTEXT_BYTES);
      kept.push(...bytes.subarray(start, at));
    }
    if (at < end) at = wordEnd(bytes, end);
  }
  const repeats = Math.min(MAX_REPEATS, Math.ceil((SECTIONS * BYTES_A_SECTION) / kept.length));
  return new Uint8Array(repeats * kept.length).map((_, index) => kept[index % kept.length]);
}

/** A file's text, in whichever of the supported encodings chardet ranks highest. */
export function decodeText(bytes: Uint8Array): string {
  const best = analyse(excerptOf(bytes)).find(({ name }) => ENCODINGS.includes(name));
  return legacyHookDecode(bytes, best?.name);
}
