import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { describeStressMatch, pitchRange } from '../../../../features/attempts';
import type { Score } from '../../../../types/scoring';
import { StressDot } from '../line/StressDot';

/** Says whose the curves and dots are, and how the dots give the stress match. */
export function StressKey({ score: { stress, delivery } }: { score: Score }): ReactElement {
  const names = { expected: stress.source === 'actor' ? 'Actor' : 'Typical', user: 'You' };
  const match = describeStressMatch(stress);
  return (
    <View>
      <View style={[shared.wrappingRow, shared.centred, styles.rows]}>
        <Words type="caption" colour="supporting">
          {pitchRange(delivery) ? 'Pitch, estimated stress' : 'Estimated stress'}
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
  rows: { marginBottom: 2, rowGap: 0 },
  row: { alignItems: 'center', flexDirection: 'row' },
});
