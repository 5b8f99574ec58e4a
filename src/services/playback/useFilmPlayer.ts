import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import type { Movie } from '../../types/library';
import { createFilmControls, type FilmControls } from './filmControls';

export interface FilmPlayer {
  /** For the `VideoView`, which must stay mounted for playback to go on while the phone is locked. */
  player: VideoPlayer;
  controls: FilmControls;
  /** False while paused, as by a call, unplugged earphones or the lock screen. */
  running: boolean;
  /** The player has read the film's list of tracks. A browser never reports this. */
  loaded: boolean;
}

function prepare(player: VideoPlayer): void {
  player.staysActiveInBackground = true;
  // Android keeps playing behind a locked screen only with this notification.
  player.showNowPlayingNotification = true;
  player.audioMixingMode = 'doNotMix';
  // The default is false on Android, whatever the documentation says.
  player.preservesPitch = true;
}

/** A player for one film, or an empty one when `uri` is null. The title shows on the lock screen. */
export function useFilmPlayer(uri: string | null, { title }: Movie): FilmPlayer {
  const player = useVideoPlayer(uri ? { uri, metadata: { title } } : null, uri ? prepare : undefined);
  const controls = useMemo(() => createFilmControls(player), [player]);
  const [running, setRunning] = useState(false);
  const [loadedPlayer, setLoadedPlayer] = useState<VideoPlayer | null>(null);

  // Layout effects are undone first, while expo-video has yet to release the player.
  useLayoutEffect(() => controls.close, [controls]);

  useEffect(() => {
    const subscriptions = [
      // Phones also report "not playing" while each repeat's seek loads.
      player.addListener('playingChange', ({ isPlaying }) =>
        setRunning(isPlaying || player.status === 'loading'),
      ),
      // A pause during that seek has no event of its own.
      player.addListener('statusChange', ({ status }) => status === 'loading' || setRunning(player.playing)),
      player.addListener('sourceLoad', () => setLoadedPlayer(player)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  return { player, controls, running, loaded: loadedPlayer === player };
}
