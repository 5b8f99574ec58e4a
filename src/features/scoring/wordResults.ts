import { sumBy } from 'es-toolkit';

import type { TimeRange, WordResult } from '../../types/scoring';
import type { Reading, Wording, WrittenWord } from '../wording/types';
import { align, type Step } from './alignment';
import { compareSounds } from './sounds';
import type { HeardWord, Pronounce } from './types';

/** A matching word is correct from this confidence up. */
const CORRECT_FROM = 0.5;

type ReadingStep = Extract<Step, { reading: Reading }>;

/** How well one spoken word of a reading was said. */
function confidenceOf(step: ReadingStep): number {
  if (step.kind === 'omission') return 0;
  const { confidence } = step.heard;
  // The surer it is that another word was said, the less likely the expected one.
  return step.kind === 'match' ? confidence : Math.min(confidence, 1 - confidence);
}

function windowAround(heard: HeardWord[]): TimeRange | null {
  const windows = heard.flatMap(({ window }) => window ?? []);
  return windows.length > 0
    ? { startMs: windows[0].startMs, endMs: windows[windows.length - 1].endMs }
    : null;
}

/** Words that were run together share their time by their length in letters. */
function shareOf(window: TimeRange | null, words: WrittenWord[], index: number): TimeRange | null {
  if (!window || words.length === 1) return window;
  const letters = (count: number): number => sumBy(words.slice(0, count), ({ text }) => text.length);
  const timeAfter = (count: number): number =>
    Math.round(window.startMs + ((window.endMs - window.startMs) * letters(count)) / letters(words.length));
  return { startMs: timeAfter(index), endMs: timeAfter(index + 1) };
}

function judgeReading(words: WrittenWord[], steps: ReadingStep[]): WordResult[] {
  const heardWords = steps.flatMap((step) => (step.kind === 'omission' ? [] : step.heard));
  const heard = heardWords.map(({ text }) => text).join(' ');
  const confidence = Math.min(...steps.map(confidenceOf));
  const matches = steps.every(({ kind }) => kind === 'match');

  return words.map(({ text: expected }, index): WordResult => {
    const window = shareOf(windowAround(heardWords), words, index);
    const said = { expected, heard, confidence, window };
    if (heardWords.length === 0) return { ...said, heard: null, status: 'missing', finding: null };
    if (!matches) return { ...said, status: 'mispronounced', finding: { kind: 'other-words' } };
    if (confidence >= CORRECT_FROM) return { ...said, status: 'correct', finding: null };
    const weakest = heardWords.reduce((a, b) => (b.confidence < a.confidence ? b : a));
    const asSounded = heardWords.map((word) => (word === weakest && word.soundedLike) || word.text);
    return {
      ...said,
      heard: asSounded.join(' '),
      status: 'mispronounced',
      finding: weakest.wrongSounds ?? { kind: weakest.soundedLike ? 'other-words' : 'unclear' },
    };
  });
}

function extraWord({ text, confidence, window }: HeardWord): WordResult {
  return { expected: null, heard: text, status: 'extra', confidence, window, finding: null };
}

/** Gives each written word its status, in order, with extras where they were said. */
export function judgeWords(wording: Wording, heard: HeardWord[], pronounce: Pronounce): WordResult[] {
  const steps = align(wording, heard, compareSounds(pronounce));
  return steps.flatMap((step) => {
    if (step.kind === 'extra') return extraWord(step.heard);
    const { reading } = step;
    const own = steps.filter(
      (other): other is ReadingStep => other.kind !== 'extra' && other.reading === reading,
    );
    return step === own[0] ? judgeReading(wording.words.slice(reading.from, reading.to), own) : [];
  });
}
