import { setAudioModeAsync } from 'expo-audio';

/**
 * Sends sound to the loudspeaker, whatever the silent switch says. A take leaves iOS unable to play
 * until this is called. Every field is given, because an omitted one resets.
 */
export const restorePlaybackSession = (): Promise<void> =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
