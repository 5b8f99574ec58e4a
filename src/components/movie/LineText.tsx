import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { COLOURS } from '../../constants/theme';
import { splitUnspoken } from '../../features/wording/writtenWords';
import { Words } from '../basics';

/** A line's English, with what nobody speaks ([sighs], speaker labels) greyed. */
export function LineText({ text, ...words }: { text: string } & ComponentProps<typeof Words>): ReactElement {
  return (
    <Words {...words}>
      {splitUnspoken(text).map((piece, index) =>
        piece.spoken ? (
          piece.text
        ) : (
          <Text key={index} style={styles.unspoken}>
            {piece.text}
          </Text>
        ),
      )}
    </Words>
  );
}

const styles = StyleSheet.create({ unspoken: { color: COLOURS.supporting } });
