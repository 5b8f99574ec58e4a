import { inventedCues, smiOf, srtOf, vttOf } from '../../../scripts/lib/subtitleFiles';
import { parseSubtitles, readSubtitles } from '.';

const stamp = (seconds) => new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23);
const timed = (...cues) =>
  cues.map(([start, end, text]) => `${stamp(start)} --> ${stamp(end)}\n${text}\n`).join('\n');
const synced = (className, ...syncs) =>
  syncs
    .map(([start, text]) => `<SYNC Start=${start * 1000}><P Class=${className}>${text || '&nbsp;'}\n`)
    .join('');

const read = (text) =>
  parseSubtitles(text).lines.map(({ startMs, endMs, textEn, textKo }) =>
    [startMs / 1000, endMs / 1000, textEn, textKo].filter((field) => field !== null),
  );

describe('text', () => {
  test.each([
    ['[door slams] MAN 2: - Hi. - ♪', '[door slams] MAN 2: - Hi. - ♪'],
    ['Read <Title> after <a long pause>.', 'Read <Title> after <a long pause>.'],
    ['<ruby>Sensei<rt>teacher</rt></ruby> is here.', 'Sensei is here.'],
    ['&lrm;Too\u200b   far&nbsp;apart', 'Too far apart'],
    ['One<br>two\\Nthree', 'One two three'],
    ['Q&copy and &amp;lt;i&amp;gt;', 'Q&copy and &lt;i&gt;'],
    ["'); DROP TABLE lines; --", "'); DROP TABLE lines; --"],
    ['10:30 is fine --> really', '10:30 is fine --> really'],
    ["<i>l' m</i> sure it wiII.", "I'm sure it will."],
    ['He wrote <SYNC Start=5> on it', 'He wrote on it'],
  ])('%j reads as %j', (written, shown) => {
    expect(read(timed([1, 2, written]))).toEqual([[1, 2, shown]]);
  });

  test('WebVTT drops unknown tags, and keeps text that a blank row parted from its timing', () => {
    expect(
      read(`WEBVTT\n\n${timed([1, 2, '<odd>Hi<br>there'], [3, 4, '\nLate'], [5, 6, '\nNOTE no'])}`),
    ).toEqual([
      [1, 2, 'Hi there'],
      [3, 4, 'Late'],
    ]);
  });

  test('rolling captions give each row once, and other repeats stay', () => {
    const rolling = timed(
      [1, 2, ' \nso<00:00:01.500><c> then</c>'],
      [2, 2.01, 'so then\n '],
      [2.01, 4, 'so then\nwe<00:00:03.000><c> left</c>'],
    );
    expect(read(`WEBVTT\n\n${rolling}`)).toEqual([
      [1, 2, 'so then'],
      [2.01, 4, 'we left'],
    ]);
    expect(read(`WEBVTT\n\n${timed([1, 2, 'No.'], [2, 3, 'No.\nStop.'])}`)[1]).toEqual([2, 3, 'No. Stop.']);
  });
});

describe('times', () => {
  test.each([
    ['00:00:01,04 --> 00:00:02,5', 1.04, 2.5],
    ['00:00:01:250 -> 00:00:02:750', 1.25, 2.75],
    ['00:00:01,0004 –> 00:00:02,9996', 1, 3],
  ])('%s', (row, start, end) => {
    expect(read(`${row}\nHi`)).toEqual([[start, end, 'Hi']]);
  });

  test('a cue with no length ends at the next start, or after 2 s', () => {
    expect(read(timed([1, 1, 'A'], [2, 0, 'B'], [9, 10, 'C']))).toEqual([
      [1, 2, 'A'],
      [2, 4, 'B'],
      [9, 10, 'C'],
    ]);
  });

  test('only exact duplicates are merged', () => {
    expect(read(timed([1, 2, 'A'], [1, 2, 'B'], [1, 2, 'A'], [3, 4, 'A'])).map((line) => line[2])).toEqual([
      'A',
      'B',
      'A',
    ]);
  });

  test('one line repeated over touching cues is listed once, with all its Korean', () => {
    expect(read(timed([1, 2, 'A'], [2, 3, '<i>A</i>'], [3.1, 4, 'A'], [4.101, 5, 'A']))).toEqual([
      [1, 4, 'A'],
      [4.101, 5, 'A'],
    ]);
    expect(read(synced('CC', [1, 'Hi<br>안녕'], [2, 'Hi<br>안녕'], [3, 'Hi<br>친구'], [4]))).toEqual([
      [1, 4, 'Hi', '안녕 친구'],
    ]);
  });

  test('cues with broken times are skipped and counted, and their text joins no other', () => {
    const srt = `1\n${timed([1, 2, 'A'])}\n2\n00:0x:03,000 --> 00:00:04,000\nLost\n\n3\n${timed([5, 6, 'B'])}`;
    const smi = `${synced('EN', [1, 'A'], [2])}<SYNC Start=x><P Class=EN>Lost${synced('EN', [5, 'B'], [6])}`;
    for (const text of [srt, smi]) {
      expect(read(text)).toEqual([
        [1, 2, 'A'],
        [5, 6, 'B'],
      ]);
      expect(parseSubtitles(text).skippedCues).toBe(1);
    }
  });

  test('an SMI cue ends at the next SYNC of its class, and the last after 4 s', () => {
    const smi =
      synced('EN', [1, 'Hi']) + synced('KR', [1.1, '안녕']) + synced('EN', [3, 'Bye']) + synced('KR', [3]);
    expect(read(smi)).toEqual([
      [1, 3, 'Hi', '안녕'],
      [3, 7, 'Bye'],
    ]);
  });

  test('a SYNC with no class in the Korean run does not cut the English', () => {
    expect(read(`${synced('KR', [1, '안녕'])}<SYNC Start=2000>${synced('EN', [1, 'Hi'], [3])}`)).toEqual([
      [1, 3, 'Hi', '안녕'],
    ]);
  });
});

