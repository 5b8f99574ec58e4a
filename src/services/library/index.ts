import { describeFailure } from '../../features/format';
import { firstReview, nextReview, today, type Verdict } from '../../features/review';
import type { Movie, Review } from '../../types/library';
import type { Database } from '../database';
import { FOLDERS, subtitlePath, type FileStore } from '../files/types';

export { withNotedWrites } from './notedFiles';

export interface Library {
  /** Makes a movie with no video, one line for each text. */
  addTypedLines(title: string, texts: string[]): Promise<Movie>;
  setStarred(lineId: string, starred: boolean): Promise<void>;
  /** Null when the line is no longer starred. */
  markReviewed(lineId: string, verdict: Verdict): Promise<Review | null>;
  deleteMovie(id: string): Promise<void>;
  deleteRecordings(): Promise<void>;
  /** Removes the files that an interrupted import, take or delete left loose. Call it before any of those. */
  sweep(): Promise<void>;
}

/**
 * Changes to the learner's library. Files are written before their rows and removed after them, so
 * being cut off at any step can only leave a file that nothing points to, which `sweep` removes.
 */
export function createLibrary(database: Database, files: FileStore, newId: () => string): Library {
  async function removeAll(paths: string[]): Promise<void> {
    if (paths.length === 0) return;
    await Promise.all(paths.map((path) => files.remove(path)));
    await database.looseFiles.forget(paths);
  }

  return {
    async addTypedLines(title, texts) {
      const movie: Movie = {
        id: newId(),
        title,
        videoPath: null,
        videoFormat: null,
        durationMs: null,
        audioTrack: null,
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

    async deleteMovie(id) {
      const paths = await database.movies.remove(id);
      // The movie is gone with its rows. A file that resists is left to the next sweep.
      removeAll([subtitlePath(id), ...paths]).catch(() => undefined);
    },

    async deleteRecordings() {
      await database.attempts.forgetAudio();
      // Those that an earlier try failed to remove are still listed.
      const recordings = (await database.looseFiles.list()).filter((path) => path.startsWith(FOLDERS.takes));
      await removeAll(recordings).catch((cause: unknown) => {
        throw new Error(`Some recordings could not be deleted (${describeFailure(cause)}). Try again.`, {
          cause,
        });
      });
    },

    sweep: async () => removeAll(await database.looseFiles.list()),
  };
}
