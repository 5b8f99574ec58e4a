import type { Score } from '../../types/scoring';
import { blankUnspoken, findWrittenWords } from '../wording/writtenWords';
import { isScoreOf, plainWord, scoredWords, type LineWord } from './lineWords';

/** What wraps as one: a word with the punctuation that touches it, or a piece of text that nobody speaks. */
export type LinePiece = { word: LineWord; before: string; after: string } | { word: null; unspoken: string };

const unspokenPieces = (text: string): LinePiece[] =>
  (text.match(/\S+/g) ?? []).map((unspoken) => ({ word: null, unspoken }));

/** A line's pieces before any take. */
export function linePieces(line: string): LinePiece[] {
  const spoken = blankUnspoken(line);
  const words = findWrittenWords(line);
  const pieces: LinePiece[] = [];
  let used = 0;
  words.forEach(({ text, start, end }, position) => {
    const before = spoken.slice(used, start).replace(/^[^]*\s/, '');
    const after = spoken.slice(end, words[position + 1]?.start).replace(/\s[^]*/, '');
    pieces.push(...unspokenPieces(line.slice(used, start - before.length)));
    pieces.push({ word: plainWord(text, position), before, after });
    used = end + after.length;
  });
  return [...pieces, ...unspokenPieces(line.slice(used))];
}

/** The same pieces carrying a take's result, with extras where they were said. An edited line shows as it was. */
export function scoredPieces(line: string, score: Score): LinePiece[] {
  const waiting = scoredWords(line, score).map((word) => ({ word, before: '', after: '' }));
  if (!isScoreOf(line, score)) return waiting;

  const pieces = linePieces(line).flatMap((piece): LinePiece[] => {
    if (!piece.word) return [piece];
    const extraCount = waiting.findIndex(({ word }) => word.position !== null);
    const extras = waiting.splice(0, extraCount);
    const [{ word }] = waiting.splice(0, 1);
    return [...extras, { ...piece, word }];
  });
  return [...pieces, ...waiting];
}

/** Splits a line's pieces where a dash after a sentence brings in another speaker. */
export function splitTurns(pieces: LinePiece[]): LinePiece[][] {
  const turns: LinePiece[][] = [[]];
  pieces.forEach((piece, at) => {
    const previous: LinePiece | undefined = pieces[at - 1];
    const isDash = !piece.word && /^[-‐–—]/.test(piece.unspoken);
    if (isDash && previous?.word && /[.!?…]/.test(previous.after)) turns.push([]);
    turns[turns.length - 1].push(piece);
  });
  return turns;
}
