import { describeDue, describeNextReview, firstReview, groupFavourites, nextReview } from '.';

const at = (stage, lastReviewed = null) => ({ lineId: 'a', stage, nextDue: '2027-03-10', lastReviewed });

test('a starred line is due tomorrow at stage 0, across a year end', () => {
  expect(firstReview('a', '2027-12-31')).toEqual({
    lineId: 'a',
    stage: 0,
    stageBefore: 0,
    nextDue: '2028-01-01',
    lastReviewed: null,
  });
});

test.each([
  [0, 1, '2027-03-12'],
  [1, 2, '2027-03-14'],
  [2, 3, '2027-03-17'],
  [3, 4, '2027-03-24'],
  [4, 5, '2027-04-09'],
  [5, 5, '2027-04-09'],
])('Got it takes stage %i to %i, due %s', (from, stage, nextDue) => {
  expect(nextReview(at(from), 'got-it', '2027-03-10')).toMatchObject({
    stage,
    nextDue,
    lastReviewed: '2027-03-10',
  });
});

test('Again goes back to stage 0 and tomorrow', () => {
  expect(nextReview(at(4), 'again', '2027-03-10')).toMatchObject({ stage: 0, nextDue: '2027-03-11' });
});

test('a line rises at most one stage a day', () => {
  const once = nextReview(at(2), 'got-it', '2027-03-10');
  expect(nextReview(once, 'got-it', '2027-03-10')).toEqual(once);
  expect(nextReview(once, 'got-it', '2027-03-11').stage).toBe(4);
});

test.each([
  [['again', 'got-it'], 'got-it'],
  [['got-it', 'again'], 'again'],
  [['got-it', 'again', 'again', 'got-it'], 'got-it'],
])('%j on one day comes to the same as %s alone', (verdicts, last) => {
  const after = verdicts.reduce((review, verdict) => nextReview(review, verdict, '2027-03-10'), at(3));
  expect(after).toEqual(nextReview(at(3), last, '2027-03-10'));
});

test('yesterday’s Again stands', () => {
  expect(nextReview(nextReview(at(4), 'again', '2027-03-10'), 'got-it', '2027-03-11').stage).toBe(1);
});

test.each([
  ['2027-03-08', 'Due since Mar 8'],
  ['2027-03-10', 'Due today'],
  ['2027-03-11', 'Due tomorrow'],
  ['2027-03-17', 'Due in 7 days, Mar 17'],
])('%s reads as "%s"', (due, text) => expect(describeDue(due, '2027-03-10')).toBe(text));

describe('favourites', () => {
  const favourite = (lineId, movieId, nextDue) => ({ lineId, movieId, movieTitle: 'Same title', nextDue });
  const all = [
    favourite('later', 'm1', '2027-03-11'),
    favourite('overdue', 'm1', '2027-03-01'),
    favourite('today', 'm2', '2027-03-10'),
    favourite('other', 'm2', '2027-04-01'),
  ];

  test('put due and overdue lines first, then group by movie even when titles match', () => {
    const groups = groupFavourites(all, '2027-03-10').map((group) => [
      group.title,
      ...group.favourites.map((f) => f.lineId),
    ]);
    expect(groups).toEqual([
      ['Due today', 'overdue', 'today'],
      ['Same title', 'later'],
      ['Same title', 'other'],
    ]);
  });

  test.each([
    [all, 'Next review: 2 lines today.'],
    [[all[3], all[0]], 'Next review: 1 line tomorrow.'],
    [[all[3]], 'Next review: 1 line in 22 days, Apr 1.'],
    [[], null],
  ])('say when the next review is (%#)', (favourites, text) => {
    expect(describeNextReview(favourites, '2027-03-10')).toBe(text);
  });
});
