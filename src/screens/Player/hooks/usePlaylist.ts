import { useCallback, useEffect, useRef, useState } from 'react';

import { useSounds } from '../../../context/sounds';
import type { Playlist } from '../../../features/looping';
import type { FilmControls } from '../../../services/playback';

interface PlaylistPlayback {
  index: number;
  playFrom(index: number): void;
}

/** Plays a playlist from its start, and carries on from the same line when it changes. After its end, `index` is 0. */
export function usePlaylist(playlist: Playlist, controls: FilmControls): PlaylistPlayback {
  const sounds = useSounds();
  const [index, setIndex] = useState(0);
  const reached = useRef({ index: 0, lineIndex: 0 });

  const playFrom = useCallback(
    (first: number) =>
      sounds.play('original', (signal) =>
        controls.play((pass) => {
          const step = playlist.stepAt(first + pass);
          reached.current = { index: step ? first + pass : 0, lineIndex: step?.line.index ?? 0 };
          setIndex(reached.current.index);
          return step?.range ?? null;
        }, signal),
      ),
    [sounds, controls, playlist],
  );

  useEffect(() => {
    playFrom(playlist.indexFrom(reached.current.lineIndex));
    return controls.onOutsidePlay(() => playFrom(reached.current.index));
  }, [playFrom, playlist, controls]);

  return { index, playFrom };
}
