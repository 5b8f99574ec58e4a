import { MAX_CUES } from '../../constants/subtitles';
import { plainRows, SMI_MARKUP } from './markup';
import type { Cue, ParsedFile } from './types';

/** How long the last cue lasts when no SYNC follows it. */
const LAST_CUE_MS = 4000;

/** The tags that end a paragraph. Closing tags are rare, and even ">" may be missing. */
const BOUNDARY = /<(?:(sync)|(p)|\/body|\/?sami|head)(?![^\s>])([^<>]*)>?/gi;
const START = /start\s*=\s*["']?\s*(\d{1,9})(?!\d)/i;
const CLASS = /class\s*=\s*["']?\s*([^\s"']+)/i;
const SPEAKER_NAME = /\bid\s*=\s*["']?source/i;
const CLASS_STYLE = /\.([\w-]{1,40})\s*\{([^{}]*)\}/g;

/** What one class shows from a time on. No rows clears the screen. */
interface Sync {
  startMs: number;
  rows: string[];
}

/** Calls `visit` for each paragraph, and once for a SYNC that has none. Returns how many SYNCs had no time. */
function eachParagraph(
  body: string,
  visit: (startMs: number, attributes: string, text: string) => boolean,
): number {
  let untimed = 0;
  let startMs: number | null = null;
  const boundary = new RegExp(BOUNDARY);
  for (let tag = boundary.exec(body); tag;) {
    const textStart = boundary.lastIndex;
    const next = boundary.exec(body);
    const text = body.slice(textStart, next?.index).trim();
    const isParagraph = tag[2] !== undefined;
    if (!isParagraph) {
      const time = tag[1] ? START.exec(tag[3]) : null;
      startMs = time && Number(time[1]);
      if (tag[1] && !time) untimed += 1;
    }
    const onlyHoldsParagraphs = !isParagraph && !text && next?.[2] !== undefined;
    if (startMs !== null && !onlyHoldsParagraphs && !visit(startMs, tag[3], text)) break;
    tag = next;
  }
  return untimed;
}

/** The style sheet's comment is often left open, so only comments after it are removed. */
function bodyOf(text: string): string {
  const head = /<\/style|<body|(<sync\s)/i.exec(text);
  const body = head && !head[1] ? text.slice(head.index) : text;
  const closed = body.lastIndexOf('-->') + '-->'.length;
  return body.slice(0, closed).replace(/<!--[^]*?-->/g, '') + body.slice(closed);
}

/** Each class's `lang` and `Name`, from the style sheet. */
function declaredLanguages(text: string): Map<string, string[]> {
  const head = text.slice(0, Math.max(0, text.search(/<sync\s/i)));
  const languages = new Map<string, string[]>();
  for (const [, name, style] of head.matchAll(CLASS_STYLE)) {
    const labels = [/\blang\s*:([^;]*)/i, /\bname\s*:([^;]*)/i].flatMap((key) => key.exec(style)?.[1] ?? []);
    languages.set(name.toUpperCase(), labels);
  }
  return languages;
}

/** A cue lasts until its class's next later SYNC. Paragraphs that share a time are one cue. */
function cuesOf(syncs: Sync[]): Cue[] {
  const cues: Cue[] = [];
  let showing = null as Cue | null;
  for (const { startMs, rows } of syncs.sort((a, b) => a.startMs - b.startMs)) {
    if (showing?.startMs === startMs) {
      if (rows.at(-1) !== showing.rows.at(-1)) for (const row of rows) showing.rows.push(row);
      continue;
    }
    if (showing) showing.endMs = startMs;
    showing = rows.length > 0 ? { startMs, endMs: startMs + LAST_CUE_MS, rows } : null;
    if (showing) cues.push(showing);
  }
  return cues;
}

/** Parses SAMI into one track for each class. */
export function parseSmi(text: string): ParsedFile | 'too-large' {
  const classes = new Map<string, { syncs: Sync[]; cueCount: number }>();
  const onScreen = new Set<Sync[]>();
  let className = '';
  let isTooLarge = false;

  function clearScreen(startMs: number): void {
    for (const syncs of onScreen) {
      if (syncs[syncs.length - 1].startMs < startMs) syncs.push({ startMs, rows: [] });
    }
    onScreen.clear();
  }

  const skippedCues = eachParagraph(bodyOf(text), (startMs, attributes, markup) => {
    if (SPEAKER_NAME.test(attributes)) return true;
    const rows = markup === '&nbsp;' ? [] : plainRows(markup, SMI_MARKUP);
    const named = CLASS.exec(attributes)?.[1].toUpperCase();
    if (!named && rows.length === 0) {
      clearScreen(startMs);
      return true;
    }
    // Text that names no class continues the one before it.
    className = named ?? className;
    const track = classes.get(className) ?? { syncs: [], cueCount: 0 };
    classes.set(className, track);
    track.syncs.push({ startMs, rows });
    if (rows.length > 0) {
      onScreen.add(track.syncs);
      isTooLarge = ++track.cueCount > MAX_CUES;
    }
    return !isTooLarge;
  });
  if (isTooLarge) return 'too-large';

  const languages = declaredLanguages(text);
  const tracks = [...classes].map(([name, { syncs }]) => ({
    cues: cuesOf(syncs),
    labels: [...(languages.get(name) ?? []), name],
  }));
  return { tracks, skippedCues };
}
