import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { COLOURS, RADIUS, SPACE } from '../../../../constants/theme';
import type { Stress, StressPoint, StressResult } from '../../../../types/scoring';

const STRONG_SIZE = 12;
const WEAK_SIZE = 5;

/** The two dots in words, for a screen reader. */
export function describeStress({ expected, user }: StressPoint): string {
  const name = (stress: Stress): string => (stress ? 'strong' : 'weak');
  return `expected ${name(expected)}${user === null ? '' : `, yours ${name(user)}`}`;
}

function Dot({ stress, whose }: { stress: Stress | null; whose: 'expected' | 'user' }): ReactElement {
  const size = stress ? STRONG_SIZE : WEAK_SIZE;
  return (
    <View style={[shared.centred, styles.cell]}>
      <View style={[styles[whose], stress === null ? styles.dash : { height: size, width: size }]} />
    </View>
  );
}

/** The expected stress over the learner's. A large dot is a strong word, and a dash a missing one. */
export function StressDots({ point }: { point: StressPoint }): ReactElement {
  return (
    <View>
      <Dot whose="expected" stress={point.expected} />
      <Dot whose="user" stress={point.user} />
    </View>
  );
}

/** Names the two rows of dots. */
export function StressLegend({ source }: Pick<StressResult, 'source'>): ReactElement {
  const rows = { expected: source === 'actor' ? 'Actor' : 'Typical', user: 'You' };
  return (
    <View style={shared.wrappingRow}>
      {(['expected', 'user'] as const).map((whose) => (
        <View key={whose} style={styles.key}>
          <Dot whose={whose} stress={1} />
          <Words type="caption" colour="supporting">
            {rows[whose]}
          </Words>
        </View>
      ))}
      <Words type="caption" colour="supporting" style={styles.note}>
        Estimated stress
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { height: STRONG_SIZE + 3 },
  expected: { backgroundColor: COLOURS.supportingOnTint, borderRadius: RADIUS.round },
  user: { backgroundColor: COLOURS.blueMark, borderRadius: RADIUS.round },
  dash: { height: 2, width: STRONG_SIZE },
  key: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  note: { flexShrink: 1, marginLeft: 'auto' },
});
