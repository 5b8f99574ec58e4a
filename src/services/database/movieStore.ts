import type {
  Day,
  LineDraft,
  Movie,
  MovieSummary,
  PlayerSettings,
  RevisedLine,
  SubtitleFormat,
} from '../../types/library';
import type { Adjustments } from '../../types/timing';
import type { Connection, Sql } from './connection';
import { readAdjustments, writeAdjustments } from './timingStore';

/** A stored subtitle file that takes the place of a movie's own, and the adjustments that go with it. */
interface NewSubtitles {
  format: SubtitleFormat;
  path: string;
  adjustments: Adjustments;
}

export interface MovieStore {
  /** Stores a movie and all its lines, or nothing. */
  add(movie: Movie, lines: LineDraft[]): Promise<void>;
  /** Makes these the movie's lines, and drops the others. `source` is given when they come from another file. */
  setLines(id: string, lines: RevisedLine[], source?: NewSubtitles): Promise<void>;
  find(id: string): Promise<Movie | null>;
  findSample(): Promise<Movie | null>;
  /** Newest first. */
  list(today: Day): Promise<MovieSummary[]>;
  rename(id: string, title: string): Promise<void>;
  setSubtitleOffset(id: string, offsetMs: number): Promise<void>;
  adjustments(id: string): Promise<Adjustments>;
  attachVideo(
    id: string,
    video: Pick<Movie, 'videoPath' | 'videoFormat' | 'durationMs' | 'audioTrack'>,
    adjustments: Adjustments,
  ): Promise<void>;
  /** Removes the movie and all rows under it, and gives the files that they pointed to. */
  remove(id: string): Promise<string[]>;
  playerSettings(id: string): Promise<PlayerSettings>;
  savePlayerSettings(id: string, settings: PlayerSettings): Promise<void>;
}

type Stored<Row> = Omit<Row, 'isSample' | 'hasKorean'> & { isSample: number; hasKorean: number };

const COLUMNS = `id, title, videoPath, videoFormat, durationMs, audioTrack, subtitleFormat, subtitleOffsetMs,
  isSample, hasKorean, createdAt`;
const DEFAULT_PLAYER_SETTINGS: PlayerSettings = { scope: 'all', perLineRepeats: 1, listRepeats: 1 };

const withFlags = <Row extends Stored<Movie>>(row: Row) => ({
  ...row,
  isSample: row.isSample === 1,
  hasKorean: row.hasKorean === 1,
});

