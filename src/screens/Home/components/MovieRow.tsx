import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Pill, shared, Tappable, Words } from '../../../components/basics';
import { COLOURS, RADIUS, SPACE } from '../../../constants/theme';
import { countOf } from '../../../features/format';
import type { MovieSummary } from '../../../types/library';
import { useStack } from '../../navigation/routes';

/** One movie: its title, its line count and the reviews due. */
export function MovieRow({ movie }: { movie: MovieSummary }): ReactElement {
  const navigation = useStack();
  return (
    <View style={shared.listItem}>
      <Tappable
        onPress={() => navigation.navigate('LineList', { movieId: movie.id })}
        style={[shared.listRow, shared.row, styles.row]}
      >
        <View style={[shared.centred, styles.poster]}>
          <Icon name={movie.videoFormat ? 'film-outline' : 'create-outline'} colour="blueMark" size={28} />
        </View>
        <View style={[shared.fill, styles.text]}>
          <Words type="strong" numberOfLines={2}>
            {movie.title}
          </Words>
          <View style={shared.wrappingRow}>
            <Words type="supporting" colour="supporting">
              {countOf(movie.lineCount, 'line')}
            </Words>
            {movie.isSample && <Pill text="Sample" tone="blue" />}
            {movie.dueCount > 0 && <Pill text={`${movie.dueCount} due`} tone="amber" />}
          </View>
        </View>
        <Icon name="chevron-forward" colour="supporting" size={18} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.m },
  poster: { backgroundColor: COLOURS.inset, borderRadius: RADIUS.thumbnail, height: 76, width: 56 },
  text: { gap: SPACE.xs },
});
