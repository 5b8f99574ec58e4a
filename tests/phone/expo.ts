import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const temporaryFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'phone-build-'));

const run = (program, args, cwd) =>
  execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

export const expo = (args, cwd = ROOT) => run('expo/bin/cli', args, cwd);

export const autolinking = (command, platform) =>
  JSON.parse(run('expo/bin/autolinking', [command, '--platform', platform, '--json'], ROOT));

/** What Gradle or CocoaPods would link: Expo modules, and other React Native libraries. */
export function autolinkedPackages(platform) {
  const { modules } = autolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = autolinking('react-native-config', platform);
  return [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
  ];
}
