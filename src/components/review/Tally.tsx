import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS, RADIUS, SPACE } from '../../constants/theme';
import { shared, Words } from '../basics';

/** A card of figures side by side, each over its label. */
export function Tally({ counts }: { counts: Record<string, number> }): ReactElement {
  return (
    <View style={[shared.card, shared.row, styles.card]}>
      {Object.entries(counts).map(([label, count], index) => (
        <Fragment key={label}>
          {index > 0 && <View style={styles.rule} />}
          <View accessible style={[shared.centred, shared.fill]}>
            <Words type="line" colour="blueText">
              {count}
            </Words>
            <Words type="caption" colour="supporting">
              {label}
            </Words>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.l },
  rule: { backgroundColor: COLOURS.hairline, height: 32, width: 1 },
});
