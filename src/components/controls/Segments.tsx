import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS, RADIUS, SPACE } from '../../constants/theme';
import { shared, Tappable, Words } from '../basics';

interface SegmentsProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one among a few, side by side. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Tappable
          key={option}
          role="radio"
          repeatable
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[shared.centred, shared.fill, option === value && styles.chosen]}
        >
          <Words type="strong" colour={option === value ? 'onFill' : 'supportingOnTint'} centred>
            {options[option]}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: COLOURS.inset,
    borderRadius: RADIUS.row,
    flexDirection: 'row',
    padding: SPACE.xs,
  },
  chosen: { backgroundColor: COLOURS.blueFill, borderRadius: RADIUS.thumbnail },
});
