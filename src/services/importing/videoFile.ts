import { Platform } from 'react-native';

import type { VideoFormat } from '../../types/library';
import { StorageFullError } from '../files/storageFull';
import { FOLDERS, type FileStore, type OutsideFile } from '../files/types';
import { probeFilm } from '../film';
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

/** Copies a picked film into app storage if it can be played, or rejects with a message and leaves nothing. */
export async function storeVideo(files: FileStore, video: OutsideFile, id: string): Promise<StoredVideo> {
  const videoFormat = videoFormatOf(video.name);
  if (!videoFormat) throw new Error(unsupportedVideo(video.name));

  const missingBytes = (video.isOwnCopy ? 0 : video.size) + SPARE_BYTES - (await files.freeBytes());
  if (missingBytes > 0) throw new Error(spaceMessage(missingBytes));

  const videoPath = `${FOLDERS.videos}/${id}.${videoFormat}`;
  await files.bringIn(video, videoPath).catch((cause: unknown) => {
    throw cause instanceof StorageFullError ? cause : new Error(unreachableMessage(video.name), { cause });
  });
  // An MKV is never played, so there is nothing to check.
  if (videoFormat === 'mkv') return { videoPath, videoFormat, durationMs: null, audioTrack: null };

  try {
    const film = await probeFilm(files, videoPath, Platform.OS);
    if ('fault' in film) throw new Error(filmMessage(film));
    return { videoPath, videoFormat, durationMs: film.durationMs, audioTrack: film.audioTrack ?? null };
  } catch (error) {
    await files.remove(videoPath);
    throw error;
  }
}
