export { cutAudio } from './cut';
export { probeFilm } from './probe';
export { overlaysForSolo } from './soloTrack';
export { listSoundTracks } from './soundTracks';
