import { SAMPLE_RATE } from '../../constants/audio';
import { quantile } from './maths';

const FRAME_SAMPLES = SAMPLE_RATE / 50;
/** A sound must last this many frames to count, which a tap on the screen does not. */
const SUSTAIN_FRAMES = 4;
const QUIETEST_SPEECH_DB = -66;
const LEAST_RISE_OVER_ROOM_DB = 5;
const SPEECH_RANGE_DB = 25;
const LEAD_SAMPLES = 0.25 * SAMPLE_RATE;
const TAIL_SAMPLES = 0.35 * SAMPLE_RATE;
const EVEN_LEVEL_DB = -18;
/** The pole of a high-pass filter at about 130 Hz, which keeps hum and rumble out of the levels. */
const HIGH_PASS_POLE = 0.95;

/** The part of a take that holds its speech, with short margins, brought to an even level. */
export interface Speech {
  samples: Float32Array;
  /** Where `samples` begins in the take. Negative when the margin had to be padded. */
  startMs: number;
}

function frameLevels(samples: Float32Array): number[] {
  const levels: number[] = [];
  let filtered = 0;
  let previous = samples[0];
  for (let start = 0; start + FRAME_SAMPLES <= samples.length; start += FRAME_SAMPLES) {
    let energy = 0;
    for (let at = start; at < start + FRAME_SAMPLES; at++) {
      filtered = HIGH_PASS_POLE * (filtered + samples[at] - previous);
      previous = samples[at];
      energy += filtered * filtered;
    }
    levels.push(10 * Math.log10(energy / FRAME_SAMPLES + 1e-12));
  }
  return levels;
}

/** Crops a take to its speech, or gives null when nothing rises above the room's steady sound. */
export function findSpeech(take: Float32Array): Speech | null {
  const levels = frameLevels(take);
  if (levels.length < SUSTAIN_FRAMES) return null;
  const sustained = levels
    .slice(0, 1 - SUSTAIN_FRAMES)
    .map((_, frame) => Math.min(...levels.slice(frame, frame + SUSTAIN_FRAMES)));
  const peak = Math.max(...sustained);
  const room = quantile(levels, 0.1);
  if (peak < Math.max(QUIETEST_SPEECH_DB, room + LEAST_RISE_OVER_ROOM_DB)) return null;

  const threshold = Math.max(peak - SPEECH_RANGE_DB, room + LEAST_RISE_OVER_ROOM_DB);
  const loudFrames = sustained.flatMap((level, frame) => (level >= threshold ? [frame] : []));
  const start = loudFrames[0] * FRAME_SAMPLES - LEAD_SAMPLES;
  const end = (loudFrames[loudFrames.length - 1] + SUSTAIN_FRAMES) * FRAME_SAMPLES + TAIL_SAMPLES;
  const gain = 10 ** ((EVEN_LEVEL_DB - peak) / 20);
  const samples = new Float32Array(end - start);
  samples.set(take.subarray(Math.max(0, start), end), Math.max(0, -start));
  for (let at = 0; at < samples.length; at++) samples[at] *= gain;
  return { samples, startMs: (start / SAMPLE_RATE) * 1000 };
}
