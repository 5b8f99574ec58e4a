import fs from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { ENGINE_FOLDER } from '../../scripts/lib/modelFiles';
import { MODEL_FILES } from '../../src/constants/modelFiles';
import { autolinkedPackages, expo, ROOT, temporaryFolder } from './expo';

const ENGINE_FILES = ['engine.html', ...MODEL_FILES];

/** Where expo-asset looks for a bundled file in a release build. */
const PLACES = {
  ios: (name) => `assets/assets/engine/${name}`,
  android: (name) => `raw/assets_engine_${name}`,
};

const hasNativeCode = (name, platform) =>
  (platform === 'ios' ? ['ios', 'apple'] : ['android']).some((folder) =>
    fs.existsSync(path.join(ROOT, 'node_modules', name, folder)),
  );

for (const platform of ['android', 'ios']) {
  test.describe(`the ${platform} release bundle`, () => {
    let output;
    let sources;

    test.beforeAll(() => {
      test.setTimeout(600_000);
      output = temporaryFolder();
      const [bundle, map] = [path.join(output, 'bundle'), path.join(output, 'bundle.map')];
      // The command that Gradle and Xcode run.
      expo([
        ...['export:embed', '--platform', platform, '--dev', 'false', '--minify', 'false'],
        ...['--entry-file', 'index.ts', '--bundle-output', bundle, '--sourcemap-output', map],
        ...['--assets-dest', output],
      ]);
      sources = JSON.parse(fs.readFileSync(map, 'utf8')).sources.map((file) => file.replaceAll('\\', '/'));
    });

    test.afterAll(() => fs.rmSync(output, { recursive: true }));

    const bundledPackages = () => [
      ...new Set(sources.flatMap((file) => file.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? [])),
    ];

    test('holds the engine page and each model file, whole, in one folder', () => {
      const differing = ENGINE_FILES.filter((name) => {
        const embedded = fs.readFileSync(path.join(output, PLACES[platform](name)));
        return !embedded.equals(fs.readFileSync(path.join(ENGINE_FOLDER, name)));
      });
      expect(differing).toEqual([]);
    });

    test('uses no native module that would go unlinked', () => {
      const native = bundledPackages().filter((name) => hasNativeCode(name, platform));
      expect(native).toEqual(expect.arrayContaining(['react-native-webview', 'expo-video', 'expo-audio']));

      const linked = autolinkedPackages(platform);
      expect(native.filter((name) => !linked.includes(name))).toEqual([]);
    });

    test('holds no web twin, and leaves the engine to its page', () => {
      const own = sources.filter((file) => !file.includes('node_modules'));
      expect(own).toContainEqual(expect.stringContaining('recogniserHost/PageFrame.tsx'));
      expect(own.filter((file) => /\.web\.|src\/engine\//.test(file))).toEqual([]);
      expect(bundledPackages()).not.toContain('react-native-web');
    });

    if (platform === 'android') {
      test('gives each file a resource name of its own, which leaves out the extension', () => {
        const names = fs.readdirSync(path.join(output, 'raw')).map((file) => path.parse(file).name);
        expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
      });
    }
  });
}

test('every engine file has a name that Android takes for a resource', () => {
  const names = ENGINE_FILES.map((name) => path.parse(name).name);
  expect(names.filter((name) => !/^[a-z0-9_]+$/.test(name))).toEqual([]);
});
