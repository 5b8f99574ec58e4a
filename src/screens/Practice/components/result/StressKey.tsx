import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { describeStressMatch } from '../../../../features/attempts';
import type { StressResult } from '../../../../types/scoring';
import { StressDot } from '../line/StressDot';

/** Names the two rows of dots, and says how they give the stress match. */
export function StressKey({ stress }: { stress: StressResult }): ReactElement {
  const names = { expected: stress.source === 'actor' ? 'Actor' : 'Typical', user: 'You' };
  const match = describeStressMatch(stress);
  return (
    <View>
      <View style={[shared.wrappingRow, shared.centred, styles.rows]}>
        <Words type="caption" colour="supporting">
          Estimated stress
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
