import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const CHANGES = ['fontScale', 'locale', 'layoutDirection', 'density'];

/**
 * Keeps Android from recreating the activity when the text size or language changes.
 * expo-speech shuts its engine down with the activity and never starts another.
 */
const withSteadyActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, ...CHANGES])].join('|');
    return mod;
  });

export default withSteadyActivity;
