/** A file outside app storage: one that the learner picked, or a bundled asset. */
export interface OutsideFile {
  name: string;
  uri: string;
  /** In bytes, or 0 when its source does not say. */
  size: number;
  /** The picker made this copy for the app, so bringing it in moves it and needs no more space. */
  isOwnCopy?: boolean;
}

/** Random access to a file too large to read whole. */
export interface RangeReader {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
  close(): void;
}

/** A few bytes to be read in place of a file's own. */
export interface Overlay {
  at: number;
  ascii: string;
}

/** App storage. Paths are relative, as "folder/name". */
export interface FileStore {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  /** Brings a file in without holding it in memory. */
  bringIn(file: OutsideFile, path: string): Promise<void>;
  /** Undoes `bringIn`, so that the same file can be tried again. */
  giveBack(file: OutsideFile, path: string): Promise<void>;
  readOutside(file: OutsideFile): Promise<Uint8Array>;
  open(path: string): Promise<RangeReader>;
  /** An address that a player can load, or null when the file is gone. Only a browser takes overlays. */
  playableUri(path: string, overlays?: Overlay[]): Promise<string | null>;
  /** Does nothing when the file is already gone. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}

/** Where each kind of file is kept. */
export const FOLDERS = { videos: 'videos', subtitles: 'subtitles', takes: 'takes' } as const;

/** Where a movie's first subtitle file is kept, and how the paths of later ones begin. Triggers know this too. */
export const subtitlePath = (movieId: string): string => `${FOLDERS.subtitles}/${movieId}`;
