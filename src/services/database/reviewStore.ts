import type { Favourite, Review } from '../../types/library';
import type { Connection } from './connection';

export interface ReviewStore {
  find(lineId: string): Promise<Review | null>;
  save(review: Review): Promise<void>;
  remove(lineId: string): Promise<void>;
  /** Every starred line: newest movie first, then in the movie's order. */
  favourites(): Promise<Favourite[]>;
}

/** The review schedule of each starred line. */
export function createReviewStore(connection: Connection): ReviewStore {
  return {
    find: (lineId) => connection.first<Review>('SELECT * FROM reviews WHERE lineId = ?', lineId),

    save: ({ lineId, stage, nextDue, lastReviewed }) =>
      connection.run('REPLACE INTO reviews VALUES (?, ?, ?, ?)', lineId, stage, nextDue, lastReviewed),

    remove: (lineId) => connection.run('DELETE FROM reviews WHERE lineId = ?', lineId),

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
