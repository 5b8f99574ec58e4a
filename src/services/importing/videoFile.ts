import { isEqual } from 'es-toolkit';
import { Platform } from 'react-native';

import type { VideoFormat } from '../../types/library';
import { StorageFullError } from '../files/storageFull';
import { FOLDERS, type FileStore, type OutsideFile } from '../files/types';
import { probeFilm, type FilmFault, type Playable } from '../film';
import { unsupportedVideo, videoFormatOf } from './fileNames';
import { filmMessage, spaceMessage, unreachableMessage } from './messages';

/** A film in app storage. */
export interface StoredVideo {
  videoPath: string;
  videoFormat: VideoFormat;
  durationMs: number | null;
  audioTrack: number | null;
}

/** Left free after a film is copied, for its lines and the first recordings. */
const SPARE_BYTES = 20e6;

const MATROSKA_SIGNATURE = [0x1a, 0x45, 0xdf, 0xa3];

/** An MKV is never played, so it need only begin as one. */
async function probeMkv(files: FileStore, videoPath: string): Promise<Partial<Playable> | FilmFault> {
  const file = await files.open(videoPath);
  const head = await file.read(0, Math.min(file.size, MATROSKA_SIGNATURE.length)).finally(file.close);
  return isEqual([...head], MATROSKA_SIGNATURE) ? {} : { fault: 'unreadable' };
}

/** Copies a picked film into app storage if it can be played, or rejects with a message and leaves nothing. */
export async function storeVideo(
  files: FileStore,
  video: OutsideFile,
  id: string,
): Promise<{ stored: StoredVideo; notices: string[] }> {
  const videoFormat = videoFormatOf(video.name);
  if (!videoFormat) throw new Error(unsupportedVideo(video.name));

  const missingBytes = (video.isOwnCopy ? 0 : video.size) + SPARE_BYTES - (await files.freeBytes());
  if (missingBytes > 0) throw new Error(spaceMessage(missingBytes));

  const videoPath = `${FOLDERS.videos}/${id}.${videoFormat}`;
  await files.bringIn(video, videoPath).catch((cause: unknown) => {
    throw cause instanceof StorageFullError ? cause : new Error(unreachableMessage(video.name), { cause });
  });

  try {
    const film = await (videoFormat === 'mkv'
      ? probeMkv(files, videoPath)
      : probeFilm(files, videoPath, Platform.OS));
    if ('fault' in film) throw new Error(filmMessage(film));
    const { durationMs = null, audioTrack = null, warning } = film;
    return { stored: { videoPath, videoFormat, durationMs, audioTrack }, notices: warning ? [warning] : [] };
  } catch (error) {
    // A file that cannot be removed now is swept at the next launch.
    await files.giveBack(video, videoPath).catch(() => undefined);
    throw error;
  }
}
