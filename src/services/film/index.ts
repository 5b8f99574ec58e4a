import type { TimeRange } from '../../types/scoring';
import type { FileStore } from '../files/types';
import type { AudioCut } from '../recogniserHost/types';
import type { Probe } from './probe';

export type { FilmFault, Probe } from './probe';

// mediabunny is large, so it is loaded when a film is first read and not at launch.
const reading = () => import('./reading');

/** Finds a stored MP4 or MOV's length, or why a platform (a value of `Platform.OS`) cannot play it. */
export async function probeFilm(files: FileStore, videoPath: string, platform: string): Promise<Probe> {
  return (await reading()).probeFilm(files, videoPath, platform);
}

/** Copies a range of a film's English audio, still compressed, into a small file of its own. */
export async function cutAudio(files: FileStore, videoPath: string, range: TimeRange): Promise<AudioCut> {
  return (await reading()).cutAudio(files, videoPath, range);
}
