import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill, shared, Tappable, Words } from '../../../components/basics';
import { LineText } from '../../../components/movie';
import { SPACE } from '../../../constants/theme';
import { describeDue, isDue } from '../../../features/review';
import type { Day, Favourite } from '../../../types/library';

interface FavouriteRowProps {
  favourite: Favourite;
  day: Day;
  onPress: () => void;
}

/** One starred line, with its stage and due date. A due line names its movie, having left that group. */
export function FavouriteRow({ favourite, day, onPress }: FavouriteRowProps): ReactElement {
  const due = isDue(favourite, day);
  return (
    <Tappable onPress={onPress} style={[shared.listRow, styles.row]}>
      {due && (
        <Words type="caption" colour="supporting" numberOfLines={1}>
          {favourite.movieTitle}
        </Words>
      )}
      <LineText text={favourite.textEn} type="strong" />
      <View style={shared.wrappingRow}>
        <Pill text={`Stage ${favourite.stage}`} tone="blue" />
        <Pill text={describeDue(favourite.nextDue, day)} tone={due ? 'amber' : 'plain'} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.s, padding: SPACE.l } });
