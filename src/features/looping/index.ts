export { linePlayRange, padRange } from './ranges';
export { playRanges, type Pass, type Transport } from './playRanges';
export { createPlaylist, type Playlist } from './playlist';
export { createPlayhead, type PlayerPlaces, type PlaylistStep } from './playhead';
