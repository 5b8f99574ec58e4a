import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '../../../../components/basics';
import { COLOURS, RADIUS } from '../../../../constants/theme';
import type { Stress, StressPoint } from '../../../../types/scoring';

interface StressDotProps {
  row: keyof StressPoint;
  /** Null is a missing word. While it is undefined the dot only keeps its room. */
  stress: Stress | null | undefined;
  ringed?: boolean;
}

/** A large dot for a strong word, a small one for a weak word, and a dash for a missing one. */
export function StressDot({ row, stress, ringed }: StressDotProps): ReactElement {
  const shape = stress === null ? styles.dash : stress ? styles.strong : styles.weak;
  return (
    <View style={[shared.centred, styles.cell, ringed && styles.ring]}>
      {stress !== undefined && <View style={[styles[row], shape]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { height: 18, marginVertical: -1, width: 18 },
  ring: { borderColor: COLOURS.amberMark, borderRadius: RADIUS.round, borderWidth: 2 },
  expected: { backgroundColor: COLOURS.supportingOnTint, borderRadius: RADIUS.round },
  user: { backgroundColor: COLOURS.blueMark, borderRadius: RADIUS.round },
  strong: { height: 10, width: 10 },
  weak: { height: 4, width: 4 },
  dash: { height: 2, width: 10 },
});
