import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { COLOURS, RADIUS, SPACE } from '../../../constants/theme';
import { isDue } from '../../../features/review';
import type { Day, Favourite } from '../../../types/library';

/** How many lines are due, and how many are starred. */
export function Tally({ favourites, day }: { favourites: Favourite[]; day: Day }): ReactElement {
  return (
    <View style={[shared.card, shared.row, styles.card]}>
      <Figure count={favourites.filter((favourite) => isDue(favourite, day)).length} label="To review" />
      <View style={styles.rule} />
      <Figure count={favourites.length} label="Starred" />
    </View>
  );
}

function Figure({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <View accessible style={[shared.centred, shared.fill]}>
      <Words type="line" colour="blueText">
        {count}
      </Words>
      <Words type="caption" colour="supporting">
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.l },
  rule: { backgroundColor: COLOURS.hairline, height: 32, width: 1 },
});
