import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS } from '../../constants/theme';
import { useLines, useMovie, usePlayerSettings, useVideoUri } from '../../context/libraryQueries';
import { useSilenceOnLeaving } from '../../context/sounds';
import { holdLandscape } from '../../services/orientation';
import type { ScreenProps } from '../navigation/routes';
import { Cinema } from './components/Cinema';
import { RepeatSheet } from './components/RepeatSheet';

/** The Landscape Player: the film's lines, one after another, as subtitles over the picture. */
export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  const { movieId } = route.params;
  const movie = useMovie(movieId);
  const lines = useLines(movieId);
  const settings = usePlayerSettings(movieId);
  const uri = useVideoUri(movie);
  const [adjusting, setAdjusting] = useState(false);

  useSilenceOnLeaving();
  useEffect(() => holdLandscape(), []);

  return (
    <View style={styles.ground}>
      <StatusBar hidden />
      {movie && lines && settings && uri !== undefined && (
        <Cinema
          movie={movie}
          lines={lines}
          settings={settings}
          uri={uri}
          onAdjust={() => setAdjusting(true)}
        />
      )}
      {adjusting && settings && (
        <RepeatSheet movieId={movieId} saved={settings} onClose={() => setAdjusting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: COLOURS.cinema, flex: 1 } });
