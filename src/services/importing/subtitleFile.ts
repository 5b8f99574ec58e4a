import { delay } from 'es-toolkit';

import { MAX_SUBTITLE_BYTES } from '../../constants/subtitles';
import { countOf } from '../../features/format';
import type { Refusal, Subtitles } from '../../features/subtitles';
import type { LineDraft } from '../../types/library';
import type { FileStore, OutsideFile } from '../files/types';
import { checkSubtitleName } from './fileNames';
import { KOREAN_MISFIT_MESSAGE, subtitleMessage, unreachableMessage } from './messages';

/** A picked subtitle file, read but not stored. */
export interface SubtitleFile extends Omit<Subtitles, 'skippedCues'> {
  bytes: Uint8Array;
  /** Things to tell the learner that did not stop it. */
  notices: string[];
}

/** Time for a screen to draw its busy state. Decoding then holds a phone's JavaScript for a few seconds. */
const DRAW_MS = 50;

// The encoding tables are large, so they are loaded when needed and not at launch.
const parsers = () => import('../../features/subtitles');

const refuse = (refusal: Refusal): Error => new Error(subtitleMessage(refusal));

async function bytesOf(files: FileStore, file: OutsideFile): Promise<Uint8Array> {
  const unsupported = checkSubtitleName(file.name);
  if (unsupported) throw new Error(unsupported);
  if (file.size > MAX_SUBTITLE_BYTES) throw refuse({ error: 'too-large' });

  await delay(DRAW_MS);
  return files.readOutside(file).catch((cause: unknown) => {
    throw new Error(unreachableMessage(file.name), { cause });
  });
}

/** Reads and parses picked subtitles, storing nothing. Rejects with a message that is ready to show. */
export async function loadSubtitles(files: FileStore, file: OutsideFile): Promise<SubtitleFile> {
  const bytes = await bytesOf(files, file);
  const result = (await parsers()).readSubtitles(bytes);
  if ('error' in result) throw refuse(result);
  const { format, lines, skippedCues } = result;
  const notices = skippedCues > 0 ? [`Skipped ${countOf(skippedCues, 'broken subtitle')}.`] : [];
  return { format, lines, bytes, notices };
}

/** Lines with the Korean of a picked file, storing nothing. Rejects with a message that is ready to show. */
export async function loadKorean<Line extends LineDraft>(
  files: FileStore,
  lines: Line[],
  file: OutsideFile,
  filmLines?: LineDraft[],
): Promise<Line[]> {
  const bytes = await bytesOf(files, file);
  const { readKorean, withTranslations } = await parsers();
  const result = readKorean(bytes);
  if ('error' in result) throw refuse(result);
  const translated = withTranslations(lines, result.translations, filmLines);
  if (!translated) throw new Error(KOREAN_MISFIT_MESSAGE);
  return translated;
}
