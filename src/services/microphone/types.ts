export type OnSamples = (samples: Float32Array, sampleRate: number) => void;

export interface Microphone {
  /** Streams raw mono samples until the function that it resolves to is called. */
  open(onSamples: OnSamples): Promise<() => Promise<void>>;
  /** Opens the place where permission is given; null where the app cannot. */
  openSettings: (() => Promise<void>) | null;
}

/** The learner, or the system, has refused the microphone. */
export class MicrophoneDenied extends Error {}
