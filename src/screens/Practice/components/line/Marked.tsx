import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { COLOURS, SPACE } from '../../../../constants/theme';
import type { MarkedText } from '../../../../features/coaching';

/** Runs of text inside `Words`, with those that went wrong highlighted. */
export function Marked({ runs }: { runs: MarkedText }): ReactNode {
  return runs.map(({ text, marked }, index) =>
    marked ? (
      <Text key={index} style={styles.marked}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  marked: {
    backgroundColor: COLOURS.amberHighlight,
    borderRadius: SPACE.xs,
    color: COLOURS.text,
    paddingHorizontal: 1,
  },
});
