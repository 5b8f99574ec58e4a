import { minBy, range, uniqBy } from 'es-toolkit';

import type { Line } from '../../types/library';
import { punctuationAfter } from '../scoring/punctuation';
import { findUnspoken } from '../wording/unspoken';
import { findWrittenWords, speakableText } from '../wording/writtenWords';

/** The written words `from` up to, but not including, `to`. */
export interface WordRun {
  from: number;
  to: number;
}

/** About as much as can be said back after one hearing. */
const LONGEST_PHRASE = 5;
/** Joined lines must still fit in one take. */
const MOST_JOINED_WORDS = 40;
const LONGEST_JOINED_GAP_MS = 2000;

/** A long clause is best cut before a word of the first kind, and failing that of the second. */
const PHRASE_OPENERS = [
  /^(and|but|or|so|because|if|when|while|until|than|that|which|who|where|what|about|after|at|before|by|for|from|in|into|of|on|to|with|without)$/i,
  /^(a|an|the|my|your|his|our|their|this|I|he|she|we|they)(['’]\w+)?$/i,
];
const TURN_MARK = /^[-‐–—]|>>|:$/;
const CLOSING_MARKS = /^[.!?…]*/;

const lengthOf = ({ from, to }: WordRun): number => to - from;

/** The part of `run` that holds the word `at`, when it is cut before each word of `cuts`. */
const partAround = (at: number, run: WordRun, cuts: number[]): WordRun => ({
  from: Math.max(run.from, ...cuts.filter((cut) => cut <= at)),
  to: Math.min(run.to, ...cuts.filter((cut) => cut > at)),
});

/** Where in the text a dash or a label hands over to a speaker. */
const turnStarts = (text: string): number[] =>
  findUnspoken(text)
    .filter(({ start, end }) => TURN_MARK.test(text.slice(start, end)))
    .map(({ start }) => start);

/** What can be practised around one word: itself, its phrase and its speaker's part, short of the whole text. */
export function runsAround(text: string, at: number): WordRun[] {
  const words = findWrittenWords(text);
  const turns = turnStarts(text).map((start) => words.findIndex((word) => word.start >= start));
  const part = partAround(at, { from: 0, to: words.length }, turns);

  const punctuated = punctuationAfter({ text, words }).flatMap((mark, word) => (mark ? word + 1 : []));
  let phrase = partAround(at, part, punctuated);
  while (lengthOf(phrase) > LONGEST_PHRASE) {
    const middle = (phrase.from + phrase.to) / 2;
    const possible = range(phrase.from + 2, phrase.to - 1);
    const natural = PHRASE_OPENERS.map((opener) => possible.filter((next) => opener.test(words[next].text)));
    const cuts = natural.find((found) => found.length > 0) ?? possible;
    phrase = partAround(at, phrase, [minBy(cuts, (cut) => Math.abs(cut - middle)) ?? middle]);
  }

  return uniqBy([{ from: at, to: at + 1 }, phrase, part], lengthOf).filter(
    (run) => lengthOf(run) < words.length,
  );
}

/** A run as it is written. Several words that end a sentence keep its mark, so a question stays one. */
export function textOfRun(text: string, run: WordRun): string {
  const words = findWrittenWords(text);
  const { end } = words[run.to - 1];
  const mark = lengthOf(run) > 1 ? CLOSING_MARKS.exec(text.slice(end))?.[0] : '';
  return text.slice(words[run.from].start, end) + mark;
}

function runsOn(line: Line, next: Line): boolean {
  const [ending, opening] = [speakableText(line.textEn), speakableText(next.textEn)];
  if (!ending || !opening || turnStarts(next.textEn)[0] === 0) return false;
  const gapMs = next.startMs === null || line.endMs === null ? null : next.startMs - line.endMs;
  if (gapMs !== null && gapMs > LONGEST_JOINED_GAP_MS) return false;

  const opensMidSentence = /^([a-z…]|\.\.)/.test(opening);
  if (/(\.\.|…|[-–—])$/.test(ending)) return opensMidSentence;
  if (/[.!?]["”'’]?$/.test(ending)) return false;
  // People who type lines often leave the full stops out; subtitles seldom do.
  return opensMidSentence || /[,;:]$/.test(ending) || gapMs !== null;
}

/** The line at `index`, and those that its sentence runs on into. */
export function sentenceFrom(lines: Line[], index: number): Line[] {
  let end = index + 1;
  let wordCount = findWrittenWords(lines[index].textEn).length;
  while (lines[end] && runsOn(lines[end - 1], lines[end])) {
    wordCount += findWrittenWords(lines[end].textEn).length;
    if (wordCount > MOST_JOINED_WORDS) break;
    end++;
  }
  return lines.slice(index, end);
}
