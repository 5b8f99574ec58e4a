import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** chardet's names for the encodings that English and Korean subtitles come in. EUC-KR decodes as CP949. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR', 'windows-1252', 'ISO-8859-1', 'ASCII'];

const EXCERPT_BYTES = 256;
const HEAD_BYTES = 32;
const CONTEXT_BYTES = 12;
/** chardet is sure of UTF-8 only after four characters, and a film may have just one "café". */
const MAX_REPEATS = 4;

/**
 * chardet takes seconds over a whole film's subtitles on a phone, so it is shown an excerpt: the head of
 * the file, then the passages with bytes beyond ASCII, which are all that encodings disagree on.
 */
function excerptOf(bytes: Uint8Array): Uint8Array {
  const kept: number[] = [];
  let keepUntil = HEAD_BYTES;
  for (let at = 0; at < bytes.length && kept.length < 2 * EXCERPT_BYTES; at++) {
    if (at + CONTEXT_BYTES < bytes.length && bytes[at + CONTEXT_BYTES] > 0x7f) {
      keepUntil = at + 2 * CONTEXT_BYTES;
    }
    if (at >= keepUntil) continue;
    kept.push(bytes[at]);
    // Stopping at an ASCII byte leaves no character cut in half.
    if (kept.length >= EXCERPT_BYTES && bytes[at] <= 0x7f) break;
  }
  const repeats = Math.min(MAX_REPEATS, Math.ceil(EXCERPT_BYTES / kept.length));
  return new Uint8Array(repeats * kept.length).map((_, at) => kept[at % kept.length]);
}

/** A file's text, in whichever of the supported encodings chardet ranks highest. */
export function decodeText(bytes: Uint8Array): string {
  const best = analyse(excerptOf(bytes)).find(({ name }) => ENCODINGS.includes(name));
  return legacyHookDecode(bytes, best?.name);
}
