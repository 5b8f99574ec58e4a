import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Tappable, Words } from '../../../components/basics';
import { LineText } from '../../../components/movie';
import { COLOURS, RADIUS, SPACE, TARGET } from '../../../constants/theme';
import { useLine } from '../../../context/libraryQueries';
import { useSettings } from '../../../context/settings';
import type { Movie } from '../../../types/library';
import { useStack } from '../../navigation/routes';

/** Opens the last line practised. Draws nothing when there is none. */
export function ContinueCard({ movies }: { movies: Movie[] }): ReactElement | null {
  const navigation = useStack();
  const { settings, changeSettings } = useSettings();
  const line = useLine(settings.lastLineId);

  // Settings and the database share no transaction, so the line may have gone.
  const gone = settings.lastLineId !== null && line === null;
  useEffect(() => {
    if (gone) changeSettings({ lastLineId: null });
  }, [gone, changeSettings]);

  const movie = movies.find(({ id }) => id === line?.movieId);
  if (!line || !movie) return null;
  return (
    <Tappable
      onPress={() => navigation.navigate('Practice', { movieId: movie.id, lineId: line.id })}
      style={[shared.card, shared.row, styles.card]}
    >
      <View style={[shared.fill, styles.text]}>
        <Words type="groupLabel" colour="blueText">
          Continue Learning
        </Words>
        <LineText text={line.textEn} type="dialogTitle" numberOfLines={3} />
        <Words type="supporting" colour="supporting" numberOfLines={1}>
          {movie.title}
        </Words>
      </View>
      <View style={[shared.centred, styles.disc]}>
        <Icon name="play" colour="onFill" size={20} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.gutter },
  text: { gap: SPACE.xs },
  disc: { backgroundColor: COLOURS.blueFill, borderRadius: RADIUS.round, height: TARGET, width: TARGET },
});
