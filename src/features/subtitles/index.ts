export { parseSubtitles, readSubtitles } from './readSubtitles';
export type { SubtitleError, Subtitles } from './types';
