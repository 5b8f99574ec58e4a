// Runs in the browser. Audio here is `{ samples, startMs }`.
const RATE = 8000;
const PER_MS = RATE / 1000;

export async function decode({ bytes, startMs }) {
  const audio = await new OfflineAudioContext(1, 1, RATE).decodeAudioData(bytes.buffer);
  return { samples: audio.getChannelData(0), startMs };
}

export const samplesBetween = ({ samples, startMs }, fromMs, toMs) =>
  samples.slice((fromMs - startMs) * PER_MS, (toMs - startMs) * PER_MS);

const TAP = `registerProcessor('tap', class extends AudioWorkletProcessor {
  process([[samples = []]]) { this.port.postMessage(samples); return true; }
})`;

/** What a video element sounds between two times. */
export async function play(uri, fromMs, toMs) {
  const video = Object.assign(document.createElement('video'), { src: uri, currentTime: fromMs / 1000 });
  const context = new AudioContext({ sampleRate: RATE, latencyHint: 'playback' });
  await context.audioWorklet.addModule(URL.createObjectURL(new Blob([TAP], { type: 'text/javascript' })));
  const tap = new AudioWorkletNode(context, 'tap');
  const samples = [];
  tap.port.onmessage = ({ data }) => samples.push(...data);
  context.createMediaElementSource(video).connect(tap).connect(context.destination);

  await video.play();
  await new Promise((resolve) => (video.ontimeupdate = () => video.currentTime * 1000 > toMs && resolve()));
  video.pause();
  await context.close();
  return { samples, startMs: fromMs };
}

/** When some samples occur in some audio, by normalised correlation, or null if they do not. */
export function timeOf(piece, { samples, startMs }) {
  const pieceEnergy = piece.reduce((sum, sample) => sum + sample ** 2, 0);
  let best = { likeness: 0.8, ms: null };
  for (let at = 0; at + piece.length <= samples.length; at++) {
    let [product, energy] = [0, 0];
    for (let index = 0; index < piece.length; index++) {
      product += piece[index] * samples[at + index];
      energy += samples[at + index] ** 2;
    }
    const likeness = product / Math.sqrt(pieceEnergy * energy);
    if (likeness > best.likeness) best = { likeness, ms: startMs + at / PER_MS };
  }
  return best.ms;
}
