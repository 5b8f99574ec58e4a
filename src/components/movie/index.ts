export { FilmView } from './FilmView';
export { LineText } from './LineText';
export { LostLines } from './LostLines';
export { SoundTrackChoice } from './SoundTrackChoice';
export { StarButton } from './StarButton';
export { MKV_NOTICE, VideoBanner } from './VideoBanner';
