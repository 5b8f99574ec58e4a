import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { filmUri } from '../services/film';
import type { Favourite, Line, Movie, MovieSummary, PlayerSettings } from '../types/library';
import { useServices } from './services';
import { useToday } from './today';

// Each hook gives undefined while it loads, and null for something that does not exist.

export function useMovies(): MovieSummary[] | undefined {
  const { movies } = useServices().database;
  const day = useToday();
  return useQuery({
    queryKey: ['movies', day],
    queryFn: () => movies.list(day),
    placeholderData: keepPreviousData,
  }).data;
}

export function useMovie(id: string): Movie | null | undefined {
  const { movies } = useServices().database;
  return useQuery({ queryKey: ['movie', id], queryFn: () => movies.find(id) }).data;
}

export function usePlayerSettings(movieId: string): PlayerSettings | undefined {
  const { movies } = useServices().database;
  return useQuery({ queryKey: ['playerSettings', movieId], queryFn: () => movies.playerSettings(movieId) })
    .data;
}

export function useLines(movieId: string): Line[] | undefined {
  const { lines } = useServices().database;
  return useQuery({
    queryKey: ['lines', movieId],
    queryFn: () => lines.list(movieId),
    structuralSharing: false,
  }).data;
}

export function useLine(id: string | null): Line | null | undefined {
  const { lines } = useServices().database;
  return useQuery({ queryKey: ['line', id], queryFn: () => (id === null ? null : lines.find(id)) }).data;
}

function useFavouritesQuery(): UseQueryOptions<Favourite[]> {
  const { reviews } = useServices().database;
  return { queryKey: ['favourites'], queryFn: () => reviews.favourites(), structuralSharing: false };
}

export function useFavourites(): Favourite[] | undefined {
  return useQuery(useFavouritesQuery()).data;
}

/** Reads the favourites once Home has its movies, so that their tab opens at once. */
export function usePreloadedFavourites(): void {
  useQuery({ ...useFavouritesQuery(), enabled: useMovies() !== undefined, notifyOnChangeProps: [] });
}

/** Null for a movie with nothing to play: typed lines, an MKV, or a file that has gone missing. */
export function useVideoUri(movie: Movie | null | undefined): string | null | undefined {
  const { files } = useServices();
  const path = movie?.videoFormat === 'mkv' ? null : movie?.videoPath;
  const audioTrack = movie?.audioTrack ?? null;
  return useQuery({
    queryKey: ['videoUri', path, audioTrack],
    queryFn: () => (path ? filmUri(files, path, audioTrack) : null),
    staleTime: 0,
  }).data;
}
