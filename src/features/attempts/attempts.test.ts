import { bestBefore, describeChange, summariseAttempt, wordColumns } from '.';

const score = {
  overall: 43,
  words: [
    { expected: "I'll", heard: null, status: 'missing' },
    { expected: null, heard: 'um', status: 'extra' },
    { expected: 'be', heard: 'be', status: 'correct' },
    { expected: 'back', heard: 'bag', status: 'mispronounced' },
  ],
  stress: {
    match: 100,
    points: [
      { expected: 0, user: null },
      { expected: 0, user: 0 },
      { expected: 1, user: 1 },
    ],
  },
};

test('dots stay under their written words when an extra comes between', () => {
  expect(
    wordColumns(score).map(({ text, written }) => [text, written?.position, written?.stress.user]),
  ).toEqual([
    ["I'll", 0, null],
    ['um', undefined, undefined],
    ['be', 1, 0],
    ['back', 2, 1],
  ]);
});

test('an attempt is compared with the best before it, not with later ones', () => {
  const attempts = [95, 70, null, 80].map((overall, id) => ({ id, overall }));
  expect(attempts.map((attempt) => bestBefore(attempt, attempts))).toEqual([80, 80, 80, null]);
  expect([
    describeChange(95, 80),
    describeChange(70, 80),
    describeChange(80, 80),
    describeChange(80, null),
  ]).toEqual(['New best, +15', '10 below your best', 'Equals your best', 'First score']);
});

test('a screen reader hears the score and each fault', () => {
  expect(summariseAttempt({ score })).toBe(
    "Score 43 percent. I'll, missing. um, extra. back, mispronounced. Stress match 100 percent.",
  );
});
