export { parseSubtitles, readKorean, readSubtitles } from './readSubtitles';
export { withTranslations } from './secondFile';
export type { Refusal, Subtitles } from './types';
