import { SAMPLE_RATE } from '../../constants/audio';
import type { TakeEnding } from '../../types/library';
import { CLOSING_SILENCE_MS } from './limits';
import { createResampler } from './resampler';
import { FRAME_MS, lastSpeechEndMs, levelDb } from './speech';

/** A recording, as far as it has got. */
export interface Take {
  samples: Int16Array;
  durationMs: number;
  /** When the last speech ended; 0 when there has been none. */
  speechEndMs: number;
  /** The rule that says to stop, once one does. */
  ending: TakeEnding | null;
}

export interface TakeBuilder {
  /** One level in decibels for each frame so far. It grows in place, for the waveform to read. */
  readonly levels: readonly number[];
  readonly limitMs: number;
  add(chunk: Float32Array, sampleRate: number): Take;
}

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const FRAME_SAMPLES = FRAME_MS * SAMPLES_PER_MS;
const STILL_SPEAKING_MS = 300;

function endingOf(silenceMs: number, atLimit: boolean): TakeEnding | null {
  if (silenceMs >= CLOSING_SILENCE_MS) return 'pause';
  if (!atLimit) return null;
  return silenceMs < STILL_SPEAKING_MS ? 'limit-in-speech' : 'limit';
}

/** Turns microphone chunks into a take. Its clocks count samples, so they start with the first one. */
export function createTakeBuilder(limitMs: number): TakeBuilder {
  const samples = new Int16Array(Math.round(limitMs * SAMPLES_PER_MS));
  const levels: number[] = [];
  let length = 0;
  let resample: ReturnType<typeof createResampler> | undefined;

  return {
    levels,
    limitMs,
    add(chunk, sampleRate) {
      resample ??= createResampler(sampleRate);
      const fresh = resample(chunk).subarray(0, samples.length - length);
      for (let at = 0; at < fresh.length; at++) {
        samples[length++] = Math.round(32767 * Math.max(-1, Math.min(1, fresh[at])));
      }
      for (let end = (levels.length + 1) * FRAME_SAMPLES; end <= length; end += FRAME_SAMPLES) {
        levels.push(levelDb(samples.subarray(end - FRAME_SAMPLES, end)));
      }

      const durationMs = Math.floor(length / SAMPLES_PER_MS);
      const speechEndMs = lastSpeechEndMs(levels);
      return {
        samples: samples.subarray(0, length),
        durationMs,
        speechEndMs,
        ending: endingOf(durationMs - speechEndMs, length === samples.length),
      };
    },
  };
}
