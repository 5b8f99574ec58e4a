import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Stops expo-video's playback service when the app is swiped away. Otherwise Android may restart the service
 * alone to tell it so, and it crashes without the app.
 */
const withStopOnSwipeAway: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { service: services } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const playback = services?.find(({ $ }) => $['android:name'].endsWith('.ExpoVideoPlaybackService'));
    if (!playback) throw new Error('List this plugin before expo-video, which adds the service.');
    Object.assign(playback.$, { 'android:stopWithTask': 'true' });
    return mod;
  });

export default withStopOnSwipeAway;
