import { firstReview, nextReview, today, type ReviewRecord, type Verdict } from '../../features/review';
import type { Favourite } from '../../types/library';
import type { Connection, Sql } from './connection';

export interface ReviewStore {
  /**
   * Unstarring deletes the line's review, and gives it for `save` to bring back. Starring gives null, and
   * starts a review, or takes it up where it was if the line was unstarred a moment ago.
   */
  toggleStar(lineId: string): Promise<ReviewRecord | null>;
  /** Does nothing for a line that has a review already, or has been deleted. */
  save(review: ReviewRecord): Promise<void>;
  /** Gives the new schedule, or null when the line is no longer starred. */
  mark(lineId: string, verdict: Verdict): Promise<ReviewRecord | null>;
  /** Every starred line: newest movie first, then in the movie's order. */
  favourites(): Promise<Favourite[]>;
}

/** A star that comes back this soon was taken off by mistake. */
const SLIP_MS = 60_000;

async function insert(sql: Sql, review: ReviewRecord): Promise<void> {
  const { lineId, stage, stageBefore = 0, nextDue, lastReviewed } = review;
  await sql.runAsync(
    `INSERT OR IGNORE INTO reviews (lineId, stage, stageBefore, nextDue, lastReviewed)
     SELECT id, ?, ?, ?, ? FROM lines WHERE id = ?`,
    [stage, stageBefore, nextDue, lastReviewed, lineId],
  );
}

async function remove(sql: Sql, lineId: string): Promise<ReviewRecord | null> {
  const [review] = await sql.getAllAsync<ReviewRecord>('SELECT * FROM reviews WHERE lineId = ?', [lineId]);
  await sql.runAsync('DELETE FROM reviews WHERE lineId = ?', [lineId]);
  return review ?? null;
}

/** The review schedule of each starred line. Each change is one transaction, so quick taps cannot interleave. */
export function createReviewStore(connection: Connection): ReviewStore {
  const unstarred = new Map<string, { review: ReviewRecord; atMs: number }>();

  function reviewToStart(lineId: string): ReviewRecord {
    const last = unstarred.get(lineId);
    return last && Date.now() - last.atMs < SLIP_MS ? last.review : firstReview(lineId, today());
  }

  return {
    save: (review) => connection.transaction((sql) => insert(sql, review)),

    toggleStar: (lineId) =>
      connection.transaction(async (sql) => {
        const review = await remove(sql, lineId);
        if (review) unstarred.set(lineId, { review, atMs: Date.now() });
        else await insert(sql, reviewToStart(lineId));
        return review;
      }),

    mark: (lineId, verdict) =>
      connection.transaction(async (sql) => {
        const review = await remove(sql, lineId);
        const next = review && nextReview(review, verdict, today());
        if (next) await insert(sql, next);
        return next;
      }),

    // CROSS JOIN keeps SQLite from walking every line of every film to find the starred few.
    favourites: () =>
      connection.json(
        `SELECT json_group_array(json_object(
           'lineId', lineId, 'stage', stage, 'nextDue', nextDue, 'lastReviewed', lastReviewed,
           'movieId', movieId, 'movieTitle', title, 'textEn', textEn
         ) ORDER BY createdAt DESC, movieId, position) AS json
         FROM reviews CROSS JOIN lines ON lines.id = lineId CROSS JOIN movies ON movies.id = movieId`,
      ),
  };
}
