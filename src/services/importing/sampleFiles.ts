import { bundledFile } from '../files/bundledFile';
import type { OutsideFile } from '../files/types';

/** The sample movie that ships with the app. */
export async function sampleFiles(): Promise<{ title: string; video: OutsideFile; subtitles: OutsideFile }> {
  return {
    title: 'The Last Train',
    video: await bundledFile('sample.mp4', require('../../../assets/sample/sample.mp4')),
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an asset, of a kind that the rule does not know
    subtitles: await bundledFile('subtitles.smi', require('../../../assets/sample/subtitles.smi')),
  };
}
