import { adviseOnDelivery, adviseOnWord, hintFor } from '.';
import { MISSING, misspoken, scoreOf } from '../../../tests/fakes/results';
import { HOW_TO_SAY } from './articulation';

const remedyFor = (spelling, notation) => adviseOnWord(misspoken(spelling, notation))[0].remedy;

test.each([
  ['train', 'T R>L EY1 N', 'The r sounded like l'],
  ['they', 'DH>D EY1', 'The th sounded like d'],
  ['they', 'DH>TH EY1', 'The /ð/ sounded like /θ/'],
  ['leaves', 'L IY1 V Z>S', 'The /z/ sounded like /s/'],
  ['live', 'L IH1>IY V', 'The /ɪ/ sounded like /iː/, as in “see”'],
  ['last', 'L AE1 S T>', 'The t was not heard'],
  ['walked', 'W AO1 K T>', 'The /t/ was not heard'],
  ['think', 'TH>? IH1 NG K', 'The th was unclear'],
  ['desk', 'D EH1 S K >AH', 'An extra vowel made it “desk-uh”'],
  ['lunch', 'L AH1 N CH >IY', 'An extra vowel made it “lunch-ee”'],
  ['stop', 'S >UH T AA1 P', 'An extra vowel came after the s'],
  ['time', 'T AY1 M >Z', 'An extra /z/ came after the m'],
])('%s said as %s: %s', (spelling, notation, hint) => {
  expect(hintFor(misspoken(spelling, notation))).toBe(hint);
});

test('another word is named only when it was clearly said', () => {
  const word = { status: 'mispronounced', expected: 'fresh', heard: 'praising' };
  expect(hintFor({ ...word, finding: { kind: 'other-words' } })).toBe('Sounded like “praising”');
  expect(hintFor({ ...word, finding: { kind: 'unclear' } })).toBe('Sounded unclear');
});

test('a hint that was stored as a sentence is shown as it was', () => {
  const finding = { kind: 'worded', hint: 'rice sounded like lice' };
  expect(hintFor({ status: 'mispronounced', finding })).toBe('rice sounded like lice');
});

test('only a mispronounced word has a hint', () => {
  expect([{ status: 'correct' }, MISSING, { status: 'extra' }].map(hintFor)).toEqual([null, null, null]);
});

test.each([
  ['five', 'F>P AY1 V', /lips never close, unlike ㅍ/],
  ['zoo', 'Z>JH UW1', /never stops the air, unlike ㅈ/],
  ['bag', 'B AE1 G>K', /vowel before it longer/],
  ['back', 'B AE1 K>G', /vowel before it short/],
  ['come', 'K>G AH1 M', /puff of air/],
  ['light', 'L>? AY1 T', /빨리/],
  ['milk', 'M IH1 L> K', /back of your tongue/],
  ['wood', 'W> UH1 D', /tighter than for 우/],
  ['year', 'Y> IH1 R', /higher than for 이/],
  ['walked', 'W AO1 K T>', /-ed with a light \/t\//],
  ['walked', 'W AO1 K >IH T', /e of this -ed is silent/],
  ['leaves', 'L IY1 V Z>', /last s buzzes/],
  ['desk', 'D EH1 S K >AH', /into 으/],
  ['lunch', 'L AH1 N CH >IY', /into 이/],
  ['time', 'T AY1 M >Z', /-s/],
])('the tip for %s said as %s fits the fault and its place', (spelling, notation, tip) => {
  expect(remedyFor(spelling, notation)).toMatch(tip);
});

test.each([
  ['spin', 'S P>B IH1 N', /puff|ㅍ/],
  ['bed', 'B EH1 D>', /-ed/],
  ['need', 'N IY1 D>', /-ed/],
  ['more', 'M AO1>AA R', /어/],
  ['about', 'AH0>AA B AW1 T', /아/],
])('the tip for %s said as %s teaches no rule that does not hold there', (spelling, notation, rule) => {
  expect(remedyFor(spelling, notation)).not.toMatch(rule);
});

test('every fault of every phone, anywhere in a word, is worded and gets one sentence', () => {
  const phones = Object.keys(HOW_TO_SAY);
  expect(phones).toHaveLength(39);
  const faults = phones.flatMap((phone) => [
    `>${phone}`,
    ...['', '?', ...phones].map((heard) => `${phone}>${heard}`),
  ]);
  const badlyWorded = faults
    .flatMap((fault) => [`${fault} AA1`, `S ${fault} T`, `AA1 ${fault}`])
    .flatMap((notation) => adviseOnWord(misspoken('word', notation)))
    .filter(
      ({ heard, remedy }) => /undefined|null|\/\//.test(heard + remedy) || !/^[A-Z][^.]+\.$/.test(remedy),
    );
  expect(badlyWorded).toEqual([]);
});

test.each([
  [{ kind: 'stress', at: 3, needs: 'more' }, 'Make “seat” longer and stronger'],
  [{ kind: 'stress', at: 1, needs: 'less' }, 'Say “me” more lightly'],
  [{ kind: 'ending', at: 3, needs: 'rise' }, 'Lift your voice at the end of “seat”'],
  [{ kind: 'ending', at: 3, needs: 'fall' }, 'Let your voice drop on “seat”'],
  [{ kind: 'pause', at: 2 }, 'Run straight on from “me” to “a”'],
  [{ kind: 'flat', at: null }, 'Let your pitch rise and fall on the strong words'],
  [{ kind: 'slow', at: null }, 'Speed up and run the words together'],
  [{ kind: 'fast', at: null }, 'Slow down and give the strong words time'],
])('%j says what to do, and mentions an actor only when there is one', (tip, action) => {
  const remedyWith = (source) =>
    adviseOnDelivery(tip, scoreOf('Save me a seat.', { source, extras: { 1: ['uh'] } })).remedy;
  expect(remedyWith('actor')).toBe(`${action}, as the actor does.`);
  expect(remedyWith('typical')).toBe(`${action}.`);
});
