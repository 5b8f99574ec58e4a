import { firstReview, nextReview, today, type Verdict } from '../../features/review';
import type { Movie, Review } from '../../types/library';
import type { Database } from '../database';
import { FOLDERS, subtitlePath, type FileStore } from '../files/types';

export interface Library {
  /** Makes a movie with no video, one line for each text. */
  addTypedLines(title: string, texts: string[]): Promise<Movie>;
  setStarred(lineId: string, starred: boolean): Promise<void>;
  /** Null when the line is no longer starred. */
  markReviewed(lineId: string, verdict: Verdict): Promise<Review | null>;
  deleteMovie(id: string): Promise<void>;
  deleteRecordings(): Promise<void>;
  /** Removes the files that an interrupted import, take or delete left without a row. */
  sweep(): Promise<void>;
}

/**
 * Changes to the learner's library. Files are written before their rows and removed after them, so
 * being cut off at any step can only leave a file that nothing points to, which `sweep` removes.
 */
export function createLibrary(database: Database, files: FileStore, newId: () => string): Library {
  async function removeAll(paths: string[]): Promise<void> {
    await Promise.all(paths.map((path) => files.remove(path)));
  }

  return {
    async addTypedLines(title, texts) {
      const movie: Movie = {
        id: newId(),
        title,
        videoPath: null,
        videoFormat: null,
        durationMs: null,
        subtitleFormat: 'manual',
        subtitleOffsetMs: 0,
        isSample: false,
        hasKorean: false,
        createdAt: new Date().toISOString(),
      };
      await database.movies.add(
        movie,
        texts.map((textEn) => ({ startMs: null, endMs: null, textEn, textKo: null })),
      );
      return movie;
    },

    setStarred: (lineId, starred) =>
      starred ? database.reviews.save(firstReview(lineId, today())) : database.reviews.remove(lineId),

    async markReviewed(lineId, verdict) {
      const review = await database.reviews.find(lineId);
      if (!review) return null;
      const next = nextReview(review, verdict, today());
      await database.reviews.save(next);
      return next;
    },

    deleteMovie: async (id) => removeAll([subtitlePath(id), ...(await database.movies.remove(id))]),

    deleteRecordings: async () => removeAll(await database.attempts.forgetAudio()),

    async sweep() {
      const stored = await Promise.all(Object.values(FOLDERS).map((folder) => files.list(folder)));
      const { movieIds, paths } = await database.references();
      const kept = new Set([...paths, ...movieIds.map(subtitlePath)]);
      await removeAll(stored.flat().filter((path) => !kept.has(path)));
    },
  };
}
