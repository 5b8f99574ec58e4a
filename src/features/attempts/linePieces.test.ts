import fc from 'fast-check';

import { linePieces, scoredPieces, splitTurns } from '.';
import { MISSING, misspoken, scoreOf } from '../../../tests/fakes/results';

const textOf = (piece) => (piece.word ? piece.before + piece.word.text + piece.after : piece.unspoken);
const shown = (pieces) =>
  pieces.map((piece) => (piece.word ? textOf(piece) : `<${piece.unspoken}>`)).join(' ');
const wordsOf = (line, score) => scoredPieces(line, score).flatMap(({ word }) => word ?? []);

test.each([
  ['“Well,” he said...go!', '“Well,” he said... go!'],
  ['-MAN: Hello[sighs] — you.', '<-MAN:> Hello <[sighs]> <—> you.'],
  ['♪ [door slams] ♪', '<♪> <[door> <slams]> <♪>'],
])('punctuation stays with its word in %s', (line, pieces) => {
  expect(shown(linePieces(line))).toBe(pieces);
});

test('no character of a line is lost or shown twice', () => {
  const part = fc.constantFrom(...' \n.,-—"\'[]()♪가'.split(''), 'go', "I'll", 'MAN:', '$5.50', '...');
  fc.assert(
    fc.property(fc.array(part, { maxLength: 14 }), (parts) => {
      const line = parts.join('');
      expect(linePieces(line).map(textOf).join('')).toBe(line.replace(/\s/g, ''));
    }),
  );
});

test('a second speaker starts a row, and a dash inside a sentence does not', () => {
  expect(splitTurns(linePieces('- Wait - now? - Yes.')).map(shown)).toEqual([
    '<-> Wait <-> now?',
    '<-> Yes.',
  ]);
});

test('extras stand where they were said, and dots stay under their written words', () => {
  const line = "[sighs] I'll be back.";
  const score = scoreOf(line, {
    faults: { 0: MISSING },
    extras: { 1: ['um'], 3: ['today'] },
    expected: '001',
    user: '-01',
  });
  expect(shown(scoredPieces(line, score))).toBe("<[sighs]> I'll um be back. today");
  expect(wordsOf(line, score).map(({ position, stress }) => [position, stress?.user])).toEqual([
    [0, null],
    [null, undefined],
    [1, 0],
    [2, 1],
    [null, undefined],
  ]);
});

test('only the dots that cost points are ringed, and they give no advice', () => {
  const line = 'The last train leaves in five minutes.';
  const words = wordsOf(line, scoreOf(line, { expected: '0111011', user: '0100101' }));
  expect(words.flatMap(({ text, stress }) => (stress.unmatched ? [text, stress.unmatched] : []))).toEqual([
    'in',
    'user',
  ]);
  expect(words.flatMap(({ advice }) => advice)).toEqual([]);
});

test('a word carries each of its wrong sounds, and then its tips', () => {
  const score = scoreOf('Really?', {
    faults: { 0: misspoken('really', 'R>L IH1 L>R IY0') },
    tips: [{ kind: 'ending', at: 0, needs: 'rise' }],
  });
  expect(wordsOf('Really?', score)[0].advice.map(({ heard }) => heard)).toEqual([
    'The r sounded like l',
    'The l sounded like r',
    'The ending should rise',
  ]);
});

test('a take of a line that has since been edited shows its own words, tied to none of the new ones', () => {
  const words = wordsOf('Go home now.', { ...scoreOf('Go hme.'), delivery: null });
  expect(words.map(({ text, position, melody }) => [text, position, melody])).toEqual([
    ['Go', null, null],
    ['hme', null, null],
  ]);
});
