import { type ConfigPlugin, withAppDelegate, withInfoPlist } from 'expo/config-plugins';

const DECLARATION = 'class AppDelegate: ExpoAppDelegate';
const PROVIDER = `${DECLARATION}, ExpoReactNativeFactoryProvider`;
const OWN_WINDOW = /\n#if os\(iOS\) \|\| os\(tvOS\)\n\s*window = UIWindow\(.*?#endif\n/s;

/** Expo's scene delegate makes the window and starts React Native, so the app delegate must not. */
const withFactoryProvider: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents
      .replace(`${DECLARATION} {`, `${PROVIDER} {`)
      .replace(OWN_WINDOW, '');
    if (!source.includes(PROVIDER) || source.includes('startReactNative')) {
      throw new Error('withSceneLifeCycle knows only the AppDelegate of Expo SDK 57.');
    }
    mod.modResults.contents = source;
    return mod;
  });

const withSceneManifest: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
          },
        ],
      },
    };
    return mod;
  });

/** An app built with Xcode 27 is stopped at launch unless it uses scenes. From SDK 58, Expo's template does. */
const withSceneLifeCycle: ConfigPlugin = (config) => withSceneManifest(withFactoryProvider(config));

export default withSceneLifeCycle;
