import type { FileStore, Overlay } from '../files/types';
import { TYPE_OFFSET } from './boxes';
import { withFilm } from './openFilm';

/** The last byte of a track header's flags, and its value for "enabled, and part of the movie". */
const [FLAGS_OFFSET, ENABLED] = [3, '\x03'];

/** What to lay over a film so that it has one sound track: that one is enabled, and the others become padding. */
export function overlaysForSolo(files: FileStore, videoPath: string, audioTrack: number): Promise<Overlay[]> {
  return withFilm(files, videoPath, async ({ input, trackBoxes }) =>
    (await input.getAudioTracks()).flatMap(({ id }, index) => {
      const boxes = trackBoxes.get(id);
      if (!boxes) return [];
      return index === audioTrack
        ? { at: boxes.tkhd.bodyStart + FLAGS_OFFSET, ascii: ENABLED }
        : { at: boxes.trak.start + TYPE_OFFSET, ascii: 'free' };
    }),
  );
}
