import { melodyPath, pitchRange } from '.';

const rangeOf = (actor, user) => pitchRange({ melody: [{ actor, user }] });

test('both voices share one range, which a flat voice does not shrink', () => {
  expect(rangeOf([-5, 2], [0, 7])).toEqual({ low: -5, high: 7 });
  expect(rangeOf([], [-0.5, 0.5])).toEqual({ low: -4, high: 4 });
});

test('with no pitch there is nothing to draw', () => {
  expect([pitchRange(null), rangeOf([], [])]).toEqual([null, null]);
  expect(melodyPath([], { low: -4, high: 4 }, 40, 20)).toBe('');
});

test('a rise and fall is drawn as an arch from edge to edge', () => {
  expect(melodyPath([-4, 4, -4], { low: -4, high: 4 }, 40, 20)).toBe('M0 20L10 10Q20 0 30 10L40 20');
});

test('ripple is not drawn', () => {
  const pathOf = (contour) => melodyPath(contour, { low: -4, high: 4 }, 40, 20);
  expect(pathOf([1, -1, 1, -1, 2, 0, 3, 1, 4, 2])).toBe(pathOf([0, 0, 1, 2, 3]));
});
