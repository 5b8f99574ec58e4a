import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shared, Tappable, Words } from '../../../components/basics';
import { LineText } from '../../../components/movie';
import { SchedulePills } from '../../../components/review';
import { SPACE } from '../../../constants/theme';
import { isDue } from '../../../features/review';
import type { Day, Favourite } from '../../../types/library';

interface FavouriteRowProps {
  favourite: Favourite;
  day: Day;
  onPress: () => void;
}

/** One starred line, with its stage and due date. A due line names its movie, having left that group. */
export function FavouriteRow({ favourite, day, onPress }: FavouriteRowProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={[shared.listRow, styles.row]}>
      {isDue(favourite, day) && (
        <Words type="caption" colour="supporting" numberOfLines={1}>
          {favourite.movieTitle}
        </Words>
      )}
      <LineText text={favourite.textEn} type="strong" />
      <SchedulePills review={favourite} day={day} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.s, padding: SPACE.l } });
