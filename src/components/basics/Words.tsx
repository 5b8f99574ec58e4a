import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLOURS, TYPE } from '../../constants/theme';

export type Colour = keyof typeof COLOURS;

interface WordsProps extends TextProps {
  type?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
}

/** All of the app's text, in one of the theme's types and colours. */
export function Words({ type = 'body', colour = 'text', centred, style, ...text }: WordsProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[TYPE[type], { color: COLOURS[colour] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
