/** @jest-environment node */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { prepareDatabase } from '.';
import {
  aMovie,
  countRows,
  fillMovie,
  LINES,
  PLAYER_SETTINGS,
  SCORE,
  SCORED,
} from '../../../tests/fakes/library';
import { openSqlJs, openTestDatabase } from '../../../tests/fakes/sqlJsDatabase';

async function expectFilledMovie(database, id) {
  expect(await database.movies.list('2027-01-06')).toEqual([{ ...aMovie(id), lineCount: 3, dueCount: 1 }]);
  const lines = await database.lines.list(id);
  expect(lines).toEqual(
    LINES.map((line, index) => ({
      ...line,
      id: expect.stringMatching(/^[\da-f-]{36}$/),
      movieId: id,
      index,
      starred: index === 0,
      bestScore: index === 0 ? 43 : null,
    })),
  );
  expect(await database.attempts.find(`${id}-take`)).toEqual({
    id: `${id}-take`,
    lineId: lines[0].id,
    audioPath: `takes/${id}.wav`,
    durationMs: 900,
    overall: 43,
    unscoredReason: null,
    ending: null,
    transcript: 'um be bag',
    createdAt: '2027-01-02T00:00:00.000Z',
    score: SCORE,
  });
  expect(await database.reviews.favourites()).toMatchObject([
    { movieId: id, textEn: "I'll be back.", stage: 2, nextDue: '2027-01-06', lastReviewed: '2027-01-02' },
  ]);
  expect(await database.movies.playerSettings(id)).toEqual(PLAYER_SETTINGS);
}

test('everything reads back as it was stored, with quotes, markup and SQL as text', async () => {
  const database = await openTestDatabase();
  await fillMovie(database, 'a');
  await expectFilledMovie(database, 'a');
});

test('a library stored by format version 1 opens whole', async () => {
  const sql = await openSqlJs(fs.readFileSync('tests/fixtures/library-v1.db'));
  await expectFilledMovie(await prepareDatabase(sql, randomUUID), 'a');
});

test('a library from a newer release is refused and left alone', async () => {
  const sql = await openSqlJs();
  await sql.execAsync('PRAGMA user_version = 99');
  await expect(prepareDatabase(sql, randomUUID)).rejects.toThrow('newer version');
  expect(await sql.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
});

test('removing a movie leaves no row of it, spares the others, and names its files', async () => {
  const database = await openTestDatabase();
  await fillMovie(database, 'a');
  const before = await countRows(database);
  expect(Object.keys(before).filter((table) => before[table] === 0)).toEqual(['looseFiles']);
  await fillMovie(database, 'b');

  expect((await database.movies.remove('b')).sort()).toEqual(['takes/b.wav', 'videos/b.mp4']);
  expect(await database.looseFiles.list()).toEqual(['subtitles/b', 'takes/b.wav', 'videos/b.mp4']);
  expect(await countRows(database)).toEqual({ ...before, looseFiles: 3 });
  await expectFilledMovie(database, 'a');
});

test('a failed transaction does not take a neighbouring write with it', async () => {
  const database = await openTestDatabase();
  await database.movies.add(aMovie('a'), LINES);
  const failing = database.movies.add(aMovie('b'), [{ ...LINES[0], textEn: null }]);
  await database.movies.rename('a', 'Renamed');
  await expect(failing).rejects.toThrow('NOT NULL');
  expect((await database.movies.list('2027-01-06')).map(({ title }) => title)).toEqual(['Renamed']);
});

test('a score never changes, and a worse one leaves the best alone', async () => {
  const database = await openTestDatabase();
  const line = await fillMovie(database, 'a');
  await database.attempts.saveResult('a-take', { ...SCORED, overall: 100 });
  await database.attempts.add({
    id: 'worse',
    lineId: line.id,
    audioPath: 'x',
    durationMs: 1,
    createdAt: '2028',
  });
  await database.attempts.saveResult('worse', { ...SCORED, overall: 10 });

  expect((await database.attempts.list(line.id)).map(({ overall }) => overall)).toEqual([10, 43]);
  expect((await database.lines.find(line.id)).bestScore).toBe(43);
});
