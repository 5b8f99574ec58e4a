import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { listSoundTracks } from '../services/film';
import { selectSoundTrack, useFilmPlayer, type FilmPlayer } from '../services/playback';
import type { Movie } from '../types/library';
import { useServices } from './services';
import { useToast } from './toast';

/** A player for a movie's film that plays its chosen sound track, or says that it cannot. */
export function useMoviePlayer(uri: string | null, movie: Movie): FilmPlayer {
  const { videoPath, audioTrack } = movie;
  const { files } = useServices();
  const toast = useToast();
  const film = useFilmPlayer(uri, movie);
  const { player, loaded } = film;

  // A browser's address for the film already hides the other tracks.
  const mustSelect = uri && videoPath && audioTrack !== null && Platform.OS !== 'web';
  const tracks = useQuery({
    queryKey: ['soundTracks', videoPath],
    queryFn: mustSelect ? () => listSoundTracks(files, videoPath, Platform.OS) : skipToken,
    // The player reports a film that cannot be read.
    throwOnError: false,
  }).data?.tracks;

  useEffect(() => {
    const notice =
      mustSelect && loaded && tracks && selectSoundTrack(player, tracks, audioTrack, Platform.OS);
    if (notice) toast.say(notice);
  }, [mustSelect, loaded, tracks, player, audioTrack, toast]);

  return film;
}
