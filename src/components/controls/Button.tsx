import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLOURS, RADIUS, SPACE } from '../../constants/theme';
import { Icon, shared, Tappable, Words, type Colour, type IconName, type TappableProps } from '../basics';

const KINDS = {
  main: { fill: 'blueFill', edge: 'blueFill', text: 'onFill' },
  outline: { fill: 'card', edge: 'blueFill', text: 'blueText' },
  tinted: { fill: 'blueTint', edge: 'blueTint', text: 'blueText' },
  plain: { fill: 'clear', edge: 'clear', text: 'blueText' },
  success: { fill: 'greenFill', edge: 'greenFill', text: 'onFill' },
  danger: { fill: 'card', edge: 'red', text: 'red' },
} satisfies Record<string, Record<'fill' | 'edge' | 'text', Colour>>;

interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

/** A labelled button. */
export function Button({
  label,
  kind = 'main',
  icon,
  small,
  busy,
  style,
  onPress,
  ...rest
}: ButtonProps): ReactElement {
  const { fill, edge, text } = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: COLOURS[fill], borderColor: COLOURS[edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator color={COLOURS[text]} aria-hidden />}
      {icon && !busy && <Icon name={icon} colour={text} size={small ? 18 : 20} />}
      <Words type={small ? 'label' : 'strong'} colour={text} centred style={shared.shrink}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.s,
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  small: { gap: SPACE.xs, paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
});
