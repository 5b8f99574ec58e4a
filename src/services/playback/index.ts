import './interruptedPlay';

export type { FilmControls } from './filmControls';
export { useFilmPlayer, type FilmPlayer } from './useFilmPlayer';
export { playRecording } from './playRecording';
export { selectSoundTrack } from './selectSoundTrack';
