/** @jest-environment node */
import { randomUUID } from 'node:crypto';

import { createLibrary, withNotedWrites } from '.';
import { fillMovie } from '../../../tests/fakes/library';
import { createMemoryFileStore } from '../../../tests/fakes/memoryFileStore';
import { openTestDatabase } from '../../../tests/fakes/sqlJsDatabase';

async function openLibrary() {
  const database = await openTestDatabase();
  const disk = createMemoryFileStore();
  for (const path of ['videos/a.mp4', 'subtitles/a', 'takes/a.wav'])
    await disk.write(path, new Uint8Array(1));
  const line = await fillMovie(database, 'a');
  const files = withNotedWrites(disk, database);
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
