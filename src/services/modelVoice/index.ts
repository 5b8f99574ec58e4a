export { listVoices, speak } from './speaker';
export { describeVoiceSwap, voiceInUse, type ModelVoice } from './voices';
