/** @jest-environment node */
import { randomUUID } from 'node:crypto';

import { createLibrary } from '.';
import { fillMovie } from '../../../tests/fakes/library';
import { createMemoryFileStore } from '../../../tests/fakes/memoryFileStore';
import { openTestDatabase } from '../../../tests/fakes/sqlJsDatabase';

async function openLibrary() {
  const database = await openTestDatabase();
  const files = createMemoryFileStore();
  for (const path of ['videos/a.mp4', 'subtitles/a', 'takes/a.wav'])
    await files.write(path, new Uint8Array(1));
  const line = await fillMovie(database, 'a');
  return { database, files, line, library: createLibrary(database, files, randomUUID) };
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
  await database.movies.setSubtitleOffset('a', 2000);
  const revision = await library.draftRevision('a', [cue(0, 'A new start'), cue(7000, "I'll be back!")]);
  expect(revision.lost).toEqual([]);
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
    { lineCount: 2, dueCount: 1, hasKorean: true, subtitleFormat: 'srt', subtitleOffsetMs: 0 },
  ]);
  await library.sweep();
  expect(files.stored.get('subtitles/a')).toEqual(SRT.bytes);
  expect(files.stored.has('takes/a.wav')).toBe(true);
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
  expect(revision.lost).toEqual([before[0], before[2]]);
  expect(await database.lines.list('a')).toEqual(before);

  await library.saveRevision(revision, SRT);
  expect(await database.reviews.favourites()).toEqual([]);
  expect(await database.movies.find('a')).toMatchObject({ hasKorean: false });
  expect([...files.stored.keys()]).toEqual(['videos/a.mp4', 'subtitles/a']);
});
