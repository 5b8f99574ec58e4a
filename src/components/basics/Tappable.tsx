import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TARGET } from '../../constants/theme';
import { useGuardedPress } from './doubleTap';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps all count, as on Next, a stepper or a toggle. Otherwise a double tap is one tap. */
  repeatable?: boolean;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export function Tappable({
  style,
  disabled,
  repeatable = false,
  onPress,
  ...pressable
}: TappableProps): ReactElement {
  const press = useGuardedPress(onPress, repeatable);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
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
