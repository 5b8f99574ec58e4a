import { MicrophoneDenied, type Microphone } from './types';

// Stress is read from loudness, which all three of these would reshape.
const UNPROCESSED = { echoCancellation: false, autoGainControl: false, noiseSuppression: false };

const TAP_SOURCE = `registerProcessor('tap', class extends AudioWorkletProcessor {
  chunk = [];
  open = true;
  constructor() {
    super();
    this.port.onmessage = () => (this.open = false);
  }
  process([[samples = []]]) {
    if (this.chunk.push(...samples) >= 1024) this.port.postMessage(Float32Array.from(this.chunk.splice(0)));
    return this.open;
  }
})`;

let sharedContext: Promise<AudioContext> | undefined;

async function createContext(): Promise<AudioContext> {
  const context = new AudioContext();
  await context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([TAP_SOURCE], { type: 'text/javascript' })),
  );
  return context;
}

function explain(cause: DOMException): never {
  if (cause.name === 'NotAllowedError') throw new MicrophoneDenied();
  const problem =
    cause.name === 'NotFoundError' ? 'No microphone was found.' : 'The microphone could not be opened.';
  throw new Error(problem, { cause });
}

/** The browser's microphone, through Web Audio. */
export const microphone: Microphone = {
  async open(onSamples) {
    const context = await (sharedContext ??= createContext());
    await context.resume();
    const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED }).catch(explain);
    const source = context.createMediaStreamSource(stream);
    const tap = new AudioWorkletNode(context, 'tap', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onSamples(data, context.sampleRate);
    source.connect(tap);
    return async () => {
      tap.port.onmessage = null;
      tap.port.postMessage('close');
      source.disconnect();
      stream.getTracks().forEach((track) => track.stop());
    };
  },
  openSettings: null,
};
