export { createEarlyScoring, onEachPause } from './earlyScoring';
export { atPlaybackLevel } from './gain';
export { MIN_TAKE_MS, takeLimitMs } from './limits';
export { FRAME_MS } from './speech';
export { createTakeBuilder, type Take, type TakeBuilder } from './takeBuilder';
export { decodeWav, encodeWav } from './wav';
