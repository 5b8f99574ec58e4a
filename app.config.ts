import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.shadowingcoach';
const BLUE = '#1976D2';
const PAGE = '#F8FAFC';
const MARK = './assets/icon/adaptive-icon.png';

const MICROPHONE_REASON =
  'The microphone records you saying a line, so that it can be scored. Recordings stay on this device.';
const PHOTOS_REASON =
  'Choose a video of your own to practise with. It is copied into the app, on this device.';

const config: ExpoConfig = {
  name: 'Shadowing Coach',
  slug: 'shadowing-coach',
  version: '0.2.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  icon: './assets/icon/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // The web view of iOS 16.4 computes WebAssembly SIMD wrongly, which would give wrong scores.
    deploymentTarget: '16.5',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BLUE },
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/icon/favicon.png' },
  plugins: [
    // First in the list runs last, so this sees the entitlement that expo-notifications adds.
    './plugins/withNoNetwork',
    './plugins/withNoBackup',
    './plugins/withNoSparePermissions',
    './plugins/withPauseOnUnplug',
    './plugins/withStopOnSwipeAway',
    // An app built with Xcode 27 is stopped at launch unless it uses scenes. From SDK 58 the template does.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-asset',
    'expo-font',
    'expo-sqlite',
    'expo-status-bar',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: BLUE }],
    // Only the film plays in the background, so expo-audio needs no service of its own.
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    ['expo-video', { supportsBackgroundPlayback: true }],
    [
      'expo-image-picker',
      // `microphonePermission: false` here would take the microphone from the whole app.
      { photosPermission: PHOTOS_REASON, cameraPermission: false, microphonePermission: MICROPHONE_REASON },
    ],
    ['expo-notifications', { icon: './assets/icon/notification-icon.png', color: BLUE }],
  ],
};

export default config;
