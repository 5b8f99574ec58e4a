import { matchStress } from './stressMatch';

const match = (expected, user) =>
  matchStress(
    [...expected].map((dot, at) => ({
      expected: Number(dot),
      user: user[at] === '-' ? null : Number(user[at]),
    })),
  );

it('costs no points for dots that differ only because one row has more strong words', () => {
  expect(match('0111011', '0110010')).toEqual({
    row: 'user',
    strong: 3,
    matched: 3,
    percent: 100,
    unmatched: [],
  });
});

it('names the strong words of the shorter row that the other lacks', () => {
  expect(match('0111011', '0110100')).toEqual({
    row: 'user',
    strong: 3,
    matched: 2,
    percent: 67,
    unmatched: [4],
  });
  expect(match('00001', '11000')).toMatchObject({ row: 'expected', percent: 0, unmatched: [4] });
});

it('leaves out a missing word', () => {
  expect(match('000011', '1001-0')).toMatchObject({ row: 'expected', strong: 1, unmatched: [5] });
  expect(match('001', '10-')).toBeNull();
});
