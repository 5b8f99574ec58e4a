import { Asset } from 'expo-asset';

import type { OutsideFile } from './types';

/** A file that ships with the app. On a phone, "downloading" unpacks it from the app's own package. */
export async function bundledFile(name: string, module: number): Promise<OutsideFile> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return { name, uri: localUri ?? uri, size: 0 };
}
