import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions, so what Android and the web read from one is sent to it by hand. */
export function announceOnIos(text: string | undefined): void {
  if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
