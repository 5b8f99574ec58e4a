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

/** What Gradle or CocoaPods would link: Expo modules, and other React Native libraries. */
export function autolinkedPackages(platform) {
  const ask = (command, name) =>
    JSON.parse(run('expo/bin/autolinking', [command, '--platform', name, '--json'], ROOT));
  const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = ask('react-native-config', platform);
  return [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
  ];
}
