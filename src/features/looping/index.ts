export { cueInContext, linePlayRange, padRange } from './ranges';
export { playRanges, type Transport } from './playRanges';
export { createPlaylist, type Playlist } from './playlist';
