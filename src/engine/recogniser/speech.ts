import { range } from 'es-toolkit';

import { SAMPLE_RATE } from '../../constants/audio';
import { detectSpeech, FRAME_MS, levelDb } from '../../features/recording/speech';
import type { TimeRange } from '../../types/scoring';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const LEAD_MS = 250;
const TAIL_MS = 350;
/** Noise nearer the voice than this hides soft words from the detector, so the margins grow with it. */
const CLEAR_OF_ROOM_DB = 18;
const MASKED_MS_A_DB = 60;
/** The level to which every take's voice is brought. */
export const VOICE_DB = -19;

/** The part of a take that holds its speech, with short margins, brought to an even level. */
export interface Speech {
  samples: Float32Array;
  /** Where `samples` begins in the take. Negative when the margin had to be padded. */
  startMs: number;
}

/** The level of each whole frame of some audio. */
export function frameLevels(samples: Float32Array, frameMs: number): number[] {
  const size = frameMs * SAMPLES_PER_MS;
  return range(Math.floor(samples.length / size)).map((frame) =>
    levelDb(samples.subarray(frame * size, (frame + 1) * size)),
  );
}

function crop(take: Float32Array, { startMs, endMs }: TimeRange, voiceDb: number): Speech {
  const [start, end] = [startMs - LEAD_MS, endMs + TAIL_MS].map((ms) => Math.round(ms * SAMPLES_PER_MS));
  const gain = 10 ** ((VOICE_DB - voiceDb) / 20);
  const samples = new Float32Array(end - start);
  samples.set(take.subarray(Math.max(0, start), end), Math.max(0, -start));
  for (let at = 0; at < samples.length; at++) samples[at] *= gain;
  return { samples, startMs: start / SAMPLES_PER_MS };
}

/** Crops a take to its speech, or gives null when it has none. A film has no one nearest voice, and `keepsAll`. */
export function cropToSpeech(take: Float32Array, { keepsAll = false } = {}): Speech | null {
  const speech = detectSpeech(frameLevels(take, FRAME_MS));
  if (!speech) return null;
  const { audible, voiceDb, roomDb } = speech;
  const spareMs = keepsAll ? Infinity : MASKED_MS_A_DB * Math.max(0, CLEAR_OF_ROOM_DB - (voiceDb - roomDb));
  const startMs = Math.max(0, audible.startMs - spareMs);
  return crop(
    take,
    { startMs, endMs: Math.min(take.length / SAMPLES_PER_MS, audible.endMs + spareMs) },
    voiceDb,
  );
}
