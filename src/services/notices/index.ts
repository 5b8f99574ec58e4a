import type { NoticeBlock } from '../../features/notices';
import { bundledFile } from '../files/bundledFile';
import type { FileStore } from '../files/types';

/** Reads the project's own notices file, which ships with the app. Its parser is loaded now and not at launch. */
export async function readNotices(files: FileStore): Promise<NoticeBlock[]> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an asset, of a kind that the rule does not know
  const file = await bundledFile('notices.md', require('../../../THIRD-PARTY-NOTICES.md'));
  const { parseNotices } = await import('../../features/notices');
  return parseNotices(new TextDecoder().decode(await files.readOutside(file)));
}
