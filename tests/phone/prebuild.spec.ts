import fs from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { XML } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';

import { autolinkedPackages, expo, ROOT, temporaryFolder } from './expo';

let project;
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const readXml = (file) => XML.readXMLAsync({ path: path.resolve(project, file) });

test.beforeAll(() => {
  // Prebuild may rewrite package.json, so it gets a copy of the project.
  project = temporaryFolder();
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets/icon']) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], project);
});

test.afterAll(() => fs.rmSync(project, { recursive: true }));

test.describe('Android', () => {
  const manifestOf = (sourceSet) => `android/app/src/${sourceSet}/AndroidManifest.xml`;
  const application = async () => (await readXml(manifestOf('main'))).manifest.application[0];

  /** Merges as Gradle does: libraries, then the app, then its build type. Maven libraries are out of reach. */
  async function permissionsOf(buildType) {
    const libraries = autolinkedPackages('android')
      .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => fs.existsSync(file));
    const permissions = new Set();
    for (const file of [...libraries, manifestOf('main'), manifestOf(buildType)]) {
      for (const { $ } of (await readXml(file)).manifest['uses-permission'] ?? []) {
        const name = $['android:name'].replace('android.permission.', '');
        if ($['tools:node'] === 'remove') permissions.delete(name);
        else permissions.add(name);
      }
    }
    return [...permissions].sort();
  }

  test('a release build asks only for what the app uses, and cannot reach the network', async () => {
    expect(await permissionsOf('release')).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
    ]);
    expect((await readXml(manifestOf('release'))).manifest.$).toHaveProperty('xmlns:tools');
  });

  test('a development build can still reach Metro', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
  });

  test('the film, and nothing else, has a background service, which stops with the app', async () => {
    expect((await application()).service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'expo.modules.video.playbackService.ExpoVideoPlaybackService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback',
        'android:stopWithTask': 'true',
      },
    ]);
  });

  test('the screen turns both ways without restarting the app', async () => {
    const [{ $: activity }] = (await application()).activity;
    expect(activity['android:screenOrientation']).toBe('unspecified');
    expect(activity['android:configChanges']).toMatch(/orientation\|screenSize/);
  });

  test('no file is backed up or transferred', async () => {
    const { $ } = await application();
    expect($['android:allowBackup']).toBe('false');

    const file = `android/app/src/main/res/${$['android:dataExtractionRules'].slice(1)}.xml`;
    const rules = (await readXml(file))['data-extraction-rules'];
    for (const [route] of [rules['cloud-backup'], rules['device-transfer']]) {
      expect(route.include).toBeUndefined();
      // Both expo-file-system's document folder and expo-sqlite's folder are in the "file" domain.
      expect(route.exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
      expect(route.exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
    }
  });

  test('unplugging earphones presses pause', () => {
    const source = read('android/app/src/main/java/app/shadowingcoach/MainApplication.kt');
    expect(source).toMatch(
      /super\.onCreate\(\).*registerReceiver\(.*KEYCODE_MEDIA_PAUSE.*ACTION_AUDIO_BECOMING_NOISY.*loadReactNative\(this\)/s,
    );
  });
});

test.describe('iOS', () => {
  const info = () => parsePlist(read('ios/ShadowingCoach/Info.plist'));

  test("the app starts once, from Expo's scene delegate", () => {
    const { UISceneConfigurations } = info().UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const sceneDelegate = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
    expect(sceneDelegate).toContain(`@objc(${UISceneDelegateClassName})`);

    const appDelegate = read('ios/ShadowingCoach/AppDelegate.swift');
    expect(appDelegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
    expect(appDelegate).toContain('reactNativeFactory = factory');
    expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('audio is the only background mode', () => {
    expect(info().UIBackgroundModes).toEqual(['audio']);
  });

  test('iPhone and iPad turn both ways', () => {
    const ways = ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map((way) => `UIInterfaceOrientation${way}`);
    expect(info().UISupportedInterfaceOrientations).toEqual(expect.arrayContaining(ways));
    expect(info()['UISupportedInterfaceOrientations~ipad']).toEqual(expect.arrayContaining(ways));
  });

  test('each permission text says what the app does, and there are no others', () => {
    const texts = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
      NSMicrophoneUsageDescription: expect.stringMatching(/records you saying a line.*stay on this device/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/video of your own.*on this device/),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    // The last is for Metro. This build step removes it from release builds, if its text is unchanged.
    expect(read('ios/ShadowingCoach.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('there is no entitlement, for push or anything else', () => {
    expect(parsePlist(read('ios/ShadowingCoach/ShadowingCoach.entitlements'))).toEqual({});
  });

  test('Documents is excluded from backup before the app starts', () => {
    expect(read('ios/ShadowingCoach/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*documentsDirectory.*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s,
    );
    expect(info().UIFileSharingEnabled).toBeUndefined();
  });

  test('the database lies in Documents too', () => {
    expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test('the app needs iOS 16.5, whose WebAssembly is sound', () => {
    const settings = read('ios/ShadowingCoach.xcodeproj/project.pbxproj').match(/buildSettings = \{.*?\};/gs);
    const appTargets = settings.filter((block) => block.includes('PRODUCT_BUNDLE_IDENTIFIER'));
    expect(appTargets.map((block) => block.match(/IPHONEOS_DEPLOYMENT_TARGET = (.*);/)[1])).toEqual([
      '16.5',
      '16.5',
    ]);
  });
});
