import { reviseLines } from '../../features/entry';
import { describeFailure } from '../../features/format';
import type { Line, LineDraft, Movie, RevisedLine, SubtitleFormat } from '../../types/library';
import type { Database } from '../database';
import { FOLDERS, subtitlePath, type FileStore } from '../files/types';

export { withNotedWrites } from './notedFiles';

/** New lines for a movie, yet to be saved. */
export interface Revision {
  movieId: string;
  lines: RevisedLine[];
  /** The lines with a star or an attempt that saving would drop. */
  lost: Line[];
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
  const removeLooseRecordings = async (): Promise<void> =>
    removeAll((await database.looseFiles.list()).filter((path) => path.startsWith(FOLDERS.takes)));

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
      const atRisk = new Set<string | undefined>(await database.lines.withProgress(movieId));
      for (const { id } of lines) atRisk.delete(id);
      return { movieId, lines, lost: before.filter(({ id }) => atRisk.has(id)) };
    },

    async saveRevision({ movieId, lines }, file) {
      if (file) await files.write(subtitlePath(movieId), file.bytes);
      await database.movies.setLines(movieId, lines, file?.format);
      // A dropped line's recording that resists is left to the next sweep.
      await removeLooseRecordings().catch(() => undefined);
    },

    async deleteMovie(id) {
      const paths = await database.movies.remove(id);
      // The movie is gone with its rows. A file that resists is left to the next sweep.
      removeAll([subtitlePath(id), ...paths]).catch(() => undefined);
    },

    async deleteRecordings() {
      await database.attempts.forgetAudio();
      await removeLooseRecordings().catch((cause: unknown) => {
        throw new Error(`Some recordings could not be deleted (${describeFailure(cause)}). Try again.`, {
          cause,
        });
      });
    },

    sweep: async () => removeAll(await database.looseFiles.list()),
  };
}
