import type { TimeRange } from '../../types/scoring';
import type { FileStore } from '../files/types';
import type { AudioCut } from '../recogniserHost/types';
import type { Probe } from './probe';
import type { SoundTracks } from './soundTracks';

export { filmUri } from './filmUri';
export type { FilmFault, Playable, Probe } from './probe';
export type { SoundTrack, SoundTracks } from './soundTracks';

// mediabunny is large, so it is loaded when a film is first read and not at launch.
const reading = () => import('./reading');

/** Finds a stored MP4 or MOV's length, or why a platform (a value of `Platform.OS`) cannot play it. */
export async function probeFilm(files: FileStore, videoPath: string, platform: string): Promise<Probe> {
  return (await reading()).probeFilm(files, videoPath, platform);
}

/** Lists a stored film's sound tracks for a platform, and those that its tags leave in the running. */
export async function listSoundTracks(
  files: FileStore,
  videoPath: string,
  platform: string,
): Promise<SoundTracks> {
  return (await reading()).listSoundTracks(files, videoPath, platform);
}

/**
 * Copies what a player plays in a range, still compressed, into a small file of its own. With no `audioTrack`,
 * it is the best by its tags.
 */
export async function cutAudio(
  files: FileStore,
  videoPath: string,
  range: TimeRange,
  audioTrack: number | null = null,
): Promise<AudioCut> {
  return (await reading()).cutAudio(files, videoPath, range, audioTrack);
}
