import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Pill, shared, Words } from '../../../components/basics';
import { IconButton } from '../../../components/controls';
import { FilmView } from '../../../components/movie';
import { COLOURS, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import { useCurrentSound, useSounds } from '../../../context/sounds';
import { createPlaylist } from '../../../features/looping';
import { useFilmPlayer } from '../../../services/playback';
import type { Line, Movie, PlayerSettings } from '../../../types/library';
import { useStack } from '../../navigation/routes';
import { usePlaylist } from '../hooks/usePlaylist';

interface CinemaProps {
  movie: Movie;
  lines: Line[];
  settings: PlayerSettings;
  uri: string | null;
  onAdjust: () => void;
}

const OVER_PICTURE = { colour: 'onFill', fill: 'shade' } as const;

function explainEmpty(uri: string | null, { scope }: PlayerSettings): string {
  if (!uri) return 'The video file is missing. Go back to re-import it.';
  return scope === 'starred'
    ? 'No starred lines to play. Star some, or switch to all lines.'
    : 'None of these subtitles falls within the video.';
}

/** The picture, the current line over it, and the controls. */
export function Cinema({ movie, lines, settings, uri, onAdjust }: CinemaProps): ReactElement {
  const navigation = useStack();
  const sounds = useSounds();
  const korean = useSettings().settings.subtitleLang === 'ko';
  const { player, controls, running } = useFilmPlayer(uri, movie);
  const playlist = useMemo(
    () => createPlaylist(uri ? lines : [], movie, settings),
    [uri, lines, movie, settings],
  );
  const { index, playFrom } = usePlaylist(playlist, controls);
  const playing = useCurrentSound() === 'original' && running;

  const step = playlist.stepAt(index);
  const lineStart = index - (step?.repeat ?? 0);
  const skipTo = (target: number) => ({
    disabled: !playlist.stepAt(target),
    onPress: () => playFrom(target),
  });

  return (
    <>
      <FilmView player={player} />
      <SafeAreaView edges={['top', 'left', 'right']} style={shared.fill}>
        <View style={[shared.row, styles.edge]}>
          <IconButton {...OVER_PICTURE} icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          <View style={[shared.wrappingRow, shared.fill]}>
            {step && <Pill tone="overPicture" text={`Line ${step.position + 1} / ${playlist.lineCount}`} />}
            {step && settings.perLineRepeats > 1 && (
              <Pill tone="overPicture" text={`Repeat ${step.repeat + 1} / ${settings.perLineRepeats}`} />
            )}
            {step && settings.listRepeats > 1 && (
              <Pill tone="overPicture" text={`Round ${step.round + 1} / ${settings.listRepeats}`} />
            )}
          </View>
          <IconButton {...OVER_PICTURE} icon="options-outline" label="Player settings" onPress={onAdjust} />
        </View>
      </SafeAreaView>
      <LinearGradient colors={[COLOURS.clear, COLOURS.shade, COLOURS.shade]} locations={[0, 0.25, 1]}>
        <SafeAreaView
          edges={['bottom', 'left', 'right']}
          style={[shared.centred, styles.edge, styles.subtitles]}
        >
          <Words type="dialogTitle" colour="onFill" centred>
            {step ? step.line.textEn : explainEmpty(uri, settings)}
          </Words>
          {korean && !!step?.line.textKo && (
            <Words colour="onFill" centred>
              {step.line.textKo}
            </Words>
          )}
          <View style={shared.row}>
            <IconButton
              colour="onFill"
              icon="play-skip-back"
              label="Previous line"
              {...skipTo(lineStart - settings.perLineRepeats)}
            />
            <IconButton
              colour="onFill"
              icon={playing ? 'pause' : 'play'}
              label={playing ? 'Pause' : 'Play'}
              disabled={!step}
              onPress={() => (playing ? sounds.stop() : playFrom(index))}
            />
            <IconButton
              colour="onFill"
              icon="play-skip-forward"
              label="Next line"
              {...skipTo(lineStart + settings.perLineRepeats)}
            />
          </View>
        </SafeAreaView>
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  edge: { padding: SPACE.m },
  subtitles: { gap: SPACE.xs, paddingBottom: SPACE.xs, paddingTop: SPACE.xxl },
});
