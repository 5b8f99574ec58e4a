import { randomUUID } from 'expo-crypto';

import { adjustmentsForVideo } from '../../features/entry';
import type { LineDraft, Movie } from '../../types/library';
import type { MovieStore } from '../database';
import { StorageFullError } from '../files/storageFull';
import { subtitlePath, type FileStore, type OutsideFile } from '../files/types';
import { titleFromFileName } from './fileNames';
import { unsavedMessage } from './messages';
import { sampleFiles } from './sampleFiles';
import { loadKorean, loadSubtitles, type SubtitleFile } from './subtitleFile';
import { storeVideo } from './videoFile';

interface ImportRequest {
  title: string;
  video: OutsideFile;
  subtitles: OutsideFile;
}

interface Imported {
  movie: Movie;
  /** Things to tell the learner that did not stop it. */
  notices: string[];
}

/** Brings films into the library. Every rejection has a message that is ready to show, and leaves nothing behind. */
export interface Importer {
  importMovie(request: ImportRequest): Promise<Imported>;
  /** Gives the sample that is already there, if there is one. */
  importSample(): Promise<Movie>;
  /**
   * Attaches another film to a movie, keeping its lines and progress. The old film stays until the new one is in.
   * `askToKeep` is called if times that the learner set may not fit it.
   */
  replaceVideo(
    movie: Movie,
    video: OutsideFile,
    askToKeep: () => Promise<boolean>,
  ): Promise<Pick<Imported, 'notices'>>;
  /** Reads subtitles to replace a movie's own. Stores nothing. */
  readSubtitles(file: OutsideFile): Promise<SubtitleFile>;
  /** The same lines, with a second file's Korean in place of any that they had. Stores nothing. */
  withKorean<Line extends LineDraft>(
    lines: Line[],
    file: OutsideFile,
    filmLines?: LineDraft[],
  ): Promise<Line[]>;
}

interface ImporterParts {
  files: FileStore;
  movies: Pick<MovieStore, 'add' | 'find' | 'findSample' | 'adjustments' | 'attachVideo'>;
  newId?: () => string;
}

/** SQLite's words for a full disk. */
const DATABASE_FULL = /disk is full/;

/** Files are written first and rows last, so an import that is cut off leaves only files that no row points to. */
export function createImporter({ files, movies, newId = randomUUID }: ImporterParts): Importer {
  let sampleUnderWay: Promise<Movie> | null = null;

  async function saveOrUndo(save: () => Promise<void>, undo: () => Promise<void>[]): Promise<void> {
    try {
      await save();
    } catch (cause) {
      // A file that cannot be removed now is swept at the next launch.
      await Promise.allSettled(undo());
      const isFull = cause instanceof StorageFullError || DATABASE_FULL.test(String(cause));
      throw isFull ? new StorageFullError() : new Error(unsavedMessage(cause), { cause });
    }
  }

  async function add({ title, video, subtitles }: ImportRequest, isSample: boolean): Promise<Imported> {
    // Subtitles go first: they are quicker to check than a film is to copy.
    const { bytes, format, lines, notices } = await loadSubtitles(files, subtitles);
    const { stored, notices: filmNotices } = await storeVideo(files, video, newId());
    const movie: Movie = {
      ...stored,
      id: newId(),
      title: title.trim() || titleFromFileName(video.name),
      subtitleFormat: format,
      subtitleOffsetMs: 0,
      isSample,
      hasKorean: lines.some(({ textKo }) => textKo !== null),
      createdAt: new Date().toISOString(),
    };
    await saveOrUndo(
      async () => {
        await files.write(subtitlePath(movie.id), bytes);
        await movies.add(movie, lines);
      },
      () => [files.giveBack(video, stored.videoPath), files.remove(subtitlePath(movie.id))],
    );
    return { movie, notices: [...notices, ...filmNotices] };
  }

  const findOrAddSample = async (): Promise<Movie> =>
    (await movies.findSample()) ?? (await add(await sampleFiles(), true)).movie;

  return {
    importMovie: (request) => add(request, false),

    importSample() {
      sampleUnderWay ??= findOrAddSample().finally(() => (sampleUnderWay = null));
      return sampleUnderWay;
    },

    async replaceVideo({ id }, video, askToKeep) {
      const { stored, notices } = await storeVideo(files, video, newId());
      await saveOrUndo(
        async () => {
          // Read again, since the movie may have changed or gone while the film was being copied.
          const current = await movies.find(id);
          if (!current) throw new Error('it has been deleted');
          const old = await movies.adjustments(id);
          await movies.attachVideo(id, stored, await adjustmentsForVideo(old, current, stored, askToKeep));
          if (current.videoPath) await files.remove(current.videoPath).catch(() => undefined);
        },
        () => [files.giveBack(video, stored.videoPath)],
      );
      return { notices };
    },

    readSubtitles: (file) => loadSubtitles(files, file),
    withKorean: (lines, file, filmLines) => loadKorean(files, lines, file, filmLines),
  };
}
