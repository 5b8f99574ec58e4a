export { cutAudio } from './cut';
export { probeFilm } from './probe';
