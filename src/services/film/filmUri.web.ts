import type { FilmUri } from './filmUri';

/** A browser plays a film's first enabled sound track and offers no choice, so it is shown only the chosen one. */
export const filmUri: FilmUri = async (files, videoPath, audioTrack) => {
  const whole = await files.playableUri(videoPath);
  if (!whole || audioTrack === null) return whole;
  const { overlaysForSolo } = await import('./reading');
  return files.playableUri(videoPath, await overlaysForSolo(files, videoPath, audioTrack));
};
