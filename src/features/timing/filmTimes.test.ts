import { UNHEARD, withFilmTimes } from '.';

const line = (startMs, endMs, textEn = 'Come here.') => ({ id: `at ${startMs}`, startMs, endMs, textEn });
const timesOf = (lines, offsetMs, timing = {}) =>
  withFilmTimes(lines, offsetMs, { ...UNHEARD, ...timing }).map(({ startMs, endMs }) => [startMs, endMs]);

test('a nudge beats a mended edge, which beats the correction, and the offset moves them all', () => {
  const lines = [line(10_000, 11_000), line(20_000, 21_000), line(30_000, 31_000)];
  const timing = {
    correction: [{ fromMs: 0, shiftMs: -3000, drift: 0 }],
    mended: {
      'at 20000': { startMs: 17_200, endMs: 17_900 },
      'at 30000': { startMs: 27_200, endMs: 27_900 },
    },
    nudged: { 'at 30000': { startMs: 27_100, endMs: 28_500 } },
  };
  expect(timesOf(lines, 100, timing)).toEqual([
    [7100, 8100],
    [17_300, 18_000],
    [27_200, 28_600],
  ]);
});

test('a line that overlaps a jump keeps its length', () => {
  const correction = [
    { fromMs: 0, shiftMs: 0, drift: 0 },
    { fromMs: 10_500, shiftMs: -8000, drift: 0 },
  ];
  expect(timesOf([line(10_000, 11_000)], 0, { correction })).toEqual([[10_000, 11_000]]);
});

test('no time comes before the film’s start, and a typed line gets none', () => {
  expect(timesOf([line(200, 1000), line(null, null)], -500)).toEqual([
    [0, 500],
    [null, null],
  ]);
});

test('a cue that was never cleared is cut short, unless it has that much to say', () => {
  const speech = Array(14).fill('word').join(' ');
  expect(timesOf([line(0, 60_000), line(0, 13_000, speech)], 0)).toEqual([
    [0, 10_000],
    [0, 13_000],
  ]);
});
