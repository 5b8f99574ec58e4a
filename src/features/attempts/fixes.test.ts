import { listFixes, praiseFor } from '.';
import { MISSING, misspoken, scoreOf } from '../../../tests/fakes/results';

const LINE = 'The last train leaves in five minutes.';
const TRAIN = misspoken('train', 'T R>L EY1 N');
const UNCLEAR = { status: 'mispronounced', finding: { kind: 'unclear' } };
const FLAT = { kind: 'flat', at: null };

const fixesFor = (take, line = LINE) =>
  listFixes(line, scoreOf(line, take)).map(
    ({ title, detail }) => `${title.map(({ text }) => text).join('')}: ${detail}`,
  );

test('a named sound and the most audible tip come first', () => {
  const tips = [{ kind: 'stress', at: 3, needs: 'less' }];
  expect(fixesFor({ faults: { 0: UNCLEAR, 2: TRAIN, 4: MISSING }, extras: { 0: ['um'] }, tips })).toEqual([
    'train: The r sounded like l',
    'Too much stress: Say “leaves” more lightly, as the actor does',
    'in: Not heard',
    'The: Sounded unclear',
    'um: Not in the line',
  ]);
});

test('a run of missing words is one thing to fix, and the first', () => {
  expect(fixesFor({ faults: { 2: TRAIN, 5: MISSING, 6: MISSING } })).toEqual([
    'five minutes: Not heard',
    'train: The r sounded like l',
  ]);
});

test('a habit leads by its strong word, and does not take both places', () => {
  const faults = { 1: misspoken('last', 'L>R AE1 S T'), 2: TRAIN, 3: misspoken('leaves', 'L>R IY1 V Z') };
  expect(fixesFor({ faults, expected: '0011001' })).toEqual([
    'leaves: The l sounded like r',
    'train: The r sounded like l',
    'last: The l sounded like r',
  ]);
});

test('a sure fault comes before a doubtful one, and a typical one before an odd one', () => {
  const five = misspoken('five', 'F>P AY1 V');
  for (const train of [
    { ...misspoken('train', 'T R>W EY1 N'), confidence: 0.4 },
    misspoken('train', 'T>K R EY1 N'),
  ]) {
    expect(fixesFor({ faults: { 2: train, 5: five } })[0]).toBe('five: The f sounded like p');
  }
});

test('words that were run together share one fault', () => {
  const fault = { ...misspoken("i'll", 'AY1 L>'), heard: "i'll" };
  expect(fixesFor({ faults: { 0: fault, 1: fault } }, 'I will go.')).toEqual(['I will: The l was not heard']);
});

test('dots that differ are nothing to fix', () => {
  expect(fixesFor({ expected: '0110001', user: '1001100' })).toEqual([]);
});

test.each([
  [{}, 'Every word was clear, and close to the actor'],
  [{ faults: { 2: TRAIN } }, 'Your delivery was close to the actor'],
  [{ faults: { 2: MISSING } }, null],
  [{ tips: [FLAT] }, 'Every word was clear'],
  [{ source: 'typical' }, 'Every word was clear'],
  [{ source: 'typical', faults: { 2: TRAIN } }, null],
])('praise claims only what was measured (%#)', (take, praise) => {
  expect(praiseFor(scoreOf(LINE, take))).toBe(praise);
});

test.each([
  [33, 'Every word was clear'],
  [50, 'Every word was clear, and close to the actor'],
])('praise does not contradict a stress match of %i', (match, praise) => {
  const score = scoreOf(LINE);
  expect(praiseFor({ ...score, stress: { ...score.stress, match } })).toBe(praise);
});

test('one word is praised as one', () => {
  expect(praiseFor(scoreOf('train'))).toBe('That was clear, and close to the actor');
});

test('an attempt whose delivery was never measured is not called close to the actor', () => {
  expect(praiseFor({ ...scoreOf(LINE), delivery: null })).toBe('Every word was clear');
});
