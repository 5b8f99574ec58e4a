import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS } from '../../constants/theme';
import { useMovie, usePlayerSettings, useVideoUri } from '../../context/libraryQueries';
import { useServices } from '../../context/services';
import { useSilenceOnLeaving } from '../../context/sounds';
import { useFilmLines } from '../../context/timing';
import { findWrittenWords } from '../../features/wording/writtenWords';
import type { ScreenProps } from '../navigation/routes';
import { Cinema } from './components/Cinema';
import { SyncOnOpening } from './components/SyncOnOpening';
import { useLandscape } from './hooks/useLandscape';

/** The Landscape Player: the film's lines, one after another, as subtitles over the picture. */
export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  const { movieId } = route.params;
  const movie = useMovie(movieId);
  const lines = useFilmLines(movieId);
  const settings = usePlayerSettings(movieId);
  const uri = useVideoUri(movie);
  const { playerPlaces } = useServices().database;
  // Read afresh whenever the film opens, as playing moves them on.
  const places = useQuery({
    queryKey: ['playerPlaces', route.key, uri],
    queryFn: () => playerPlaces.find(movieId),
  }).data;
  const firstSpoken =
    places && lines?.slice(places.all).find(({ textEn }) => findWrittenWords(textEn).length > 0);

  useSilenceOnLeaving();
  useLandscape();

  return (
    <View style={styles.ground}>
      <StatusBar hidden />
      {movie && lines && settings && places && uri !== undefined && (
        <Cinema movie={movie} lines={lines} settings={settings} uri={uri} places={places} />
      )}
      {firstSpoken && <SyncOnOpening line={firstSpoken} />}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: COLOURS.cinema, flex: 1 } });
