import { bestBefore, describeStressMatch, summariseAttempt } from '.';
import { MISSING, misspoken, scoreOf } from '../../../tests/fakes/results';

test('an attempt is compared with the best before it, not with later ones', () => {
  const attempts = [95, 70, null, 80].map((overall, id) => ({ id, overall }));
  expect(attempts.map((attempt) => bestBefore(attempt, attempts))).toEqual([80, 80, 80, null]);
});

test.each([
  ['actor', '0110001', '0101001', '2 of your 3 strong words match'],
  ['typical', '0111011', '0110001', '3 of your 3 strong words match'],
  ['actor', '0110001', '11010-0', '1 of your 3 strong words matches'],
  ['typical', '0010001', '0110001', '2 of the line’s 2 strong words match'],
  ['actor', '0010000', '0100001', 'The actor’s one strong word does not match'],
  ['typical', '1111111', '0110001', null],
])('the match of %s %s with %s can be read off the rows', (source, expected, user, sentence) => {
  const { stress } = scoreOf('The last train leaves in five minutes.', { source, expected, user });
  expect(describeStressMatch(stress)).toBe(sentence);
});

test('a screen reader hears the score, each fault and each tip', () => {
  const score = scoreOf("I'll be back.", {
    faults: { 0: MISSING, 2: misspoken('back', 'B AE1 K>G') },
    extras: { 1: ['um'] },
    tips: [{ kind: 'ending', at: 2, needs: 'fall' }],
  });
  expect(summariseAttempt({ score: { ...score, stress: { ...score.stress, match: 100 } } })).toBe(
    "Score 80 percent. I'll, missing. um, extra. back, mispronounced. Stress match 100 percent. " +
      'Let your voice drop on “back”, as the actor does.',
  );
});
