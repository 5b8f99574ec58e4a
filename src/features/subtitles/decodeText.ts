import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

const SAMPLE_BYTES = 512;
const HEAD_BYTES = 32;
const CONTEXT_BYTES = 12;

/**
 * chardet takes seconds over a whole film's subtitles on a phone, so it gets an excerpt: the head of
 * the file, then what surrounds the bytes beyond ASCII, which are all that encodings disagree on.
 */
function excerptOf(bytes: Uint8Array): Uint8Array {
  const kept: number[] = [];
  let keepUntil = HEAD_BYTES;
  for (let at = 0; at < bytes.length; at++) {
    const isAscii = bytes[at] < 0x80;
    if (!isAscii) keepUntil = at + CONTEXT_BYTES;
    if (at >= keepUntil) continue;
    kept.push(bytes[at]);
    if (isAscii && kept.length >= SAMPLE_BYTES) break;
  }
  return Uint8Array.from(kept);
}

/** A file's text, or null when it is in no encoding that can be decoded. */
export function decodeText(bytes: Uint8Array): string | null {
  const encoding = normalizeEncoding(detect(excerptOf(bytes)) ?? '');
  return encoding && legacyHookDecode(bytes, encoding);
}
