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
}

function prepare(player: VideoPlayer): void {
  player.staysActiveInBackground = true;
  // Android keeps playing behind a locked screen only with this notification.
  player.showNowPlayingNotification = true;
  player.audioMixingMode = 'doNotMix';
  // The default is false on Android, whatever the documentation says.
  player.preservesPitch = true;
}

/** Picks the track that import checked and the engine studies. A browser lists none, and plays the default. */
function selectAudio(player: VideoPlayer, index: number | null): void {
  const tracks = player.availableAudioTracks;
  if (index !== null && tracks.length > 1 && tracks[index]) player.audioTrack = tracks[index];
}

/** A player for one film, or an empty one when `uri` is null. The title shows on the lock screen. */
export function useFilmPlayer(uri: string | null, { title, audioTrack }: Movie): FilmPlayer {
  const player = useVideoPlayer(uri ? { uri, metadata: { title } } : null, uri ? prepare : undefined);
  const controls = useMemo(() => createFilmControls(player), [player]);
  const [running, setRunning] = useState(false);

  // Layout effects are undone first, while expo-video has yet to release the player.
  useLayoutEffect(() => controls.close, [controls]);

  useEffect(() => {
    const subscriptions = [
      // Phones also report "not playing" while each repeat's seek loads.
      player.addListener('playingChange', ({ isPlaying }) =>
        setRunning(isPlaying || player.status === 'loading'),
      ),
      player.addListener('sourceLoad', () => selectAudio(player, audioTrack)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player, audioTrack]);

  return { player, controls, running };
}
