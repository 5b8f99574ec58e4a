import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TARGET } from '../../constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export function Tappable({ style, disabled, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressable}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
