import { useCallback, useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../../../context/services';
import { useSounds } from '../../../context/sounds';
import { useToast } from '../../../context/toast';
import {
  createPlayhead,
  type PlayerPlaces,
  type Playlist,
  type PlaylistStep,
} from '../../../features/looping';
import type { FilmControls } from '../../../services/playback';

interface PlaylistPlayback {
  step: PlaylistStep | null;
  resume(): void;
  playFrom(position: number): void;
}

/** Plays a movie's playlist from its saved place, and carries on undisturbed when the playlist changes. */
export function usePlaylist(
  movieId: string,
  playlist: Playlist,
  savedPlaces: PlayerPlaces,
  controls: FilmControls,
): PlaylistPlayback {
  const { playerPlaces } = useServices().database;
  const sounds = useSounds();
  const toast = useToast();
  const [playhead] = useState(() =>
    createPlayhead(
      playlist,
      savedPlaces,
      (places) => void playerPlaces.save(movieId, places).catch(toast.fail),
    ),
  );

  const resume = useCallback(
    () => sounds.play('original', (signal) => controls.play(playhead.passAt, signal, playhead.onPosition)),
    [sounds, controls, playhead],
  );

  useEffect(() => {
    resume();
    return controls.onOutsidePlay(resume);
  }, [resume, controls]);

  useLayoutEffect(() => {
    if (playhead.change(playlist)) resume();
  }, [playhead, playlist, resume]);

  return {
    step: useSyncExternalStore(playhead.step.subscribe, playhead.step.current),
    resume,
    playFrom(position) {
      playhead.moveTo(position);
      resume();
    },
  };
}
