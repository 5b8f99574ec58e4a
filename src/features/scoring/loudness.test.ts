import { cannedAudio } from '../../../tests/fakes/cannedSpeech';
import { measureStress } from './loudness';

const windows = (...ranges) => ranges.map(([startMs, endMs]) => ({ startMs, endMs }));

it('does not let a short, loud word outweigh a full one', () => {
  expect(measureStress(cannedAudio([0.5, 0.3]), windows([340, 400], [400, 800]))).toEqual([0, 1]);
});

it('takes a long word’s peak, not its mean', () => {
  expect(measureStress(cannedAudio([0.3, 0.4, 0, 0]), windows([0, 400], [400, 1600]))).toEqual([0, 1]);
});

it('gives a tie to the longer word', () => {
  expect(measureStress(cannedAudio([0.3, 0.3]), windows([0, 320], [400, 800]))).toEqual([0, 1]);
});

it.each([
  [1, 1],
  [3, 1],
  [4, 2],
  [6, 2],
  [7, 3],
  [10, 4],
])('makes %i words have %i strong', (count, strong) => {
  const all = windows(...Array.from({ length: count }, (_, at) => [at * 400, at * 400 + 400]));
  expect(measureStress(cannedAudio(Array(count).fill(0.2)), all).filter(Boolean)).toHaveLength(strong);
});
