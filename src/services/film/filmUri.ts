import type { FileStore } from '../files/types';

/** An address from which a player can play one of a film's sound tracks, or null when the file is gone. */
export type FilmUri = (
  files: FileStore,
  videoPath: string,
  audioTrack: number | null,
) => Promise<string | null>;

/** A phone's player picks the track itself. */
export const filmUri: FilmUri = (files, videoPath) => files.playableUri(videoPath);
