import { UNHEARD } from '../../features/timing';
import type { Adjustments, Timing } from '../../types/timing';
import type { Connection, Sql } from './connection';

/** Gives the parts of a timing that are to change. */
export type TimingChange = (timing: Timing) => Partial<Timing>;

export interface TimingStore {
  find(movieId: string): Promise<Timing>;
  /** Reads and writes in one step, since the learner may nudge a line while the film is being listened to. */
  change(movieId: string, change: TimingChange): Promise<Timing>;
  /** Sets the movie's sound track for good, and forgets what could not be found on the last one. */
  chooseTrack(movieId: string, audioTrack: number): Promise<void>;
}

const SELECT = 'SELECT timing FROM timings WHERE movieId = ?';

const timingOf = ([row]: { timing: string }[]): Timing => (row ? JSON.parse(row.timing) : UNHEARD);

async function apply(sql: Sql, movieId: string, change: TimingChange): Promise<Timing> {
  const before = timingOf(await sql.getAllAsync(SELECT, [movieId]));
  const timing = { ...before, ...change(before) };
  await sql.runAsync('REPLACE INTO timings SELECT id, ? FROM movies WHERE id = ?', [
    JSON.stringify(timing),
    movieId,
  ]);
  return timing;
}

/** A movie's adjustments, inside a transaction. */
export async function readAdjustments(sql: Sql, movieId: string): Promise<Adjustments> {
  const [movie] = await sql.getAllAsync<{ offsetMs: number }>(
    'SELECT subtitleOffsetMs AS offsetMs FROM movies WHERE id = ?',
    [movieId],
  );
  const { nudged, isUndone, isTrackChosen } = timingOf(await sql.getAllAsync(SELECT, [movieId]));
  return { offsetMs: movie?.offsetMs ?? 0, nudged, isUndone, isTrackChosen };
}

/** Sets a movie's adjustments, inside the transaction that replaces one of its files. */
export async function writeAdjustments(
  sql: Sql,
  movieId: string,
  { offsetMs, ...timing }: Adjustments,
): Promise<void> {
  await sql.runAsync('UPDATE movies SET subtitleOffsetMs = ? WHERE id = ?', [offsetMs, movieId]);
  await apply(sql, movieId, () => timing);
}

/** What is kept beside each movie's parsed times. A trigger forgets it when the video or subtitles are replaced. */
export function createTimingStore(connection: Connection): TimingStore {
  return {
    find: async (movieId) => timingOf(await connection.all(SELECT, movieId)),
    change: (movieId, change) => connection.transaction((sql) => apply(sql, movieId, change)),
    chooseTrack: (movieId, audioTrack) =>
      connection.transaction(async (sql) => {
        await sql.runAsync('UPDATE movies SET audioTrack = ? WHERE id = ?', [audioTrack, movieId]);
        await apply(sql, movieId, () => ({ isTrackChosen: true, misfit: null, searched: [] }));
      }),
  };
}
