import { Tensor } from 'onnxruntime-web/wasm';

import type { Frames } from '../frames';
import { openSession } from '../moonshine';
import { FEATURE_COUNT } from './frameFeatures';
import { PhoneScores } from './phoneScores';

/** Two opinions of which phone each frame holds. */
export interface PhonePosteriors {
  /** From networks that were fitted on learners too. They find words through an accent, and so overlook it. */
  tolerant: PhoneScores;
  /** From a network that knows only native speech, and hears a wrong sound for what it is. */
  native: PhoneScores;
}

/** Tells which phone each frame holds. */
export type PhoneModel = (frames: Omit<Frames, 'encoded'>) => Promise<PhonePosteriors>;

/** Loads a phone model that `npm run fit` wrote. The ONNX runtime must have been started. */
export async function loadPhoneModel(file: Uint8Array): Promise<PhoneModel> {
  const session = await openSession(file);
  return async ({ features, faint }) => {
    const frames = new Tensor('int8', features, [features.length / FEATURE_COUNT, FEATURE_COUNT]);
    const { tolerant, native } = await session.run({ frames });
    return {
      tolerant: new PhoneScores(tolerant.data as Float32Array, faint),
      native: new PhoneScores(native.data as Float32Array, faint),
    };
  };
}
