import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS, RADIUS, SPACE } from '../../constants/theme';
import { Words, type Colour } from './Words';

const TONES = {
  plain: { fill: 'inset', text: 'supportingOnTint' },
  blue: { fill: 'blueTint', text: 'blueText' },
  green: { fill: 'greenTint', text: 'greenText' },
  amber: { fill: 'amberFill', text: 'text' },
  overPicture: { fill: 'shade', text: 'onFill' },
} satisfies Record<string, { fill: Colour; text: Colour }>;

interface PillProps {
  text: string;
  tone?: keyof typeof TONES;
}

/** A short status. */
export function Pill({ text, tone = 'plain' }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: COLOURS[TONES[tone].fill] }]}>
      <Words type="caption" colour={TONES[tone].text}>
        {text}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.row, paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
});
