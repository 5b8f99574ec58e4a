import { MAX_SUBTITLE_BYTES } from '../../constants/subtitles';
import type { Subtitles } from '../../features/subtitles';
import type { FileStore, OutsideFile } from '../files/types';
import { checkSubtitleName } from './fileNames';
import { SUBTITLE_MESSAGES, unreachableMessage } from './messages';

/** Reads and parses picked subtitles, storing nothing. Rejects with a message that is ready to show. */
export async function loadSubtitles(
  files: FileStore,
  file: OutsideFile,
): Promise<Subtitles & { bytes: Uint8Array }> {
  const unsupported = checkSubtitleName(file.name);
  if (unsupported) throw new Error(unsupported);
  if (file.size > MAX_SUBTITLE_BYTES) throw new Error(SUBTITLE_MESSAGES['too-large']);

  const bytes = await files.readOutside(file).catch((cause: unknown) => {
    throw new Error(unreachableMessage(file.name), { cause });
  });
  // The encoding tables are large, so they are loaded now and not at launch.
  const { readSubtitles } = await import('../../features/subtitles');
  const result = readSubtitles(bytes);
  if ('error' in result) throw new Error(SUBTITLE_MESSAGES[result.error]);
  return { ...result, bytes };
}
