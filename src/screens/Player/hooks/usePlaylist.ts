import { useCallback, useEffect, useRef, useState } from 'react';

import { useSounds } from '../../../context/sounds';
import type { Playlist } from '../../../features/looping';
import type { FilmControls } from '../../../services/playback';

interface PlaylistPlayback {
  index: number;
  playFrom(index: number): void;
}

/** Plays a playlist from its start, and again whenever it changes. After its end, `index` is 0. */
export function usePlaylist(playlist: Playlist, controls: FilmControls): PlaylistPlayback {
  const sounds = useSounds();
  const [index, setIndex] = useState(0);
  const reached = useRef(0);

  const playFrom = useCallback(
    (first: number) =>
      sounds.play('original', (signal) =>
        controls.play((pass) => {
          const step = playlist.stepAt(first + pass);
          reached.current = step ? first + pass : 0;
          setIndex(reached.current);
          return step?.range ?? null;
        }, signal),
      ),
    [sounds, controls, playlist],
  );

  useEffect(() => {
    playFrom(0);
    return controls.onOutsidePlay(() => playFrom(reached.current));
  }, [playFrom, controls]);

  return { index, playFrom };
}
