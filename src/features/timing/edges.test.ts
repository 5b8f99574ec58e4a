import { mendEdges } from '.';

const range = (startMs, endMs) => ({ startMs, endMs });
const WORDS = [{ window: range(10_000, 10_400) }, { window: range(10_400, 10_950) }];
const mend = (cue, shiftMs, more = {}, words = WORDS) =>
  mendEdges(words, { cue, before: null, after: null, ...more }, shiftMs);

test('a loop that may just clip its speech is kept in a well-timed file, and mended in one that runs late', () => {
  expect(mend(range(10_200, 11_000), 0)).toEqual(range(10_200, 11_000));
  expect(mend(range(10_200, 11_000), -250)).toEqual(range(9750, 11_250));
});

test('a mended line stops short of a close neighbour, unless its own cue says that it goes on', () => {
  const after = range(11_200, 12_000);
  expect(mend(range(13_000, 14_000), -3000, { after }).endMs).toBe(11_070);
  expect(mend(range(13_000, 14_180), -3000, { after }).endMs).toBe(11_180);
});

test('a first word that was too faint to place is given time', () => {
  expect(mend(range(13_000, 14_000), -3000, {}, [{ window: null }, ...WORDS]).startMs).toBe(9500);
});
