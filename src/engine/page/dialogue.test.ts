import { dialogueMixes } from './dialogue';

const mixesOf = (...levels) =>
  dialogueMixes(levels.map((level) => Float32Array.of(level))).map(([level]) => level);

test('mono and stereo give their mean', () => {
  expect(mixesOf(3)).toEqual([3]);
  expect(mixesOf(1, 4)).toEqual([2.5]);
});

test('5.1 and 7.1 give their centre first', () => {
  expect(mixesOf(1, 1, 7, 1, 1, 1)).toEqual([7, 2]);
  expect(mixesOf(1, 1, 9, 1, 1, 1, 1, 1)).toEqual([9, 2]);
});

test('a quadraphonic mix has no centre', () => {
  expect(mixesOf(1, 1, 5, 1)).toEqual([2]);
});
