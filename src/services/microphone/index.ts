export { microphone } from './device';
export { recordTake } from './recordTake';
export { MicrophoneDenied } from './types';
