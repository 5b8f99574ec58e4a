import { casualForms } from './casualForms';
import { readInContext } from './context';
import { contract } from './contractions';
import { mendOcr } from './ocr';
import { distinct, inSequence, type Phrases } from './phrases';
import { plainSpelling, readSpelling } from './spelling';
import type { Reading, Wording, WrittenWord } from './types';
import { findDoubtfulLabels } from './unspoken';
import { findWrittenWords } from './writtenWords';

/** The ways to run two words together: "I will" as "I'll", and "he's not" as "he isn't". */
function runTogether(first: Phrases, second: Phrases): Phrases {
  const joined = first.flatMap((left) =>
    second.flatMap((right) => {
      const head = left.split(' ');
      const [opening, ...tail] = right.split(' ');
      const [closing] = head.splice(-1);
      const shortForms = [...contract(closing, opening), ...casualForms(`${closing} ${opening}`)];
      return shortForms.map((short) => [...head, short, ...tail].join(' '));
    }),
  );
  return distinct(joined);
}

function toReadings(phrases: Phrases, from: number, to: number): Reading[] {
  return phrases.map((phrase) => ({ from, to, spoken: phrase.split(' ') }));
}

/** A label that may be speech counts only if it is said, so it is one more way to say the word after it. */
function allowLabels(text: string, words: WrittenWord[], alone: Phrases[]): void {
  for (const { start, end } of findDoubtfulLabels(text)) {
    const next = words.findIndex((word) => word.start >= end);
    if (next < 0) continue;
    const label = findWrittenWords(text.slice(start, end)).map((word) =>
      readSpelling(plainSpelling(word.text), true),
    );
    alone[next] = distinct([...alone[next], ...inSequence(...label, alone[next])]);
  }
}

/** Finds a line's written words and every accepted way to say them. Its `text` has any OCR faults mended. */
export function parseWording(written: string): Wording {
  const text = mendOcr(written);
  const words = findWrittenWords(text);
  const spellings = words.map((word) => plainSpelling(word.text));
  const capitalsMatter = words.length === 1 || spellings.some((word) => /[a-z]/.test(word));
  const alone = words.map(({ end }, index) => {
    const phrases = readInContext({
      word: spellings[index],
      previous: spellings[index - 1] ?? '',
      next: spellings[index + 1] ?? '',
      hasFullStop: text[end] === '.',
      capitalsMatter,
    }).filter((phrase) => /[a-z]/.test(phrase));
    // A rare letter with no plain twin, such as "Ʒ", still needs a reading.
    return phrases.length > 0 ? phrases : ['uh'];
  });
  allowLabels(text, words, alone);

  const readings = words.flatMap((word, index) => {
    const next = words[index + 1];
    const runsOn = next !== undefined && text.slice(word.end, next.start).trim() === '';
    const together = runsOn ? runTogether(alone[index], alone[index + 1]) : [];
    return [...toReadings(alone[index], index, index + 1), ...toReadings(together, index, index + 2)];
  });
  return { text, words, readings };
}
