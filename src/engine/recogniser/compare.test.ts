import { pairBySound } from './compare';

const words = (text: string) => text.split(', ').map((phones) => [phones.split(' ')]);
const shapes = (line: string, dictated: string) =>
  pairBySound(words(line), words(dictated)).map((it) => [it.lineCount, it.dictatedCount, it.likeness]);

test('pairs a word with the one that sounds like it, and leaves the other out', () => {
  expect(shapes('AY L, B IY, B AE K', 'B IY, B AY K')).toEqual([
    [1, 0, 0],
    [1, 1, 1],
    [1, 1, expect.closeTo(2 / 3)],
  ]);
});

test('pairs words that are split differently', () => {
  expect(shapes('AY S, K R IY M', 'AY S K R IY M, N AW')).toEqual([
    [2, 1, 1],
    [0, 1, 0],
  ]);
});
