import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

import { inventedCues, srtOf } from '../../../scripts/lib/subtitleFiles';
import { createMemoryFileStore } from '../../../tests/fakes/memoryFileStore';
import { openTestDatabase } from '../../../tests/fakes/sqlJsDatabase';
import { checkSubtitleName, checkVideoName, createImporter, titleFromFileName } from '.';
import { sampleFiles } from './sampleFiles';

jest.mock('./sampleFiles', () => ({ sampleFiles: jest.fn() }));

const projectFile = (name) => readFileSync(path.join(__dirname, '../../..', name));
const film = (name) => projectFile(`tests/fixtures/films/${name}`);
const fairPlay = Buffer.from(film('plain.mov').toString('latin1').replace('mp4a', 'drms'), 'latin1');
const SRT = srtOf(inventedCues(120));

// The first import also compiles the parsers and mediabunny.
jest.setTimeout(60_000);

async function setUp(options?) {
  const files = createMemoryFileStore(options);
  const { movies, sql } = await openTestDatabase();
  const importer = createImporter({ files, movies, newId: randomUUID });
  const request = (changes?) => ({
    title: 'A Film',
    video: files.offer('film.mp4', film('plain.mp4')),
    subtitles: files.offer('film.srt', SRT),
    ...changes,
  });
  const contents = async () => ({
    files: [...files.stored.keys()].sort(),
    ...(
      await sql.getAllAsync('SELECT (SELECT count(*) FROM movies) AS movies, count(*) AS lines FROM lines')
    )[0],
  });
  return { files, movies, importer, request, contents };
}
const NOTHING = { files: [], movies: 0, lines: 0 };

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

test('stores the film, its subtitles and its lines', async () => {
  const { importer, movies, request, contents } = await setUp();
  const { movie, notices } = await importer.importMovie(request());

  expect(movie).toMatchObject({
    title: 'A Film',
    videoFormat: 'mp4',
    subtitleFormat: 'srt',
    hasKorean: false,
  });
  expect(movie.durationMs).toBeCloseTo(130_000, -3);
  expect(notices).toEqual([]);
  expect(await movies.find(movie.id)).toEqual(movie);
  expect(await contents()).toEqual({
    files: [`subtitles/${movie.id}`, movie.videoPath],
    movies: 1,
    lines: 120,
  });
});

test.each([
  ['plain.mov', 'mov', expect.any(Number)],
  ['plain.mkv', 'mkv', null],
])('imports %s, named after its file when it has no title', async (name, videoFormat, durationMs) => {
  const { files, importer, request } = await setUp();
  const { movie } = await importer.importMovie(request({ title: ' ', video: files.offer(name, film(name)) }));
  expect(movie).toMatchObject({ title: 'plain', videoFormat, durationMs });
});

test.each(
  [
    ['video', 'film.avi', film('plain.mp4'), /not a supported video/],
    ['video', 'film.mp4', film('protected.mp4'), /copy-protected/],
    ['video', 'film.mov', fairPlay, /copy-protected/],
    ['video', 'film.mp4', film('ac3.mp4'), /cannot play the video’s AC-3 audio/],
    ['video', 'film.mp4', film('no-audio.mp4'), /no sound/],
    ['video', 'film.mp4', film('junk.mp4'), /could not be read/],
    ['video', 'film.mp4', '', /could not be read/],
    ['video', 'film.mkv', '', /could not be read. It may be empty/],
    ['video', 'film.mkv', film('junk.mp4'), /could not be read/],
    ['video', 'film.mp4', film('plain.mp4').subarray(0, 100_000), /incomplete/],
    ['subtitles', 'film.ass', SRT, /not a supported subtitle file/],
    ['subtitles', 'film.srt', '', /is empty/],
    ['subtitles', 'film.srt', 'Not found', /could not be read as SRT/],
    ['subtitles', 'film.smi', '<SYNC Start=1>안녕하세요', /no English/],
    [
      'subtitles',
      'film.srt',
      `0:01:02,5 --> 0:01:04,0\n${'so '.repeat(30_000)}`,
      /at 1:02.5 is too long.*1,000 char/,
    ],
    ['subtitles', 'film.srt', new Uint8Array(11e6), /too large.*10 MB and 20,000 cues/],
  ].map(([part, name, content, message]) => ({ part, name, content, message })),
)('refuses $part with $message and leaves nothing', async ({ part, name, content, message }) => {
  const { files, importer, request, contents } = await setUp();
  await expect(importer.importMovie(request({ [part]: files.offer(name, content) }))).rejects.toThrow(
    message,
  );
  expect(await contents()).toEqual(NOTHING);
  expect(files.usage.openReaders).toBe(0);
});

test('says how much space to free, before copying', async () => {
  const { importer, request, contents } = await setUp({ capacity: 1e9 });
  const { video } = request();
  await expect(importer.importMovie(request({ video: { ...video, size: 4e9 } }))).rejects.toThrow(
    /Free 3.1 GB/,
  );
  expect(await contents()).toEqual(NOTHING);
});

test('says when a picked file has gone', async () => {
  const { importer, request } = await setUp();
  const video = { name: 'film.mp4', uri: 'picked://gone', size: 1 };
  await expect(importer.importMovie(request({ video }))).rejects.toThrow(/“film.mp4” could not be opened/);
});

