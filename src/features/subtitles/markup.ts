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
const BREAK_TAG = '</?br\\s*/?>';

/** SRT has no standard, and borrows from HTML, ASS and WebVTT. */
export const SRT_MARKUP: Markup = {
  tags: anyOf(RUBY_NOTE, KNOWN_TAG, VTT_TAG, ASS_OVERRIDE),
  rowBreak: new RegExp(`\\n|\\\\N|${BREAK_TAG}|<BR\\s*/?>`),
  references: { scope: 'strict' },
};

/** WebVTT drops every tag, known or not. */
export const VTT_MARKUP: Markup = {
  ...SRT_MARKUP,
  tags: anyOf(RUBY_NOTE, '<[^\\s<>][^<>]*>', ASS_OVERRIDE),
};

/** SMI is loose HTML: only <br> breaks a row, and "&nbsp" needs no semicolon. */
export const SMI_MARKUP: Markup = {
  tags: anyOf(RUBY_NOTE, KNOWN_TAG, ASS_OVERRIDE),
  rowBreak: anyOf(BREAK_TAG),
  references: { scope: 'body' },
};

const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ODD_SPACING = /[^ -~가-힣]|  /;
const HAS_MARKUP = /[<{&\\\n]/;

function tidy(row: string): string {
  return (ODD_SPACING.test(row) ? row.replace(INVISIBLE, '').replace(/\s+/g, ' ') : row).trim();
}

/** A cue's text as rows of plain text, without the blank ones. */
export function plainRows(text: string, { tags, rowBreak, references }: Markup): string[] {
  if (!HAS_MARKUP.test(text)) {
    const row = tidy(text);
    return row ? [row] : [];
  }
  // Tags go first, so that "&lt;i&gt;" stays text.
  return text
    .replace(tags, '')
    .split(rowBreak)
    .map((row) => tidy(row.includes('&') ? decode(row, references) : row))
    .filter(Boolean);
}
