import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { inventedCues, smiOf, srtOf, vttOf } from '../../../scripts/lib/subtitleFiles';
import { readSubtitles } from '.';

const utf16 = (text) => Buffer.from(text, 'utf16le');
const UNICODE = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\ufeff${text}`),
  'UTF-16LE': utf16,
  'UTF-16LE with a mark': (text) => utf16(`\ufeff${text}`),
  'UTF-16BE': (text) => utf16(text).swap16(),
  'UTF-16BE with a mark': (text) => utf16(`\ufeff${text}`).swap16(),
};
const WESTERN = { ...UNICODE, 'windows-1252': createSinglebyteEncoder('windows-1252') };
const KOREAN = { ...UNICODE, CP949: createMultibyteEncoder('euc-kr') };

let rowCount = 0;
const LAYOUTS = {
  'as written': (text) => text,
  CRLF: (text) => text.replaceAll('\n', '\r\n'),
  CR: (text) => text.replaceAll('\n', '\r'),
  'CRLF converted twice': (text) => text.replaceAll('\n', '\r\r\n'),
  'mixed line ends': (text) => text.replaceAll('\n', () => (++rowCount % 3 ? '\r\n' : '\n')),
  'trailing spaces': (text) => text.replaceAll('\n', ' \t\n'),
  indented: (text) => text.replaceAll('\n', '\n  '),
  'extra blank rows': (text) => `\n\n${text.replaceAll('\n\n', '\n\n\n\n')}\n\n`,
  'no blank rows': (text) => text.replaceAll('\n\n', '\n'),
  'no last line end': (text) => text.trimEnd(),
  'doubled spaces': (text) => text.replaceAll(' ', '  '),
  'an end-of-file mark': (text) => `${text}\x1a`,
};

const cues = inventedCues(16);
const plain = (english) => english.replace(/<\/?i>/g, '').replace('\n', ' ');
// CP949 has no "é".
const koreanCues = cues.map((cue) => ({ ...cue, english: cue.english.replace('é', 'e') }));

describe.each([
  { format: 'srt', text: srtOf(cues), source: cues, encodings: WESTERN },
  { format: 'vtt', text: vttOf(cues), source: cues, encodings: WESTERN },
  { format: 'smi', text: smiOf(koreanCues), source: koreanCues, encodings: KOREAN },
])('$format', ({ format, text, source, encodings }) => {
  const lines = source.map(({ startMs, endMs, english, korean }) => ({
    startMs,
    endMs,
    textEn: plain(english),
    textKo: format === 'smi' ? korean : null,
  }));

  test.each(Object.keys(encodings))('gives the same lines in %s, however it is laid out', (encoding) => {
    for (const [layout, layOut] of Object.entries(LAYOUTS)) {
      const result = readSubtitles(encodings[encoding](layOut(text)));
      expect({ layout, ...result }).toEqual({ layout, format, lines, skippedCues: 0 });
    }
  });
});

test.each(['UTF-8', 'windows-1252'])('finds the only accent at the end of a long %s file', (encoding) => {
  const long = inventedCues(1500).map((cue) => ({ ...cue, english: 'And then there is the other thing.' }));
  long.at(-1).english = 'It is at the café in the station.';
  const { lines } = readSubtitles(WESTERN[encoding](srtOf(long)));
  expect(lines.at(-1).textEn).toBe('It is at the café in the station.');
});

test.each([
  [
    'a banner of symbols',
    (smi) => smi.replace('<HEAD>', `<HEAD><!--${'\n★━━━━━━━━━━━━━━━━━━★'.repeat(12)}-->`),
  ],
  [
    'English with curly quotes',
    (smi) =>
      smiOf(koreanCues.map((cue) => ({ ...cue, english: 'That’s the thing, isn’t it', korean: '' }))) + smi,
  ],
])('CP949 is recognised when the file opens with %s', (_, open) => {
  const film = inventedCues(300).map((cue) => ({ ...cue, english: 'And then we went to the station.' }));
  const { lines } = readSubtitles(KOREAN.CP949(open(smiOf(film))));
  expect(lines.at(-1).textKo).toBe(film.at(-1).korean);
});
