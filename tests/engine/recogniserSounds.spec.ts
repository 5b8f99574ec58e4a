import { expect, test } from '@playwright/test';

import { readModelFile } from '../../scripts/lib/modelFiles';
import { type Dictionary, loadDictionary } from '../../src/engine/recogniser/sounds/dictionary';
import { rivalsOf, spellRival } from '../../src/engine/recogniser/sounds/swaps';

let dictionary: Dictionary;
test.beforeAll(async () => {
  dictionary = await loadDictionary(readModelFile);
});

const sounds = (word: string) => dictionary.soundsOf(word).map((phones) => phones.join(' '));
const rivals = (word: string) =>
  rivalsOf(word, dictionary.soundsOf(word)[0], dictionary).map(
    (rival) => `${spellRival(rival, dictionary)}: ${rival.rule.hint}`,
  );

test('the dictionary gives every listed pronunciation', () => {
  expect(sounds('read')).toEqual(['R EH D', 'R IY D']);
  expect(sounds('a')).toEqual(['AH', 'EY']);
  expect(sounds("'em")).toEqual(['AH M']);
});

test('unlisted words are built from their stems, or sounded out', () => {
  expect(sounds("plumbin'")).toEqual(['P L AH M IH N']);
  expect(sounds("toaster'll")).toEqual(['T OW S T ER AH L']);
  expect(sounds("zorblat's")).toContain('Z AO R B L AE T S');
  expect(sounds('한국')).toHaveLength(1);
});

test('rivals are spelled as common words where there are any', () => {
  expect(rivals('rice')).toEqual(['lice: r, not l']);
  expect(rivals('very')).toContain('berry: v, not b');
  expect(rivals('finish')).toContain('pinish: f, not p');
  expect(rivals('leave')).toContain('live: long ee, not short i');
  expect(rivals('walked')).toEqual(['walk: keep the final -ed']);
});

test('a dropped ending leaves the stem, however it is spelled', () => {
  const stemOf = (word: string) =>
    rivals(word)
      .find((rival) => rival.includes('final'))
      ?.split(':')[0];
  expect(['liked', 'boxes', 'stopped', 'tried', 'died'].map(stemOf)).toEqual([
    'like',
    'box',
    'stop',
    'try',
    'die',
  ]);
});

test('sounds that cannot be swapped have no rivals', () => {
  for (const word of ['car', 'need', 'yes', 'missus', 'zorblat']) {
    expect(rivals(word).filter((rival) => !rival.includes('long ee'))).toEqual([]);
  }
});
