import { Platform, type TextStyle } from 'react-native';

/** Gives Inter's l a tail, without which "sounded like l" reads as "sounded like I". */
export const DISTINCT_LETTERS = Platform.select<TextStyle>({
  web: { fontFeatureSettings: '"ss02"' } as TextStyle,
  default: { fontVariant: ['stylistic-two'] },
});
