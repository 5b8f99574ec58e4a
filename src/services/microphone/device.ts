import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { AppState, Linking, Platform } from 'react-native';

import { restorePlaybackSession } from '../sound';
import { MicrophoneDenied, type Microphone } from './types';

/** After a pause expo-video claims the iOS session on another thread, which can take this long. */
const SESSION_SETTLE_MS = 70;

/** The phone's microphone, through expo-audio's PCM stream. */
export const microphone: Microphone = {
  async open(onSamples) {
    // On Android even a request that is already granted pauses the app, so look first.
    const { granted } = await getRecordingPermissionsAsync();
    if (!granted && !(await requestRecordingPermissionsAsync()).granted) throw new MicrophoneDenied();
    if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, SESSION_SETTLE_MS));

    // iOS keeps the rate that is asked for here, and 16 kHz would dull all later playback.
    const stream = new AudioModule.AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onSamples(new Float32Array(data), sampleRate),
    );
    const close = async (): Promise<void> => {
      subscription.remove();
      stream.stop();
      stream.release();
      await restorePlaybackSession();
    };
    try {
      await stream.start();
    } catch (cause) {
      await close();
      throw new Error('The microphone could not be opened. Another app may be using it.', { cause });
    }
    return async () => {
      await close();
      // A stream that stops invites other apps' music back, unless the session is taken again at once.
      if (Platform.OS === 'ios' && AppState.currentState === 'active') await setIsAudioActiveAsync(true);
    };
  },
  openSettings: () => Linking.openSettings(),
};
