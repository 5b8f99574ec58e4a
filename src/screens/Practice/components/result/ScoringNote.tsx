import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { COLOURS, SPACE } from '../../../../constants/theme';

/** Stands in for a result that is being worked out. */
export function ScoringNote(): ReactElement {
  return (
    <View style={[shared.row, shared.centred, styles.note]}>
      <ActivityIndicator color={COLOURS.blueFill} aria-hidden />
      <Words colour="supporting">Scoring…</Words>
    </View>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACE.s } });
