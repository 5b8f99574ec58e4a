export { FilmView } from './FilmView';
export { LineText } from './LineText';
export { StarButton } from './StarButton';
export { MKV_NOTICE, VideoBanner } from './VideoBanner';
