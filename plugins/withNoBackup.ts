import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// The flag on a folder covers all that is in it, and expo-sqlite's folder lies in Documents too.
const EXCLUDE_DOCUMENTS = `    do {
      var documents = URL.documentsDirectory
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude Documents from backup: %@", error.localizedDescription)
    }`;

/** Since Android 12, `allowBackup` alone no longer stops a transfer from phone to phone. */
const withAndroidExclusions: ConfigPlugin = (config) => {
  const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const withRulesFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
};

/** Runs at every launch, before any JavaScript can write a file. */
const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps films, recordings and the database out of cloud backup and device transfer. */
const withNoBackup: ConfigPlugin = (config) => withIosExclusion(withAndroidExclusions(config));

export default withNoBackup;
