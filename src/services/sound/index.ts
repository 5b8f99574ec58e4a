export * from '../../features/sound';
export { restorePlaybackSession } from './audioSession';
