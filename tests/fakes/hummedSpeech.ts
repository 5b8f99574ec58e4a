import { SAMPLE_RATE } from '../../src/constants/audio';

/** One hummed word: its pitch in semitones at even steps, its length, its level, and the silence after it. */
export interface HummedWord {
  pitch: number[];
  ms?: number;
  db?: number;
  pauseMs?: number;
}

const MARGIN_MS = 500;
const PER_MS = SAMPLE_RATE / 1000;

/** A buzz that follows these words' tune around a middle pitch, and where each word lies in it. */
export function hum(words: HummedWord[], middleHz = 120) {
  let nextMs = MARGIN_MS;
  const windows = words.map(({ ms = 300, pauseMs = 0 }) => {
    const startMs = nextMs;
    nextMs += ms + pauseMs;
    return { startMs, endMs: startMs + ms };
  });
  const samples = new Float32Array((nextMs + MARGIN_MS) * PER_MS);
  words.forEach(({ pitch, db = 0 }, word) => {
    const { startMs, endMs } = windows[word];
    const length = (endMs - startMs) * PER_MS;
    for (let at = 0, phase = 0; at < length; at++) {
      const place = (at / length) * (pitch.length - 1);
      const [from, to] = [pitch[Math.floor(place)], pitch[Math.ceil(place)]];
      phase += (2 * Math.PI * middleHz * 2 ** ((from + (to - from) * (place % 1)) / 12)) / SAMPLE_RATE;
      // The second harmonic is the strongest, as in many vowels, which tempts a tracker up an octave.
      const wave = 0.5 * Math.sin(phase) + Math.sin(2 * phase) + 0.4 * Math.sin(3 * phase);
      samples[startMs * PER_MS + at] = 0.1 * 10 ** (db / 20) * wave;
    }
  });
  return { samples, windows };
}
