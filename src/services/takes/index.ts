export { createTakeKeeper, type TakeKeeper } from './takeKeeper';
