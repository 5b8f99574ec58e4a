import { decode, type DecodeOptions } from 'html-entities';

/** What counts as markup in one format. */
export interface Markup {
  tags: RegExp;
  rowBreak: RegExp;
  references: DecodeOptions;
}

const TAG_NAMES =
  'a|b|big|blink|c|center|div|em|font|h[1-6]|hr|i|img|lang|marquee|p|rb|ruby|s|small|span|strike|strong|' +
  'sub|sup|sync|table|td|tr|u|v';
// Other text in angle brackets is dialogue, such as "<Title>" or "<a long pause>".
const KNOWN_TAG = `</?(?:${TAG_NAMES})(?:\\s[^<>=]*=[^<>]*|\\s*/?)>|</?font[^<>]*>`;
const VTT_TAG = '<(?:v|lang) [^<>]*>|<[cv]\\.[^<>]*>|</c\\.[^<>]*>|<\\d+:[\\d:.]+>';
const RUBY_NOTE = '<r[tp]\\b[^<>]*>[^<]*(?:<font[^<>]*>[^<]*)?|</r[tp]>';
const ASS_OVERRIDE = '\\{\\\\[^{}]*\\}|\\{/?[biu]\\}';

const anyOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'gi');
const BREAK_TAG = '</?[Bb][Rr]\\s*/?>';

/** SRT has no standard, and borrows from HTML, ASS and WebVTT. */
export const SRT_MARKUP: Markup = {
  tags: anyOf(RUBY_NOTE, KNOWN_TAG, VTT_TAG, ASS_OVERRIDE),
  rowBreak: new RegExp(`\\\\N|${BREAK_TAG}`),
  references: { scope: 'strict' },
};

/** WebVTT drops every tag, known or not. */
export const VTT_MARKUP: Markup = {
  ...SRT_MARKUP,
  tags: anyOf(RUBY_NOTE, `(?!${BREAK_TAG})<[^\\s<>][^<>]*>`, ASS_OVERRIDE),
};

/** SMI is loose HTML: only <br> breaks a row, and "&nbsp" needs no semicolon. */
export const SMI_MARKUP: Markup = {
  tags: anyOf(RUBY_NOTE, KNOWN_TAG, ASS_OVERRIDE),
  rowBreak: new RegExp(BREAK_TAG),
  references: { scope: 'body' },
};

const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Anything but letters, Hangul, the punctuation that is never markup, and single spaces. */
const NEEDS_CLEANING = /[^ -%'-;=-[\]-zÀ-ÿ‘-…가-힣]| {2}/;

const isPlain = (row: string): boolean => row !== '' && !NEEDS_CLEANING.test(row);

function clean(row: string, references: DecodeOptions): string {
  if (!NEEDS_CLEANING.test(row)) return row.trim();
  return decode(row, references).replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
}

/** A file's trimmed rows as rows of plain text, without the blank ones. */
export function plainRows(rawRows: string[], { tags, rowBreak, references }: Markup): string[] {
  if (rawRows.every(isPlain)) return rawRows;

  const rows: string[] = [];
  for (const raw of rawRows) {
    // Tags go before references are decoded, so that "&lt;i&gt;" stays text.
    const untagged = raw.replace(tags, '');
    for (const part of rowBreak.test(untagged) ? untagged.split(rowBreak) : [untagged]) {
      const row = clean(part, references);
      if (row) rows.push(row);
    }
  }
  return rows;
}
