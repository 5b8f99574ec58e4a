import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { withFilmTimes } from '../features/timing';
import type { OutsideFile } from '../services/files/types';
import type { Library, Revision } from '../services/library';
import type { Services } from '../services/openServices';
import type { Line, LineDraft, Movie, PlayerSettings } from '../types/library';
import type { TakeResult } from '../types/scoring';
import { useServices } from './services';

/** The cached reads that show a movie's lines. */
const lineReads = (movieId: string): string[][] => [
  ['movies'],
  ['movie', movieId],
  ['lines', movieId],
  ['line'],
  ['favourites'],
];

function createChanges({ database, library, importer }: Services, cache: QueryClient) {
  const refresh = (...keys: string[][]): Promise<unknown> =>
    Promise.all(keys.map((queryKey) => cache.invalidateQueries({ queryKey })));

  // A change that fails may still have been made in part.
  const thenRefresh = <Result>(change: Promise<Result>, ...keys: string[][]): Promise<Result> =>
    change.finally(() => refresh(...keys));

  // One row changed, and reading a film's thousands again would be felt.
  async function refreshLine({ id, movieId }: Line): Promise<void> {
    const fresh = await database.lines.find(id);
    if (!fresh) return;
    cache.setQueryData<Line[]>(['lines', movieId], (lines) =>
      lines?.map((line) => (line.id === id ? fresh : line)),
    );
  }

  return {
    importSample: () => thenRefresh(importer.importSample(), ['movies']),

    importMovie: (request: Parameters<typeof importer.importMovie>[0]) =>
      thenRefresh(importer.importMovie(request), ['movies']),

    addTypedLines: (title: string, lines: LineDraft[]) =>
      thenRefresh(library.addTypedLines(title, lines), ['movies']),

    replaceVideo: (movie: Movie, video: OutsideFile, askToKeep: () => Promise<boolean>) =>
      thenRefresh(importer.replaceVideo(movie, video, askToKeep), ['movie', movie.id], ['movies']),

    saveRevision: (revision: Revision, file?: Parameters<Library['saveRevision']>[1]) =>
      thenRefresh(library.saveRevision(revision, file), ...lineReads(revision.movieId)),

    /** Gives the number of lines that now have Korean. */
    async addKorean(movieId: string, file: OutsideFile) {
      const parsed = await database.lines.list(movieId);
      const offsetMs = (await database.movies.find(movieId))?.subtitleOffsetMs ?? 0;
      const filmLines = withFilmTimes(parsed, offsetMs, await database.timings.find(movieId));
      const lines = await importer.withKorean(parsed, file, filmLines);
      await thenRefresh(database.movies.setLines(movieId, lines), ...lineReads(movieId));
      return lines.filter(({ textKo }) => textKo !== null).length;
    },

    renameMovie: (id: string, title: string) =>
      thenRefresh(database.movies.rename(id, title), ['movie', id], ['movies'], ['favourites']),

    deleteMovie: (id: string) => thenRefresh(library.deleteMovie(id), ['movies'], ['line'], ['favourites']),

    deleteRecordings: library.deleteRecordings,

    setSubtitleOffset: (id: string, offsetMs: number) =>
      thenRefresh(database.movies.setSubtitleOffset(id, offsetMs), ['movie', id]),

    savePlayerSettings: (id: string, settings: PlayerSettings) =>
      thenRefresh(database.movies.savePlayerSettings(id, settings), ['playerSettings', id]),

    async saveResult(line: Line, attemptId: string, result: TakeResult) {
      await database.attempts.saveResult(attemptId, result);
      await refreshLine(line);
    },
  };
}

/** Every change that a screen can make. Each resolves once the screens that show it have it. */
export function useLibraryChanges(): ReturnType<typeof createChanges> {
  const services = useServices();
  const cache = useQueryClient();
  return useMemo(() => createChanges(services, cache), [services, cache]);
}
