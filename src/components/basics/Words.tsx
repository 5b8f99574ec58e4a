import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { COLOURS, TYPE } from '../../constants/theme';

export type Colour = keyof typeof COLOURS;

interface WordsProps extends TextProps {
  type?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
  'aria-live'?: 'polite';
}

/** All of the app's text, in one of the theme's types and colours. */
export function Words({ type = 'body', colour = 'text', centred, style, ...text }: WordsProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      // React Native maps aria-live for a View, but not for a Text.
      accessibilityLiveRegion={Platform.OS === 'android' && text['aria-live'] ? 'polite' : undefined}
      {...text}
      style={[
        styles.wholeWords,
        TYPE[type],
        { color: COLOURS[colour] },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

// Browsers and iOS otherwise break Korean between any two syllables.
const styles = StyleSheet.create({
  wholeWords: Platform.OS === 'web' ? ({ wordBreak: 'keep-all' } as TextStyle) : {},
});
