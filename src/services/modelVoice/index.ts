export { listVoices, speak } from './speaker';
export { voiceInUse, type ModelVoice } from './voices';
