import { MAX_LINE_CHARACTERS, MAX_SUBTITLE_BYTES } from '../../constants/subtitles';
import { decodeText } from './decodeText';
import { koreanOf, linesOf } from './lines';
import { parseSmi } from './smi';
import { parseSrt } from './srt';
import type { Translation } from './translations';
import type { ParsedFile, Refusal, Subtitles } from './types';
import { parseVtt } from './vtt';

type Format = Subtitles['format'];

const PARSERS: Record<Format, (text: string) => ParsedFile | 'too-large'> = {
  srt: parseSrt,
  vtt: parseVtt,
  smi: parseSmi,
};

/** Whichever format's mark comes first decides, since dialogue may quote another's. */
const FORMAT_MARK = /(WEBVTT)|(<SAMI\b|<SYNC\s)|\d[ \t]{0,9}[-–—]{1,3} ?>/i;

function formatOf(text: string): Format | null {
  const mark = FORMAT_MARK.exec(text);
  if (!mark) return null;
  if (mark[1]) return 'vtt';
  return mark[2] ? 'smi' : 'srt';
}

function parseTracks(text: string): (ParsedFile & { format: Format }) | Refusal {
  const format = formatOf(text);
  if (!format) return { error: text.trim() ? 'unparseable' : 'empty' };

  const parsed = PARSERS[format](text);
  if (parsed === 'too-large') return { error: parsed };
  const { skippedCues } = parsed;
  const tracks = parsed.tracks.filter(({ cues }) => cues.length > 0);
  if (tracks.length === 0) {
    const isRecognised = format !== 'srt' || parsed.tracks.length > 0;
    return { error: isRecognised && skippedCues === 0 ? 'empty' : 'unparseable' };
  }

  const long = tracks
    .flatMap(({ cues }) => cues)
    .find(({ rows }) => rows.join(' ').length > MAX_LINE_CHARACTERS);
  return long ? { error: 'too-large', longCueAtMs: long.startMs } : { format, tracks, skippedCues };
}

/** Parses SRT, VTT or SMI, told apart by content, into English lines with any Korean beside them. */
export function parseSubtitles(text: string): Subtitles | Refusal {
  const parsed = parseTracks(text);
  if ('error' in parsed) return parsed;
  const { format, tracks, skippedCues } = parsed;
  const lines = linesOf(tracks);
  return lines.length > 0 ? { format, lines, skippedCues } : { error: 'no-english' };
}

/** Reads a subtitle file in any supported format and encoding. It never throws. */
export function readSubtitles(bytes: Uint8Array): Subtitles | Refusal {
  return bytes.length > MAX_SUBTITLE_BYTES ? { error: 'too-large' } : parseSubtitles(decodeText(bytes));
}

/** Reads only the Korean of a subtitle file, to go beside another file's English. It never throws. */
export function readKorean(bytes: Uint8Array): { translations: Translation[] } | Refusal {
  if (bytes.length > MAX_SUBTITLE_BYTES) return { error: 'too-large' };
  const parsed = parseTracks(decodeText(bytes));
  if ('error' in parsed) return parsed;
  const translations = koreanOf(parsed.tracks);
  return translations.length > 0 ? { translations } : { error: 'no-korean' };
}
