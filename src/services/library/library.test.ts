/** @jest-environment node */
import { createLibrary } from '.';
import { fillMovie, LINES, READING_SOURCE } from '../../../tests/fakes/library';
import { createMemoryFileStore } from '../../../tests/fakes/memoryFileStore';
import { openTestDatabase } from '../../../tests/fakes/sqlJsDatabase';
import { withFilmTimes } from '../../features/timing';

async function openLibrary() {
  const database = await openTestDatabase();
  const files = createMemoryFileStore();
  for (const path of ['videos/a.mp4', 'subtitles/a', 'takes/a.wav'])
    await files.write(path, new Uint8Array(1));
  const line = await fillMovie(database, 'a');
  return { database, files, line, library: createLibrary(database, files, () => 'new') };
}

test('deleting recordings reports failure for as long as one remains', async () => {
  const { library, files } = await openLibrary();
  const remove = jest.spyOn(files, 'remove').mockRejectedValue(new Error('in use'));
  await expect(library.deleteRecordings()).rejects.toThrow('could not be deleted (in use)');
  await expect(library.deleteRecordings()).rejects.toThrow('could not be deleted (in use)');

  remove.mockRestore();
  await library.deleteRecordings();
  expect([...files.stored.keys()]).toEqual(['videos/a.mp4', 'subtitles/a']);
});

const cue = (startMs, textEn) => ({ startMs, endMs: startMs + 900, textEn, textKo: null });
const SRT = { format: 'srt', bytes: new Uint8Array([7]) };

test('new subtitles keep the id, star, attempts and Korean of a line that stays', async () => {
  const { library, database, files, line } = await openLibrary();
  const revision = await library.draftRevision('a', [cue(0, 'A new start'), cue(7000, "I'll be back!")]);
  expect(revision.lost).toBeNull();
  await library.saveRevision(revision, SRT);

  expect(await database.lines.list('a')).toMatchObject([
    { index: 0, textEn: 'A new start', starred: false, bestScore: null },
    {
      id: line.id,
      index: 1,
      startMs: 7000,
      textEn: "I'll be back!",
      textKo: '다시 올게.',
      starred: true,
      bestScore: 43,
    },
  ]);
  expect(await database.attempts.find('a-take')).toMatchObject({ lineId: line.id, overall: 43 });
  expect(await database.movies.list('2027-01-06')).toMatchObject([
    { lineCount: 2, dueCount: 1, hasKorean: true, subtitleFormat: 'srt' },
  ]);
  await library.sweep();
  expect([...files.stored.keys()]).toEqual(['videos/a.mp4', 'takes/a.wav', 'subtitles/a-new']);
  expect(files.stored.get('subtitles/a-new')).toEqual(SRT.bytes);
});

test('a line with a star, or with only an unscored take, is named before it is dropped', async () => {
  const { library, database, files } = await openLibrary();
  const before = await database.lines.list('a');
  await database.attempts.add({
    id: 'b',
    lineId: before[2].id,
    audioPath: 'takes/b.wav',
    durationMs: 500,
    createdAt: '2027',
  });

  const revision = await library.draftRevision('a', [cue(0, 'Another film altogether')]);
  expect(revision.lost).toEqual({ lines: [before[0], before[2]], offsetMs: 0 });
  expect(await database.lines.list('a')).toEqual(before);

  await library.saveRevision(revision, SRT);
  expect(await database.reviews.favourites()).toEqual([]);
  expect(await database.movies.find('a')).toMatchObject({ hasKorean: false });
  expect([...files.stored.keys()]).toEqual(['videos/a.mp4', 'subtitles/a-new']);
});

describe('with a shift of 2 s, a chosen track, and the last line nudged to 7.3 s', () => {
  async function replaceWith(drafts) {
    const { library, database, line } = await openLibrary();
    const nudgedLine = (await database.lines.list('a'))[2];
    await database.movies.setSubtitleOffset('a', 2000);
    await database.timings.change('a', () => ({
      nudged: { [nudgedLine.id]: { startMs: 5300, endMs: 6000 } },
      mended: { [line.id]: { startMs: 1111, endMs: 2222 } },
      isTrackChosen: true,
      engineVersion: '1',
    }));
    const revision = await library.draftRevision('a', drafts);
    await library.saveRevision(revision, SRT);

    const timing = await database.timings.find('a');
    expect(timing).toMatchObject({ isTrackChosen: true, engineVersion: null });
    expect(await database.actorReadings.find(line.id, READING_SOURCE)).toBeNull();
    const { subtitleOffsetMs } = await database.movies.find('a');
    const lines = withFilmTimes(await database.lines.list('a'), subtitleOffsetMs, timing);
    return { lost: revision.lost, starts: lines.map(({ startMs }) => startMs) };
  }

  test('subtitles with the same times keep both', async () => {
    expect(await replaceWith(LINES)).toEqual({ lost: null, starts: [3000, 5000, 7300] });
  });

  test('subtitles with other times keep the nudge, and name the shift that they drop', async () => {
    expect(await replaceWith([cue(3100, "I'll be back."), cue(7100, '1984')])).toEqual({
      lost: { lines: [], offsetMs: 2000 },
      starts: [3100, 7300],
    });
  });

  test('a line that was only nudged is named before it is dropped', async () => {
    expect((await replaceWith(LINES.slice(0, 2))).lost).toMatchObject({
      lines: [{ textEn: '1984' }],
      offsetMs: 0,
    });
  });
});
