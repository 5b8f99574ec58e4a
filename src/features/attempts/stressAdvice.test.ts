import { stressAdvice } from '.';

/** Each row has a digit for each word; a dash is a missing word. */
function adviceFor(expected, user, stress) {
  const words = 'Save me a seat by the window'
    .split(' ')
    .map((text) => ({ expected: text, status: 'correct' }));
  const points = [...expected].map((mark, at) => ({
    expected: Number(mark),
    user: user[at] === '-' ? null : Number(user[at]),
  }));
  words.splice(1, 0, { expected: null, heard: 'uh', status: 'extra' });
  return stressAdvice({ words, stress: { points, ...stress } });
}

test('names the words to stress more and less, two of each at most', () => {
  expect(adviceFor('1001001', '1100001', { match: 67 })).toBe('Stress “seat” more, and “me” less.');
  expect(adviceFor('1001001', '0110100', { match: 0 })).toBe(
    'Stress “Save” and “seat” more, and “me” and “a” less.',
  );
});

test('a missing word is not blamed for its stress', () => {
  expect(adviceFor('1001001', '-100001', { match: 50 })).toBe('Stress “seat” more, and “me” less.');
});

test('a full match needs no advice, even with a strong word left weak', () => {
  expect(adviceFor('1001101', '1001001', { match: 100 })).toBeNull();
  expect(adviceFor('1111111', '1001001', { match: null })).toBeNull();
});
