import { ask } from './judge';

const JUDGE = {
  features: ['fit', 'pace'],
  units: [{ weights: [1, -2], bias: 0.5, output: 2 }],
  bias: -0.25,
  threshold: 0.75,
};

test('a judge reads its features by name', () => {
  expect(ask(JUDGE, { pace: 1, fit: 3 })).toBe(2);
});

test.each([{ fit: 3 }, { fit: 3, pace: NaN }])('a judge refuses %j', (features) => {
  expect(() => ask(JUDGE, features)).toThrow('"pace"');
});
