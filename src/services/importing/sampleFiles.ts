import { Asset } from 'expo-asset';

import type { OutsideFile } from '../files/types';

/** On a phone, "downloading" unpacks the asset from the app's own package. */
async function bundled(name: string, module: number): Promise<OutsideFile> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return { name, uri: localUri ?? uri, size: 0 };
}

/** The sample movie that ships with the app. */
export async function sampleFiles(): Promise<{ title: string; video: OutsideFile; subtitles: OutsideFile }> {
  return {
    title: 'The Last Train',
    video: await bundled('sample.mp4', require('../../../assets/sample/sample.mp4')),
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an asset, of a kind that the rule does not know
    subtitles: await bundled('subtitles.smi', require('../../../assets/sample/subtitles.smi')),
  };
}
