/** @jest-environment node */
import { randomUUID } from 'node:crypto';

import { createLibrary, withNotedWrites } from '.';
import { countRows, SCORED } from '../../../tests/fakes/library';
import { createMemoryFileStore } from '../../../tests/fakes/memoryFileStore';
import { openSqlJs } from '../../../tests/fakes/sqlJsDatabase';
import { prepareDatabase } from '../database';
import { createImporter } from '../importing';
import { createTakeKeeper } from '../takes';

jest.mock('../importing/sampleFiles', () => ({}));
jest.mock('../importing/subtitleFile', () => ({
  loadSubtitles: async () => ({
    bytes: new Uint8Array(2),
    format: 'srt',
    notices: [],
    lines: ['One', 'Two'].map((textEn) => ({ startMs: 0, endMs: 1, textEn, textKo: null })),
  }),
}));
jest.mock('../film', () => ({ probeFilm: async () => ({ durationMs: 5000 }) }));

const TAKE = { samples: new Int16Array(8000), durationMs: 500, speechEndMs: 0 };

/** Starts the app on a device. After `power.steps` more storage calls, it stops dead: nothing returns. */
async function launch({ sql, files }, power = { steps: Infinity }) {
  const mortal = (target) =>
    new Proxy(target, {
      get:
        (_, method) =>
        (...args) => {
          if (power.steps-- > 0) return target[method](...args);
          power.onCut();
          return new Promise(() => {});
        },
    });
  const database = await prepareDatabase(mortal(sql), randomUUID);
  const storage = withNotedWrites(mortal(files), database);
  const library = createLibrary(database, storage, randomUUID);
  await library.sweep();
  const importer = createImporter({ files: storage, movies: database.movies, newId: randomUUID });
  const takes = createTakeKeeper(database, storage, randomUUID);
  return { database, library, importer, takes, files };
}

const importFilm = ({ importer, files }) =>
  importer.importMovie({
    title: 'Film',
    video: files.offer('film.mp4', 'film'),
    subtitles: files.offer('film.srt', 'cues'),
  });

async function saveTake({ database, takes }, movie) {
  const [line] = await database.lines.list(movie.id);
  const { attemptId, save } = takes.newTake(line.id, null);
  // Once in its closing pause, and again when it ends.
  await save(TAKE);
  await save(TAKE);
  await database.attempts.saveResult(attemptId, SCORED);
}

async function replaceSubtitles({ library }, movie) {
  const revision = await library.draftRevision(movie.id, [
    { startMs: 0, endMs: 1, textEn: 'Two', textKo: null },
  ]);
  await library.saveRevision(revision, { format: 'vtt', bytes: new Uint8Array(1) });
}

/** What a relaunch finds, having checked that rows and files agree. */
async function stateAfterRelaunch(device) {
  const { sql } = device;
  // SQLite drops a transaction that a crash left open.
  await sql.execAsync('ROLLBACK').catch(() => {});
  await launch(device);
  const column = async (query) =>
    (await sql.getAllAsync(query)).flatMap((row) => Object.values(row)[0] ?? []);
  const copies = await column(`SELECT ifnull(subtitlePath, 'subtitles/' || id) FROM movies`);
  const paths = await column('SELECT videoPath FROM movies UNION SELECT audioPath FROM attempts');
  expect([...device.files.stored.keys()].sort()).toEqual([...paths, ...copies].sort());
  // Each subtitle file here has one byte a line.
  expect(copies.map((path) => device.files.stored.get(path).length)).toEqual(
    await column('SELECT lineCount FROM movies'),
  );
  const { movies, lines, attempts, wordResults } = await countRows({ sql });
  return `${movies} movies, ${lines} lines, ${attempts} attempts, ${wordResults} words, ${paths.length} media`;
}

const BEFORE = '1 movies, 2 lines, 1 attempts, 4 words, 2 media';
const REPLACED = '1 movies, 1 lines, 0 attempts, 0 words, 1 media';
const DELETED = '0 movies, 0 lines, 0 attempts, 0 words, 0 media';

test.each([
  ['an import', importFilm, [BEFORE, '2 movies, 4 lines, 1 attempts, 4 words, 3 media']],
  [
    'a re-import',
    (app, movie) => app.importer.replaceVideo(movie, app.files.offer('new.mp4', 'new')),
    [BEFORE],
  ],
  [
    'a take',
    saveTake,
    // The middle state is a take that is kept, to be scored later.
    [
      BEFORE,
      '1 movies, 2 lines, 2 attempts, 4 words, 3 media',
      '1 movies, 2 lines, 2 attempts, 8 words, 3 media',
    ],
  ],
  ['a delete', (app, movie) => app.library.deleteMovie(movie.id), [BEFORE, DELETED]],
  ['replacing subtitles', replaceSubtitles, [BEFORE, REPLACED]],
  [
    'a delete after that',
    (app, movie) => replaceSubtitles(app, movie).then(() => app.library.deleteMovie(movie.id)),
    [BEFORE, REPLACED, DELETED],
  ],
  [
    'deleting recordings',
    (app) => app.library.deleteRecordings(),
    [BEFORE, '1 movies, 2 lines, 1 attempts, 4 words, 1 media'],
  ],
])(
  '%s that is cut off at any step has happened whole or not at all, with no orphan file',
  async (_, act, states) => {
    const seen = new Set();
    for (let steps = 0, finished = false; !finished; steps++) {
      const device = { sql: await openSqlJs(), files: createMemoryFileStore() };
      const power = { steps: Infinity };
      const app = await launch(device, power);
      const { movie } = await importFilm(app);
      await saveTake(app, movie);

      const cut = new Promise((resolve) => Object.assign(power, { steps, onCut: () => resolve(false) }));
      finished = await Promise.race([
        cut,
        act(app, movie).then(() => new Promise((resolve) => setTimeout(resolve, 0, true))),
      ]);
      seen.add(await stateAfterRelaunch(device));
    }
    expect([...seen]).toEqual(states);
  },
);
