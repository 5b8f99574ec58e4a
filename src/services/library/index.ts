import { adjustmentsForSubtitles, reviseLines } from '../../features/entry';
import { describeFailure } from '../../features/format';
import type { Line, LineDraft, Movie, RevisedLine, SubtitleFormat } from '../../types/library';
import type { Adjustments } from '../../types/timing';
import type { Database } from '../database';
import { FOLDERS, subtitlePath, type FileStore } from '../files/types';

export { withNotedWrites } from './notedFiles';

/** What the learner made that new lines would drop. */
export interface Losses {
  /** Those with a star, an attempt or a nudge. */
  lines: Line[];
  /** A shift of all lines, or 0. */
  offsetMs: number;
}

/** New lines for a movie, yet to be saved. */
export interface Revision {
  movieId: string;
  lines: RevisedLine[];
  adjustments: Adjustments;
  /** Null when saving would drop nothing. */
  lost: Losses | null;
}

export interface Library {
  /** Makes a movie with no video. */
  addTypedLines(title: string, lines: LineDraft[]): Promise<Movie>;
  /** Works out what would become of a movie's lines if these took their place. Stores nothing. */
  draftRevision(movieId: string, lines: LineDraft[]): Promise<Revision>;
  /** `file` is the subtitle file that the lines came from, unless they were typed. */
  saveRevision(revision: Revision, file?: { format: SubtitleFormat; bytes: Uint8Array }): Promise<void>;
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

  /** Includes any that an earlier try failed to remove. */
  const removeLoose = async (prefix: string): Promise<void> =>
    removeAll((await database.looseFiles.list()).filter((path) => path.startsWith(prefix)));

  return {
    async addTypedLines(title, lines) {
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
        hasKorean: lines.some(({ textKo }) => textKo !== null),
        createdAt: new Date().toISOString(),
      };
      await database.movies.add(movie, lines);
      return movie;
    },

    async draftRevision(movieId, drafts) {
      const before = await database.lines.list(movieId);
      const lines = reviseLines(before, drafts);
      const old = await database.movies.adjustments(movieId);
      const adjustments = adjustmentsForSubtitles(old, before, lines);

      const progressed = await database.lines.withProgress(movieId);
      const atRisk = new Set<string | undefined>([...progressed, ...Object.keys(old.nudged)]);
      for (const { id } of lines) atRisk.delete(id);
      const lost = {
        lines: before.filter(({ id }) => atRisk.has(id)),
        offsetMs: old.offsetMs - adjustments.offsetMs,
      };
      return {
        movieId,
        lines,
        adjustments,
        lost: lost.lines.length > 0 || lost.offsetMs !== 0 ? lost : null,
      };
    },

    async saveRevision({ movieId, lines, adjustments }, file) {
      // A path of its own leaves the old copy whole until the rows point to this one.
      const path = `${subtitlePath(movieId)}-${newId()}`;
      if (file) await files.write(path, file.bytes);
      await database.movies.setLines(movieId, lines, file && { format: file.format, path, adjustments });
      // A file that resists is left to the next sweep.
      await Promise.allSettled([subtitlePath(movieId), FOLDERS.takes].map(removeLoose));
    },

    async deleteMovie(id) {
      const paths = await database.movies.remove(id);
      // The movie is gone with its rows. A file that resists is left to the next sweep.
      removeAll([subtitlePath(id), ...paths]).catch(() => undefined);
    },

    async deleteRecordings() {
      await database.attempts.forgetAudio();
      await removeLoose(FOLDERS.takes).catch((cause: unknown) => {
        throw new Error(`Some recordings could not be deleted (${describeFailure(cause)}). Try again.`, {
          cause,
        });
      });
    },

    sweep: async () => removeAll(await database.looseFiles.list()),
  };
}
