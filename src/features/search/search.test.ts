import { createLineSearch } from '.';

const LINES = [
  { textEn: 'I’ll be back.', textKo: '다시 올게.' },
  { textEn: 'Meet me at the café, room 237.', textKo: '카페에서 만나.' },
  { textEn: '♪ Still a setback (50%) ♪', textKo: null },
];

test.each([
  ["I'LL BE", [0]],
  ['ill', [0]],
  ['back be', [0]],
  ['bac', [0]],
  ['cafe 237', [1]],
  ['다시올게', [0]],
  ['올ㄱ', [0]],
  ['에서 meet', [1]],
  ['♪', [2]],
  ['(50%', [2]],
  ['.*', []],
  ['back room', []],
])('"%s" finds lines %j', (query, expected) => {
  expect(createLineSearch(LINES)(query)).toEqual(expected.map((index) => LINES[index]));
});
