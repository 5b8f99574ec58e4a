import { findWrittenWords } from '../../src/features/wording/writtenWords';

/** A finding from phones with their faults written in: "R>L" swapped, "D>" dropped, "TH>?" unclear, ">AH" added. */
export function soundsFinding(spelling, notation) {
  const phones = [];
  const sounds = [];
  for (const [phone, heard] of notation.split(' ').map((part) => part.split('>'))) {
    const fault = { at: phones.length, expected: phone.replace(/\d/, '') || null };
    if (heard === '' || heard === '?')
      sounds.push({ ...fault, kind: heard ? 'unclear' : 'dropped', heard: null });
    else if (heard) sounds.push({ ...fault, kind: phone ? 'swapped' : 'added', heard });
    if (phone) phones.push(phone);
  }
  return { kind: 'sounds', word: { spelling, phones }, sounds };
}

export const misspoken = (spelling, notation) => ({
  status: 'mispronounced',
  finding: soundsFinding(spelling, notation),
});
export const MISSING = { status: 'missing', heard: null };

/**
 * A score of a line, perfect but for `faults` and the `extras` said before a word, both by position.
 * A row of dots has a digit for each word, and a dash for a missing one.
 */
export function scoreOf(
  line,
  { faults = {}, extras = {}, expected = '', user = expected, source = 'actor', tips = [] } = {},
) {
  const written = findWrittenWords(line);
  const extrasAt = (at) =>
    (extras[at] ?? []).map((heard) => ({
      expected: null,
      heard,
      status: 'extra',
      confidence: 1,
      finding: null,
    }));
  const words = written.flatMap(({ text }, at) => [
    ...extrasAt(at),
    {
      expected: text,
      heard: text,
      status: 'correct',
      confidence: faults[at] ? 0 : 1,
      finding: null,
      ...faults[at],
    },
  ]);
  const points = written.map((_, at) => ({
    expected: Number(expected[at] ?? 0),
    user: user[at] === '-' ? null : Number(user[at] ?? 0),
  }));
  return {
    overall: 80,
    words: [...words, ...extrasAt(written.length)],
    stress: { source, match: null, points },
    delivery: { pace: null, tips, melody: written.map(() => ({ actor: [], user: [] })) },
  };
}
