export { createActorStudy, type StudyActor } from './actorStudy';
export { createTakeKeeper, type TakeKeeper } from './takeKeeper';
