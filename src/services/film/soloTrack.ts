import type { FileStore, Overlay } from '../files/types';
import { TYPE_OFFSET } from './boxes';
import { withFilm } from './openFilm';

/** What to lay over a film so that it seems to have one sound track: the others are relabelled as padding. */
export function overlaysForSolo(files: FileStore, videoPath: string, audioTrack: number): Promise<Overlay[]> {
  return withFilm(files, videoPath, async ({ input, trackBoxes }) =>
    (await input.getAudioTracks())
      .flatMap(({ id }, index) => (index === audioTrack ? [] : (trackBoxes.get(id) ?? [])))
      .map(({ box }) => ({ at: box.start + TYPE_OFFSET, ascii: 'free' })),
  );
}
