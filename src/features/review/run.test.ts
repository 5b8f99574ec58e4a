import { nextInRun, nextReview, reviewedInRun, spokenInRun, startRun } from '.';

const DAY = '2027-03-10';
const favourite = (lineId, nextDue) => ({
  lineId,
  movieId: 'm',
  stage: 2,
  nextDue,
  lastReviewed: '2027-03-01',
});
const ALL = [
  favourite('a', '2027-03-05'),
  favourite('b', DAY),
  favourite('c', DAY),
  favourite('later', '2027-04-01'),
];
const RUN = startRun(ALL[0], ALL, DAY);

const after = (verdicts, day = DAY) =>
  ALL.map((line) =>
    verdicts[line.lineId] ? { ...line, ...nextReview(line, verdicts[line.lineId], day) } : line,
  );
const ids = (lines) => lines.map(({ lineId }) => lineId);

test('a run goes from the chosen line through every other due one', () => {
  expect(ids(startRun(ALL[1], ALL, DAY).lines)).toEqual(['b', 'a', 'c']);
  expect(ids(startRun(ALL[3], ALL, DAY).lines)).toEqual(['later', 'a', 'b', 'c']);
});

test('a skipped line comes back, and a reviewed one does not', () => {
  expect(nextInRun(RUN, 'a', ALL)).toEqual({ movieId: 'm', lineId: 'b' });
  expect(nextInRun(RUN, 'c', after({ a: 'again', c: 'got-it' })).lineId).toBe('b');
  expect(nextInRun(RUN, 'b', after({ a: 'again', c: 'got-it' }))).toBeNull();
});

test('a line that is unstarred leaves the run', () => {
  expect(nextInRun(RUN, 'a', [ALL[0], ALL[2]]).lineId).toBe('c');
  expect(nextInRun(RUN, 'b', [ALL[0], ALL[2]]).lineId).toBe('c');
});

test('a run that passes midnight still ends', () => {
  expect(nextInRun(RUN, 'c', after({ a: 'again', b: 'got-it' }, '2027-03-11'))).toBeNull();
});

test('the verdicts are read back in the order of the run', () => {
  const favourites = after({ a: 'got-it', c: 'again', later: 'got-it' });
  expect(reviewedInRun(startRun(ALL[2], ALL, DAY), favourites)).toMatchObject([
    { lineId: 'c', verdict: 'again' },
    { lineId: 'a', verdict: 'got-it' },
  ]);
});

test.each([
  ['a scored take', true, { unscoredReason: null }],
  ['a different line', true, { unscoredReason: 'different-line' }],
  ['a take that could not be scored', true, { unscoredReason: 'unavailable' }],
  ['a silent take', false, { unscoredReason: 'no-speech' }],
  ['a take from before the run', false, { unscoredReason: null, createdAt: '2020-01-01T00:00:00.000Z' }],
])('a verdict may follow %s: %s', (_, allowed, attempt) => {
  expect(spokenInRun(RUN, [{ createdAt: new Date().toISOString(), ...attempt }])).toBe(allowed);
});
