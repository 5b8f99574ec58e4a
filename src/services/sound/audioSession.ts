import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/**
 * Sends sound to the loudspeaker, whatever the silent switch says. A take leaves iOS unable to play
 * until this is called. Every field is given, because an omitted one resets.
 */
export async function restorePlaybackSession(): Promise<void> {
  // Android needs no switch, and this call would turn its speakerphone on, away from any earphones.
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
}
