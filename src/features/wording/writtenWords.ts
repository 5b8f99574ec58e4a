// The app imports this file directly, so it must stay free of tables and libraries.
import type { WrittenWord } from './types';
import { findUnspoken } from './unspoken';

/** A run of a line's text that is either all spoken or all silent. */
export interface TextPiece {
  text: string;
  spoken: boolean;
}

const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏ\\u0300-\\u036fḀ-ỿ';
const APOSTROPHE = "['’‘ʼ`´]";
const WORD_END = `(?![${LETTER}])`;

/** "U.S.A.", "a.m.", "Ph.D." */
const INITIALS = `(?:(?:Ph|[A-Z])(?:\\.[A-Z])+|[ap]\\.m|e\\.g|i\\.e)${WORD_END}(?:\\.(?!\\.))?`;
/** "$5.50", "3:05", "1/2", "90%", "#1" */
const NUMBER = '[$£€¥₩#]?\\d+(?:[.:/]\\d+|,\\d{3}(?!\\d))*[%°¢½¼¾]?|[½¼¾]';
const RUN = `(?:${INITIALS}|${NUMBER}|[${LETTER}])+`;
const JOINER = `(?:${APOSTROPHE}|[-‐‑](?:${APOSTROPHE}(?=\\d))?|[&@]|\\*+|\\.(?=(?:com|org|net)${WORD_END}))`;
const WORD = new RegExp(`${RUN}(?:${JOINER}${RUN})*|[&+=@%]`, 'g');

const CLIPPED_AT_FRONT = /^(?:cause|cos|em|till?|bout|round|tis|twas|n|im|fraid|scuse|kay|\d\ds?)$/i;
const CLIPPED_AT_END = /(?:[aeiouy].*in|^ol|^o|^n)$/i;
const IS_APOSTROPHE = new RegExp(`^${APOSTROPHE}$`);

/** Takes in the marks that belong to a word though they look like punctuation: 'em, goin', .45, -5. */
function withOwnMarks(text: string, start: number, end: number): WrittenWord {
  const word = text.slice(start, end);
  const before = text.slice(Math.max(0, start - 2), start);
  const afterApostrophe = IS_APOSTROPHE.test(text.charAt(start - 1));
  const clippedAtFront = afterApostrophe && CLIPPED_AT_FRONT.test(word);
  const isQuoted = afterApostrophe && !clippedAtFront;
  const signed = /^\d/.test(word) && /^\s?[-−.]$/.test(before);
  const clippedAtEnd = !isQuoted && IS_APOSTROPHE.test(text.charAt(end)) && CLIPPED_AT_END.test(word);
  const from = clippedAtFront || signed ? start - 1 : start;
  const to = clippedAtEnd ? end + 1 : end;
  return { text: text.slice(from, to), start: from, end: to };
}

function splitAtUnspoken(text: string): TextPiece[] {
  const pieces: TextPiece[] = [];
  let position = 0;
  for (const { start, end } of findUnspoken(text)) {
    pieces.push({ text: text.slice(position, start), spoken: true });
    pieces.push({ text: text.slice(start, end), spoken: false });
    position = end;
  }
  pieces.push({ text: text.slice(position), spoken: true });
  return pieces.filter((piece) => piece.text !== '');
}

/** The line with spaces in place of what nobody speaks, so that every word keeps its position. */
export function blankUnspoken(text: string): string {
  return splitAtUnspoken(text)
    .map((piece) => (piece.spoken ? piece.text : ' '.repeat(piece.text.length)))
    .join('');
}

/** The words of a line that are spoken and scored, in order. */
export function findWrittenWords(text: string): WrittenWord[] {
  const spoken = blankUnspoken(text);
  return Array.from(spoken.matchAll(WORD), (match) =>
    withOwnMarks(spoken, match.index, match.index + match[0].length),
  );
}

/** Cuts a line into pieces that join to give it back, marking the cues, labels and dashes that nobody speaks. */
export function splitUnspoken(text: string): TextPiece[] {
  if (text !== '' && findWrittenWords(text).length === 0) return [{ text, spoken: false }];
  return splitAtUnspoken(text);
}

/** What a voice should read of a line, punctuation kept; empty when there is nothing to say. */
export function speakableText(text: string): string {
  return splitUnspoken(text)
    .filter((piece) => piece.spoken)
    .map((piece) => piece.text)
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,;:!?]|\.(?![.\d]))/g, '')
    .replace(/^[,;:]/, '')
    .trim();
}
