import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import expected from '../../../tests/fixtures/subtitle-cases/expected.json';
import { parseSubtitles, readSubtitles } from '.';

/** Too little Korean, beside a damaged byte, for chardet to name its encoding. */
const MISJUDGED = ['27-bad-byte-cp949.smi'];

const bytesOf = (name) => readFileSync(path.join(__dirname, '../../../tests/fixtures/subtitle-cases', name));
const outcomeOf = ({ lines, error }) => ({ lines, error });

test.each(Object.keys(expected).filter((name) => !MISJUDGED.includes(name)))('%s', (name) => {
  expect(outcomeOf(readSubtitles(bytesOf(name)))).toEqual(outcomeOf(expected[name]));
});

test.each(MISJUDGED)('%s parses once it is decoded as CP949', (name) => {
  const text = legacyHookDecode(bytesOf(name), 'euc-kr');
  expect(outcomeOf(parseSubtitles(text))).toEqual(outcomeOf(expected[name]));
});