test.each([
  ['database or disk is full', /not enough storage space/],
  ['database is locked', /could not be saved \(database is locked\)/],
])('removes its files when SQLite says "%s"', async (cause, message) => {
  const { importer, movies, request, contents } = await setUp();
  jest.spyOn(movies, 'add').mockRejectedValue(new Error(cause));
  await expect(importer.importMovie(request())).rejects.toThrow(message);
  expect(await contents()).toEqual(NOTHING);
});

test('a film that is moved in is still there for a retry, whatever failed', async () => {
  const { files, importer, movies, request, contents } = await setUp();
  const video = { ...request().video, isOwnCopy: true };
  await expect(importer.importMovie(request({ video, subtitles: files.offer('a.srt', '') }))).rejects.toThrow(
    /empty/,
  );
  jest.spyOn(movies, 'add').mockRejectedValueOnce(new Error('database is locked'));
  await expect(importer.importMovie(request({ video }))).rejects.toThrow(/could not be saved/);
  expect(await contents()).toEqual(NOTHING);
  await expect(importer.importMovie(request({ video }))).resolves.toHaveProperty('movie.videoFormat', 'mp4');
});

test('a refused film that was moved in is refused for the same reason again', async () => {
  const { files, importer, request } = await setUp();
  const video = { ...files.offer('a.mp4', film('protected.mp4')), isOwnCopy: true };
  await expect(importer.importMovie(request({ video }))).rejects.toThrow(/copy-protected/);
  await expect(importer.importMovie(request({ video }))).rejects.toThrow(/copy-protected/);
});

test('loads the bundled sample once, however often it is asked', async () => {
  const { files, importer, contents } = await setUp();
  const [video, subtitles] = ['sample.mp4', 'subtitles.smi'].map((name) =>
    files.offer(name, projectFile(`assets/sample/${name}`)),
  );
  sampleFiles.mockResolvedValue({ title: 'Sample', video, subtitles });

  const [first, second] = await Promise.all([importer.importSample(), importer.importSample()]);
  expect([second, await importer.importSample()]).toEqual([first, first]);
  expect(first).toMatchObject({ isSample: true, hasKorean: true, subtitleFormat: 'smi' });
  expect(await contents()).toMatchObject({ movies: 1, lines: 10 });
  expect(video.size).toBeLessThan(1.5e6);
});

test('replacing the video keeps the lines, and keeps the old film until a good one is in', async () => {
  const { files, importer, movies, request, contents } = await setUp();
  const { movie } = await importer.importMovie(request());
  const before = await contents();

  await expect(importer.replaceVideo(movie, files.offer('a.mp4', film('junk.mp4')))).rejects.toThrow();
  expect(await contents()).toEqual(before);

  await importer.replaceVideo(movie, files.offer('a.MOV', film('plain.mov')));
  const { videoPath, videoFormat } = await movies.find(movie.id);
  expect(videoFormat).toBe('mov');
  expect(await contents()).toEqual({ ...before, files: [`subtitles/${movie.id}`, videoPath] });
});

test.each([
  ['the same length keeps a shift unasked', 'plain.mp4', undefined, 2000],
  ['another length keeps it if the learner says so', 'plain.mov', true, 2000],
  ['another length resets it if the learner says so', 'plain.mov', false, 0],
])('a video of %s', async (_, name, answer, subtitleOffsetMs) => {
  const { files, importer, movies, request } = await setUp();
  const { movie } = await importer.importMovie(request());
  await movies.setSubtitleOffset(movie.id, 2000);

  const askToKeep = jest.fn(async () => answer);
  await importer.replaceVideo(movie, files.offer(name, film(name)), askToKeep);
  expect(askToKeep).toHaveBeenCalledTimes(answer === undefined ? 0 : 1);
  expect(await movies.find(movie.id)).toMatchObject({ subtitleOffsetMs });
});

test('warns on iOS that an untagged track beside a dub may not be the one that plays', async () => {
  const { files, importer, request } = await setUp();
  const video = files.offer('a.m4v', film('untagged-beside-dub.mp4'));
  expect(await importer.importMovie(request({ video }))).toMatchObject({
    movie: { videoFormat: 'mp4', audioTrack: 1 },
    notices: [],
  });
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect((await importer.importMovie(request({ video }))).notices).toEqual([
    expect.stringMatching(/no language tag/),
  ]);
});

test("gives lines a second file's Korean, or says why not", async () => {
  const { files, importer } = await setUp();
  const { lines } = await importer.readSubtitles(files.offer('en.srt', SRT));
  const add = (text) => importer.withKorean(lines, files.offer('ko.srt', text));
  const cues = inventedCues(120);

  const translated = await add(srtOf(cues.map((cue) => ({ ...cue, english: cue.korean }))));
  expect(translated.map(({ textKo }) => textKo)).toEqual(cues.map(({ korean }) => korean));
  await expect(add(SRT)).rejects.toThrow(/no Korean lines/);
  await expect(add('2:00:00,0 --> 2:00:01,0\n안녕')).rejects.toThrow(/may be for another film/);
});

test('file names', () => {
  expect([checkVideoName('A.b.MKV'), checkSubtitleName('a.en.Srt')]).toEqual([null, null]);
  expect(checkVideoName('mp4')).toMatch(/MP4, MOV or MKV/);
  expect(checkSubtitleName('a.srt.zip')).toMatch(/SRT, VTT or SMI/);
  expect(['Mr. Lee.mp4', '.mp4', '막차.mov'.normalize('NFD')].map(titleFromFileName)).toEqual([
    'Mr. Lee',
    '.mp4',
    '막차',
  ]);
});
