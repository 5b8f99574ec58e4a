export { FilmView } from './FilmView';
export { LineText } from './LineText';
export { RevisionLosses } from './RevisionLosses';
export { SoundTrackChoice } from './SoundTrackChoice';
export { StarButton } from './StarButton';
export { useTimingQuestion } from './useTimingQuestion';
export { MKV_NOTICE, VideoBanner } from './VideoBanner';
