import { clamp, deburr, groupBy, range, sumBy } from 'es-toolkit';

import type { TimeRange } from '../../types/scoring';
import type { Anchor, Cue } from '../../types/timing';
import { blankUnspoken } from '../wording/writtenWords';

/** Dictation that may be a line's speech. Films repeat themselves, so one match alone proves little. */
export interface Match extends Anchor {
  /** How many of the line's words were heard straight after the word that the subtitles put before them. */
  evidence: number;
}

interface ScriptWord {
  text: string;
  index: number;
  /** How many letters of its line come before it, and after it. */
  before: number;
  after: number;
}

interface Pairing {
  written: ScriptWord;
  heard: Cue;
  isFirst: boolean;
}

const SHORTEST_RUN = 3;
/** A run spills over by chance onto one word of the next line, but seldom onto two. */
const LEAST_WORDS_OF_LINE = 2;
const LETTER_MS = { fastest: 45, slowest: 110 };

const lettersOf = (text: string): string[] =>
  deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+/g) ?? [];

function scriptWordsOf(cue: Cue, index: number): ScriptWord[] {
  const texts = lettersOf(blankUnspoken(cue.text));
  const letters = sumBy(texts, (text) => text.length);
  let passed = 0;
  return texts.map((text) => {
    passed += text.length;
    return { text, index, before: passed - text.length, after: letters - passed };
  });
}

/** All of a line's speech, supposing that the words which were not matched go at the pace of those that were. */
function estimateSpeech(pairings: Pairing[]): TimeRange {
  const [first, last] = [pairings[0], pairings[pairings.length - 1]];
  const letters = sumBy(pairings, ({ written }) => written.text.length);
  const pace = clamp(
    (last.heard.endMs - first.heard.startMs) / letters,
    LETTER_MS.fastest,
    LETTER_MS.slowest,
  );
  return {
    startMs: Math.round(first.heard.startMs - pace * first.written.before),
    endMs: Math.round(last.heard.endMs + pace * last.written.after),
  };
}

/** Gives a function that finds the lines sharing three words in a row with a dictation. A run may cross lines. */
export function createMatcher(cues: Cue[]): (dictated: Cue[]) => Match[] {
  const script = cues.flatMap(scriptWordsOf);
  const places = new Map<string, number[]>();
  script.forEach(({ text }, place) => places.get(text)?.push(place) ?? places.set(text, [place]));

  const matchesOf = (run: Pairing[]): Match[] =>
    Object.values(groupBy(run, ({ written }) => written.index))
      .filter((pairings) => pairings.length >= LEAST_WORDS_OF_LINE)
      .map((pairings) => {
        const { index } = pairings[0].written;
        const { startMs, endMs } = cues[index];
        const evidence = pairings.filter(({ isFirst }) => !isFirst).length;
        return { index, cue: { startMs, endMs }, speech: estimateSpeech(pairings), evidence };
      });

  return (dictated) => {
    const said = dictated.map(({ text }) => lettersOf(text).join(''));
    const isSame = (at: number, place: number): boolean => !!said[at] && said[at] === script[place]?.text;
    return said.flatMap((text, at) =>
      (places.get(text) ?? []).flatMap((place) => {
        let length = 1;
        while (isSame(at + length, place + length)) length++;
        if (length < SHORTEST_RUN || isSame(at - 1, place - 1)) return [];
        return matchesOf(
          range(length).map((step) => ({
            written: script[place + step],
            heard: dictated[at + step],
            isFirst: step === 0,
          })),
        );
      }),
    );
  };
}
