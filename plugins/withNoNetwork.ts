import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withEntitlementsPlist,
  XML,
} from 'expo/config-plugins';

const RELEASE_MANIFEST = 'app/src/release/AndroidManifest.xml';

/** Gradle merges this manifest into release builds only, so development builds still reach Metro. */
const withoutInternetInRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const manifest = AndroidConfig.Manifest.ensureToolsAvailable({
        manifest: { $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' }, queries: [] },
      });
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, RELEASE_MANIFEST),
        xml: AndroidConfig.Permissions.addBlockedPermissions(manifest, ['android.permission.INTERNET']),
      });
      return mod;
    },
  ]);

/** expo-notifications always adds this entitlement. Local reminders need none, and free accounts cannot sign it. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Takes the network from Android release builds, and push notifications from iOS. */
const withNoNetwork: ConfigPlugin = (config) => withoutPush(withoutInternetInRelease(config));

export default withNoNetwork;
