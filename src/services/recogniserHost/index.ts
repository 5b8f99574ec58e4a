export { createRecogniserHost, type ViewableRecogniserHost } from './createRecogniserHost';
export { RecogniserView } from './RecogniserView';
export type { AudioCut, RecogniserHost } from './types';
