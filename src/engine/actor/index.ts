export { studyActor } from './studyActor';