describe('languages', () => {
  test('Korean is joined, borrowed or dropped by overlap', () => {
    const korean = synced('KRCC', [1, '하나'], [2, '둘'], [3], [5, '셋'], [9], [20, '넷'], [21]);
    const english = synced('ENCC', [1, 'A'], [3], [5, 'B'], [8, 'C'], [9.5, 'D'], [11]);
    expect(read(korean + english).map((line) => line[3])).toEqual(['하나 둘', '셋', '셋', undefined]);
  });

  test('the script outranks a misleading class', () => {
    const smi =
      synced('ENCC', [1, '안녕'], [2]) +
      synced('ENUSCC', [1, 'こんにちは'], [2]) +
      synced('KRCC', [1, 'Hi'], [2]);
    expect(read(smi)).toEqual([[1, 2, 'Hi', '안녕']]);
  });

  test('of two English tracks the longer is taken', () => {
    expect(read(synced('ENCC', [1, 'A'], [2]) + synced('EGCC', [1, 'B'], [2, 'C'], [3]))).toHaveLength(2);
  });

  test.each([
    ['in one SRT cue', timed([1, 2, '안녕\nHi'])],
    ['in twin SRT cues', timed([1, 2, '안녕'], [1, 2, 'Hi'])],
    ['in one SMI class', synced('KRCC', [1, 'Hi<br>안녕'], [2])],
    [
      'in two SMI files pasted together',
      ['안녕', 'Hi']
        .map(
          (text, n) =>
            `<SAMI><HEAD><TITLE>T</TITLE></HEAD><BODY>${synced(`C${n}`, [1, text], [2])}</BODY></SAMI>`,
        )
        .join(''),
    ],
  ])('both languages %s are parted', (_, text) => {
    expect(read(text)).toEqual([[1, 2, 'Hi', '안녕']]);
  });

  test('an English line may quote a Korean word', () => {
    expect(read(timed([1, 2, 'She said 안녕 and walked out.']))).toEqual([
      [1, 2, 'She said 안녕 and walked out.'],
    ]);
  });

  test.each(['안녕하세요', 'Привет', 'Ïðèâåò'])('%s with one English credit has no English', (word) => {
    const srt = timed([0, 1, 'Synced by a fan'], [1, 2, word], [2, 3, word], [3, 4, word]);
    expect(parseSubtitles(srt)).toEqual({ error: 'no-english' });
  });
});

describe('refusals', () => {
  test.each([
    [' \r\n', 'empty'],
    ['1\n00:00:01,000 --> 00:00:02,000\n', 'empty'],
    ['<SAMI><BODY></BODY></SAMI>', 'empty'],
    ['[Events]\nDialogue: 0,0:00:01.00,0:00:02.00,Default,,0,0,0,,Hi', 'unparseable'],
    ['[10][20]Go 1 -> 2', 'unparseable'],
    ['1\n00:0x:01,000 --> 00:00:02,000\nHi', 'unparseable'],
  ])('%j is %s', (text, error) => {
    expect(parseSubtitles(text)).toEqual({ error });
  });

  test.each([srtOf, vttOf, smiOf])('20,000 cues are read and one more is refused (%p)', (write) => {
    const cues = inventedCues(20_001);
    expect(parseSubtitles(write(cues.slice(1))).lines).toHaveLength(20_000);
    expect(parseSubtitles(write(cues))).toEqual({ error: 'too-large' });
  });

  test('a cue of 1,000 characters is read and a longer one is refused, with its time', () => {
    expect(read(timed([1, 2, 'a'.repeat(1000)]))).toHaveLength(1);
    expect(parseSubtitles(timed([1, 2, 'Hi'], [3, 4, 'word '.repeat(20_000)]))).toEqual({
      error: 'too-large',
      longCueAtMs: 3000,
    });
  });

  test('a file over 10 MB is refused', () => {
    expect(readSubtitles(new Uint8Array(10 * 1024 * 1024 + 1))).toEqual({ error: 'too-large' });
  });
});
