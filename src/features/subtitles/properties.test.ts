import fc from 'fast-check';

import { inventedCues, smiOf, srtOf, vttOf } from '../../../scripts/lib/subtitleFiles';
import { mendOcr } from '../wording/ocr';
import { parseSubtitles, readSubtitles } from '.';

const SEEDED = { seed: 20270106, numRuns: 400 };
const WRITERS = [srtOf, vttOf, smiOf];
const PIECES = [
  ...['WEBVTT', 'NOTE', '00:00:01,000', '00:02.5', '99:99:99,999', ' --> ', '1', '\n', '\r', ' ', '\0', ':'],
  ...['<SYNC Start=', '<SYNC ', '500', '>', '<', '<P Class=KRCC>', '<P ', '<!--', '-->', '</BODY>', '<br>'],
  ...[
    '<i>',
    '<font ',
    '<rt>',
    '<v ',
    '{\\',
    '}',
    '.A{',
    '&nbsp;',
    '&#x110000;',
    '&',
    'Hello',
    '안녕',
    '\ud800',
  ],
];

function expectSound(result) {
  if (result.error)
    return expect(['empty', 'unparseable', 'no-english', 'too-large']).toContain(result.error);
  expect(result.lines).not.toHaveLength(0);
  const unsound = result.lines.filter(
    ({ startMs, endMs, textEn, textKo }, index) =>
      !(Number.isSafeInteger(startMs) && Number.isSafeInteger(endMs) && endMs > startMs) ||
      startMs < (result.lines[index - 1]?.startMs ?? 0) ||
      !/^\S(.*\S)?$/.test(textEn) ||
      textKo === '',
  );
  expect(unsound).toEqual([]);
}

test('any bytes give sound lines or a named error', () => {
  const bytes = fc.uint8Array({ maxLength: 600, size: 'max' });
  fc.assert(
    fc.property(bytes, (file) => expectSound(readSubtitles(file))),
    SEEDED,
  );
});

test('so does any jumble of subtitle syntax', () => {
  const pieces = fc.array(fc.constantFrom(...PIECES), { maxLength: 80, size: 'max' });
  const opening = fc.constantFrom(
    '',
    '00:01,0 --> 00:02,0\n',
    'WEBVTT\n00:01.0 --> 00:02.0\n',
    '<SYNC Start=1>',
  );
  fc.assert(
    fc.property(opening, pieces, (first, rest) => expectSound(parseSubtitles(first + rest.join('')))),
    SEEDED,
  );
});

test('so does a good file with damaged bytes or a lost end', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 20 });
  fc.assert(
    fc.property(fc.constantFrom(...WRITERS), damage, fc.nat(1500), (write, changes, length) => {
      const bytes = Buffer.from(write(inventedCues(8)));
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      expectSound(readSubtitles(bytes.subarray(0, 100 + length)));
    }),
    SEEDED,
  );
});

test('any dialogue without OCR faults and any times come back as they were written', () => {
  const english = fc
    .stringMatching(/^[A-Za-z]{1,9}( [\w'",.!?;%é-]{1,9}){0,6}$/)
    .filter((text) => mendOcr(text) === text);
  const spans = fc.array(fc.tuple(fc.nat(60_000), fc.integer({ min: 1, max: 9000 }), english), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.constantFrom(...WRITERS), spans, (write, rows) => {
      let endMs = 0;
      const cues = rows.map(([gap, length, text]) => {
        const startMs = endMs + gap;
        endMs = startMs + length;
        return { startMs, endMs, english: text, korean: '네' };
      });
      const { lines } = parseSubtitles(write(cues));
      expect(lines.map((line) => [line.startMs, line.endMs, line.textEn])).toEqual(
        cues.map((cue) => [cue.startMs, cue.endMs, cue.english]),
      );
    }),
    SEEDED,
  );
});

// At this length a pattern that backtracks over the whole run would take minutes.
test.each([
  '00:01,0 --> 00:02,0\n',
  'WEBVTT\n00:01.0 --> 00:02.0\n<00:01.5>',
  '<SAMI>',
  '<SYNC Start=1>',
  '<SYNC Start=1><P ',
  '<SYNC ',
])('a long run of any one piece after %j is read to its end', (opening) => {
  for (const piece of PIECES) expectSound(parseSubtitles(opening + piece.repeat(300_000 / piece.length)));
});
