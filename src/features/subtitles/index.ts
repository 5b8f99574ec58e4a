export { readSubtitles } from './readSubtitles';
export type { SubtitleError, Subtitles } from './types';
