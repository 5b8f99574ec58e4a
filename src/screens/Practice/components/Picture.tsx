import type { VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../../components/basics';
import { FilmView } from '../../../components/movie';
import { countOf } from '../../../features/format';

/** The film, and how many times the line has played. */
export function Picture({ player, passes }: { player: VideoPlayer; passes: number }): ReactElement {
  return (
    <>
      <FilmView player={player} />
      {passes > 0 && (
        <View accessible role="img" aria-label={`Played ${countOf(passes, 'time')}`} style={styles.passes}>
          <Pill tone="overPicture" text={`×${passes}`} />
        </View>
      )}
    </>
  );
}

// The inset shrinks with the picture, so that the count stays in a thumbnail's corner.
const styles = StyleSheet.create({ passes: { bottom: '4%', left: '2.25%', position: 'absolute' } });
