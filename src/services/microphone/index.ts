export { microphone } from './device';
export { recordTake } from './recordTake';