/** Movies, and what is kept once for each. */
export function createMovieStore(connection: Connection, newId: () => string): MovieStore {
  const findWhere = async (condition: string, ...params: string[]): Promise<Movie | null> => {
    const row = await connection.first<Stored<Movie>>(
      `SELECT ${COLUMNS} FROM movies WHERE ${condition}`,
      ...params,
    );
    return row && withFlags(row);
  };

  // A film's line ids share a prefix, so they sit together in the index however large it grows.
  const putLines = (sql: Sql, movieId: string, lines: RevisedLine[]): Promise<unknown> =>
    sql.runAsync(
      `INSERT INTO lines (id, movieId, position, startMs, endMs, textEn, textKo)
       SELECT ifnull(value ->> 4, printf('%s%06x', ?, key)), ?, key,
         value ->> 0, value ->> 1, value ->> 2, value ->> 3
       FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET (position, startMs, endMs, textEn, textKo) =
         (excluded.position, excluded.startMs, excluded.endMs, excluded.textEn, excluded.textKo)`,
      [
        newId().slice(0, -6),
        movieId,
        JSON.stringify(lines.map((line) => [line.startMs, line.endMs, line.textEn, line.textKo, line.id])),
      ],
    );

  return {
    add: (movie, lines) =>
      connection.transaction(async (sql) => {
        await sql.runAsync(
          `INSERT INTO movies (${COLUMNS}, lineCount) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
          [
            movie.id,
            movie.title,
            movie.videoPath,
            movie.videoFormat,
            movie.durationMs,
            movie.audioTrack,
            movie.subtitleFormat,
            movie.subtitleOffsetMs,
            Number(movie.isSample),
            Number(movie.hasKorean),
            movie.createdAt,
            lines.length,
          ],
        );
        await putLines(sql, movie.id, lines);
      }),

    setLines: (id, lines, source) =>
      connection.transaction(async (sql) => {
        await sql.runAsync(
          'DELETE FROM lines WHERE movieId = ? AND id NOT IN (SELECT value FROM json_each(?))',
          [id, JSON.stringify(lines.flatMap((line) => line.id ?? []))],
        );
        // Positions are unique, so the lines that stay must first step out of each other's way.
        await sql.runAsync('UPDATE lines SET position = -1 - position WHERE movieId = ?', [id]);
        await putLines(sql, id, lines);
        await sql.runAsync('UPDATE movies SET lineCount = ?, hasKorean = ? WHERE id = ?', [
          lines.length,
          Number(lines.some(({ textKo }) => textKo !== null)),
          id,
        ]);
        if (!source) return;
        await sql.runAsync('UPDATE movies SET subtitleFormat = ?, subtitlePath = ? WHERE id = ?', [
          source.format,
          source.path,
          id,
        ]);
        await writeAdjustments(sql, id, source.adjustments);
      }),

    find: (id) => findWhere('id = ?', id),
    findSample: () => findWhere('isSample'),

    async list(today) {
      const rows = await connection.all<Stored<MovieSummary>>(
        `SELECT ${COLUMNS}, lineCount, ifnull(dueCount, 0) AS dueCount
         FROM movies LEFT JOIN (
           SELECT movieId, count(*) AS dueCount FROM reviews CROSS JOIN lines ON lines.id = lineId
           WHERE nextDue <= ? GROUP BY movieId
         ) ON movieId = id
         ORDER BY createdAt DESC`,
        today,
      );
      return rows.map(withFlags);
    },

    rename: (id, title) => connection.run('UPDATE movies SET title = ? WHERE id = ?', title, id),

    setSubtitleOffset: (id, offsetMs) =>
      connection.run('UPDATE movies SET subtitleOffsetMs = ? WHERE id = ?', offsetMs, id),

    adjustments: (id) => connection.transaction((sql) => readAdjustments(sql, id)),

    attachVideo: (id, { videoPath, videoFormat, durationMs, audioTrack }, adjustments) =>
      connection.transaction(async (sql) => {
        await sql.runAsync(
          'UPDATE movies SET videoPath = ?, videoFormat = ?, durationMs = ?, audioTrack = ? WHERE id = ?',
          [videoPath, videoFormat, durationMs, audioTrack, id],
        );
        await writeAdjustments(sql, id, adjustments);
      }),

    remove: (id) =>
      connection.transaction(async (sql) => {
        const files = await sql.getAllAsync<{ path: string | null }>(
          `SELECT videoPath AS path FROM movies WHERE id = ?
           UNION SELECT subtitlePath FROM movies WHERE id = ?
           UNION SELECT audioPath FROM lines JOIN attempts ON lineId = lines.id WHERE movieId = ?`,
          [id, id, id],
        );
        await sql.runAsync('DELETE FROM movies WHERE id = ?', [id]);
        return files.flatMap(({ path }) => path ?? []);
      }),

    playerSettings: async (id) =>
      (await connection.first<PlayerSettings>(
        'SELECT scope, perLineRepeats, listRepeats FROM playerSettings WHERE movieId = ?',
        id,
      )) ?? DEFAULT_PLAYER_SETTINGS,

    savePlayerSettings: (id, { scope, perLineRepeats, listRepeats }) =>
      connection.run(
        'REPLACE INTO playerSettings VALUES (?, ?, ?, ?)',
        id,
        scope,
        perLineRepeats,
        listRepeats,
      ),
  };
}
