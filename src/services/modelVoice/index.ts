export { listVoices, speak, type SpeakingOptions } from './speaker';
export { describeVoiceSwap, voiceInUse, type ModelVoice } from './voices';
