import { expect, test } from '@playwright/test';

import { readModelFile } from '../../scripts/lib/modelFiles';
import { type Dictionary, loadDictionary } from '../../src/engine/recogniser/sounds/dictionary';

let dictionary: Dictionary;
test.beforeAll(async () => {
  dictionary = await loadDictionary(readModelFile);
});

const sounds = (word: string) => dictionary.soundsOf(word).map((phones) => phones.join(' '));

test('the dictionary gives every listed pronunciation', () => {
  expect(sounds('read')).toEqual(['R EH1 D', 'R IY1 D']);
  expect(sounds('a')).toEqual(['AH0', 'EY1']);
  expect(sounds("'em")).toEqual(['AH0 M']);
});

test('unlisted words are built from their stems, or sounded out', () => {
  expect(sounds("plumbin'")).toEqual(['P L AH1 M IH0 N']);
  expect(sounds("toaster'll")).toEqual(['T OW1 S T ER0 AH0 L']);
  expect(sounds("zorblat's")).toContain('Z AO R B L AE T S');
  expect(sounds('한국')).toHaveLength(1);
});
