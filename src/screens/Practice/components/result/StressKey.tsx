import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { useWindowShape } from '../../../../components/layout';
import { SPACE } from '../../../../constants/theme';
import { describeStressMatch, pitchRange } from '../../../../features/attempts';
import type { Score } from '../../../../types/scoring';
import { StressDot } from '../line/StressDot';

/** Says whose the curves and dots are, and how the dots give the stress match. */
export function StressKey({ score: { stress, delivery } }: { score: Score }): ReactElement {
  const names = { expected: stress.source === 'actor' ? 'Actor' : 'Typical', user: 'You' };
  const match = describeStressMatch(stress);
  const { landscape, short } = useWindowShape();
  const wrapping = [shared.wrappingRow, shared.centred, styles.rows];
  const title = pitchRange(delivery) ? 'Pitch, estimated stress' : 'Estimated stress';
  return (
    <View style={[wrapping, styles.apart]}>
      <View style={[wrapping, shared.shrink]}>
        <Words type="caption" colour="supporting">
          {landscape && short ? 'Estimate' : title}
        </Words>
        {(['expected', 'user'] as const).map((row) => (
          <View key={row} style={styles.row}>
            <StressDot row={row} stress={1} />
            <Words type="caption" colour="supporting">
              {names[row]}
            </Words>
          </View>
        ))}
      </View>
      {!!match && (
        <Words type="caption" colour="supporting" centred>
          {match}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { rowGap: 2 },
  apart: { columnGap: SPACE.l },
  row: { alignItems: 'center', flexDirection: 'row' },
});
