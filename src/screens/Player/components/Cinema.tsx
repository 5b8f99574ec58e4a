import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { shared, Tappable } from '../../../components/basics';
import { FilmView } from '../../../components/movie';
import { COLOURS, SPACE } from '../../../constants/theme';
import { useMoviePlayer } from '../../../context/moviePlayer';
import { useCurrentSound, useSounds } from '../../../context/sounds';
import { createPlaylist, type PlayerPlaces, type Playlist } from '../../../features/looping';
import type { Line, Movie, PlayerSettings } from '../../../types/library';
import { useAutoHide } from '../hooks/useAutoHide';
import { usePlaylist } from '../hooks/usePlaylist';
import { LineSlider } from './LineSlider';
import { PlayButtons } from './PlayButtons';
import { PlayerTopBar } from './PlayerTopBar';
import { RepeatSheet } from './RepeatSheet';
import { Subtitle } from './Subtitle';

interface CinemaProps {
  movie: Movie;
  lines: Line[];
  settings: PlayerSettings;
  places: PlayerPlaces;
  uri: string | null;
}

function explainNoLine(uri: string | null, { entries, scope }: Playlist): string {
  if (!uri) return 'The video file is missing. Go back to re-import it.';
  if (entries.length > 0) return 'That was the last line.';
  return scope === 'starred'
    ? 'No starred lines to play. Star some, or switch to all lines.'
    : 'None of these subtitles falls within the video.';
}

/** The picture, the current line over it, and controls that hide while it plays. */
export function Cinema({ movie, lines, settings, places, uri }: CinemaProps): ReactElement {
  const sounds = useSounds();
  const { player, controls, running } = useMoviePlayer(uri, movie);
  const playlist = useMemo(
    () => createPlaylist(uri ? lines : [], movie, settings),
    [uri, lines, movie, settings],
  );
  const { step, resume, playFrom } = usePlaylist(movie.id, playlist, places, controls);
  const stopped = useCurrentSound() !== 'original';
  const playing = !stopped && running;
  const [adjusting, setAdjusting] = useState(false);
  const [dragged, setDragged] = useState<number | null>(null);
  const overlay = useAutoHide(stopped || adjusting || dragged !== null);

  const count = playlist.entries.length;
  const shown =
    dragged === null || dragged >= count
      ? step
      : { line: playlist.entries[dragged].line, position: dragged, repeat: 0, round: step?.round ?? 0 };

  return (
    <>
      <FilmView player={player} />
      <Tappable
        aria-label={overlay.shown ? 'Hide controls' : 'Show controls'}
        disabled={stopped}
        onPress={overlay.toggle}
        style={StyleSheet.absoluteFill}
      />
      <View onStartShouldSetResponderCapture={overlay.noteTouch} style={styles.overlay}>
        {overlay.shown && (
          <PlayerTopBar playlist={playlist} step={shown} onAdjust={() => setAdjusting(true)} />
        )}
        <LinearGradient colors={[COLOURS.clear, COLOURS.shade]} style={[styles.fade, styles.untouchable]} />
        <SafeAreaView
          edges={['bottom', 'left', 'right']}
          style={[styles.foot, !overlay.shown && styles.untouchable]}
        >
          <Subtitle text={shown?.line.textEn ?? explainNoLine(uri, playlist)} korean={shown?.line.textKo} />
          {overlay.shown && count > 0 && (
            <View style={shared.wrappingRow}>
              <PlayButtons
                position={step?.position ?? count}
                count={count}
                playing={playing}
                onToggle={playing ? sounds.stop : resume}
                onChoose={playFrom}
              />
              <LineSlider
                position={shown?.position ?? count - 1}
                count={count}
                onDrag={setDragged}
                onChoose={playFrom}
              />
            </View>
          )}
        </SafeAreaView>
      </View>
      {adjusting && <RepeatSheet movieId={movie.id} saved={settings} onClose={() => setAdjusting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  fade: { height: SPACE.xxl, marginTop: 'auto' },
  untouchable: { pointerEvents: 'none' },
  foot: {
    backgroundColor: COLOURS.shade,
    flexShrink: 1,
    paddingBottom: SPACE.xs,
    paddingHorizontal: SPACE.m,
  },
});
