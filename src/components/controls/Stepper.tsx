import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { shared, Words } from '../basics';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

/** A labelled number with minus and plus buttons. */
export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: StepperProps): ReactElement {
  // Rounding keeps 1.1 + 0.1 from becoming 1.2000000000000002.
  const moveBy = (change: number): void =>
    onChange(Math.min(max, Math.max(min, Number((value + change).toFixed(3)))));
  return (
    <View style={shared.wrappingRow}>
      <Words style={styles.label}>{label}</Words>
      <View style={styles.buttons}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          colour="blueText"
          fill="blueTint"
          repeatable
          disabled={value <= min}
          onPress={() => moveBy(-step)}
        />
        <Words type="strong" centred aria-live="polite" style={styles.value}>
          {format(value)}
        </Words>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          colour="blueText"
          fill="blueTint"
          repeatable
          disabled={value >= max}
          onPress={() => moveBy(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexBasis: 84, flexGrow: 1 },
  buttons: { alignItems: 'center', flexDirection: 'row' },
  value: { fontVariant: ['tabular-nums'], minWidth: 56, paddingHorizontal: SPACE.s },
});
