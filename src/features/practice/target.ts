import { isEqual } from 'es-toolkit';

import type { Line, Movie } from '../../types/library';
import type { ActorWord, TimeRange } from '../../types/scoring';
import { linePlayRange, padRange } from '../looping';
import { takeLimitMs } from '../recording';
import { findWrittenWords } from '../wording/writtenWords';
import { runsAround, textOfRun, type WordRun } from './phrases';

/** How much is practised: this many lines from the open one, whole or only some of their words. */
export interface Scope {
  lineCount: number;
  words: WordRun | null;
}

/** A run of words with its stretch of film: a word, a phrase, a line or joined lines. */
export interface Target {
  /** The line that its takes are stored with. */
  line: Line;
  /** Null for the line itself. Otherwise its text, which keeps its takes apart from the line's. */
  part: string | null;
  text: string;
  translation: string | null;
  /** False for a cue with nothing to say. */
  speakable: boolean;
  /** Null when the film cannot play it. */
  range: TimeRange | null;
  /** One for each written word, or null where the typical pattern serves. */
  actor: ActorWord[] | null;
  takeLimitMs: number;
}

/** What targets are cut from. */
export interface Passage {
  /** The open line, then those that it can be joined with. */
  lines: Line[];
  /** The actor's reading of each, as far as it is known. */
  readings: (ActorWord[] | null)[];
  /** Null when there is none to play. */
  film: Movie | null;
}

export interface AroundWord {
  word: Target;
  /** The word, its phrase and its speaker's part, leaving out what is being practised already. */
  drills: { text: string; scope: Scope }[];
}

export const WHOLE_LINE: Scope = { lineCount: 1, words: null };

/** Any more lets in the sounds of the words on either side. */
export const WORD_MARGIN_MS = 50;

/** From the start of one range to the end of another. */
export const spanOf = (first?: TimeRange | null, last?: TimeRange | null): TimeRange | null =>
  first && last ? { startMs: first.startMs, endMs: last.endMs } : null;

/** Cuts a target from a passage. */
export function targetOf({ lines: all, readings, film }: Passage, { lineCount, words }: Scope): Target {
  const lines = all.slice(0, lineCount);
  const [line, last] = [lines[0], lines[lines.length - 1]];
  const text = lines.map(({ textEn }) => textEn).join(' ');
  const wordCount = findWrittenWords(text).length;
  const reading = readings.slice(0, lineCount).flatMap((known) => known ?? []);
  const actor = reading.length === wordCount ? reading : null;

  if (!words) {
    return {
      line,
      part: lines.length > 1 ? text : null,
      text,
      translation: lines.flatMap(({ textKo }) => textKo ?? []).join(' ') || null,
      speakable: wordCount > 0,
      range: film && spanOf(linePlayRange(line, film), linePlayRange(last, film)),
      actor,
      takeLimitMs: takeLimitMs({ startMs: line.startMs, endMs: last.endMs, textEn: text }),
    };
  }

  const part = textOfRun(text, words);
  const said = actor && actor.slice(words.from, words.to);
  const window = spanOf(said?.at(0)?.window, said?.at(-1)?.window);
  return {
    line,
    part,
    text: part,
    translation: null,
    speakable: true,
    range: film && window && padRange(window, WORD_MARGIN_MS, film.durationMs),
    // A word that is said alone is strong, whatever it was in its line.
    actor: said?.length === 1 ? [{ ...said[0], stress: 1 }] : said,
    takeLimitMs: takeLimitMs({ startMs: null, endMs: null, textEn: part }),
  };
}

/** What lies around the written word at this position of a scope's target. */
export function aroundWord(passage: Passage, scope: Scope, position: number): AroundWord {
  const at = (scope.words?.from ?? 0) + position;
  const { text } = targetOf(passage, { ...scope, words: null });
  return {
    word: targetOf(passage, { ...scope, words: { from: at, to: at + 1 } }),
    drills: runsAround(text, at)
      .filter((words) => !isEqual(words, scope.words))
      .map((words) => ({ text: textOfRun(text, words), scope: { ...scope, words } })),
  };
}
