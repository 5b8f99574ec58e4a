import { classOf } from '../sounds/phones';
import { alignLattice, alignWords } from './align';
import { OUTPUT_COUNT, PhoneScores } from './phoneScores';

/** Scores in which each frame is plainly one phone; a dot is silence. */
function frames(phones: string) {
  const classes = phones.split(' ').map(classOf);
  const outputs = new Float32Array(classes.length * OUTPUT_COUNT);
  classes.forEach((phone, frame) => (outputs[frame * OUTPUT_COUNT + phone] = 10));
  return new PhoneScores(outputs);
}

const word = (...ways: string[]) => ways.map((phones) => phones.split(' '));
const [BE, BACK] = [word('B IY'), word('B AE K')];
const spans = ({ path }) => path.map(({ place }) => place && [place.start, place.end]);

test('places words and their phones between pauses', () => {
  const alignment = alignWords(frames('. . B IY IY . B AE AE K .'), [BE, BACK]);
  expect(alignment.score).toBe(0);
  expect(spans(alignment)).toEqual([
    [2, 5],
    [6, 10],
  ]);
  expect(alignment.path[1].place.phones[1]).toEqual({ phone: 'AE', start: 7, end: 9 });
});

test('leaves out words that were not said, at either end', () => {
  const alignment = alignWords(frames('. B IY .'), [word('AY L'), BE, BACK], { skipCost: 4 });
  expect(spans(alignment)).toEqual([null, [1, 3], null]);
  expect(alignment.score).toBe(-8);
});

test('sets aside speech that belongs to no word', () => {
  const alignment = alignWords(frames('B IY S OW OW B AE K'), [BE, BACK], { strayCost: 1 });
  expect(alignment.strays).toEqual([{ node: 1, start: 2, end: 5 }]);
});

test('takes the reading that was spoken', () => {
  const arcs = [
    { from: 0, to: 1, sounds: word('AY L'), bonus: 2 },
    { from: 0, to: 2, sounds: word('AY') },
    { from: 2, to: 1, sounds: word('W AH L', 'W IH L') },
  ];
  const taken = (phones: string) => alignLattice(frames(phones), arcs, 1, {}).path.map(({ arc }) => arc);
  expect(taken('AY AY L')).toEqual([0]);
  expect(taken('AY W IH L')).toEqual([1, 2]);
});

test('gives no path when there are fewer frames than phones', () => {
  expect(alignWords(frames('B AE'), [BACK])).toEqual({ score: -Infinity, path: [], strays: [] });
});
