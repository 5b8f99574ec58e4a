import { quantile } from 'd3-array';

import type { TimeRange } from '../../types/scoring';

/** Loudness is measured once for each frame of this length. */
export const FRAME_MS = 20;
/** A voice this far below the nearest one is a television, or someone in the next room. */
export const BACKGROUND_DB = 12;

/** Poles of the filters that keep levels to about 130-3000 Hz, where speech outweighs rumble and hiss. */
const [HIGH_PASS_POLE, LOW_PASS_POLE] = [0.95, 0.3];
/** A microphone that is still waking gives zeros, which say nothing about the room. */
const DIGITAL_SILENCE_DB = -100;
const QUIETEST_SPEECH_DB = -66;
/** Steady noise wavers by less, and speech that is only as loud as the noise peaks 6 dB above it. */
const ABOVE_ROOM_DB = 3;
const SPEECH_RANGE_DB = 25;
/** Anything briefer is a tap or a click. */
const SUSTAIN_FRAMES = 4;

/** Where the speech of a take lies, and how loud it is. */
export interface DetectedSpeech {
  /** The level that the nearest voice holds on its loudest vowels. */
  voiceDb: number;
  roomDb: number;
  /** From the first to the last sound that is as loud as that voice. */
  foreground: TimeRange;
  /** The same for every sound that might be speech, however soft. */
  audible: TimeRange;
}

/** A frame's RMS level in the speech band, in decibels below full scale. */
export function levelDb(frame: Int16Array | Float32Array): number {
  let [highPassed, filtered, energy] = [0, 0, 0];
  for (let at = 1; at < frame.length; at++) {
    highPassed = HIGH_PASS_POLE * (highPassed + frame[at] - frame[at - 1]);
    filtered = highPassed + LOW_PASS_POLE * (filtered - highPassed);
    energy += filtered * filtered;
  }
  const fullScale = frame instanceof Int16Array ? 2 ** 15 : 1;
  return 10 * Math.log10(energy / frame.length / fullScale ** 2 + 1e-12);
}

/**
 * Finds speech by the levels of a take's frames, or gives null when nothing rises above the room's own noise.
 * Room and voice are judged on the whole take, because a learner who starts at once is heard before the room is.
 */
export function detectSpeech(levels: readonly number[]): DetectedSpeech | null {
  const awake = levels.findIndex((level) => level > DIGITAL_SILENCE_DB);
  const sustained = Float32Array.from(levels.slice(SUSTAIN_FRAMES - 1), (_, frame) =>
    Math.min(...levels.slice(frame, frame + SUSTAIN_FRAMES)),
  );
  if (awake < 0 || sustained.length < SUSTAIN_FRAMES) return null;
  const roomDb = quantile(levels.slice(awake), 0.1) ?? 0;
  // Not the very loudest, or a knock would turn the learner into background.
  const voiceDb = sustained.slice().sort()[sustained.length - SUSTAIN_FRAMES];
  if (voiceDb < Math.max(QUIETEST_SPEECH_DB, roomDb + ABOVE_ROOM_DB)) return null;

  const rangeAbove = (db: number): TimeRange => {
    const isLoud = sustained.map((level) => Number(level >= Math.max(db, roomDb + ABOVE_ROOM_DB)));
    return {
      startMs: isLoud.indexOf(1) * FRAME_MS,
      endMs: (isLoud.lastIndexOf(1) + SUSTAIN_FRAMES) * FRAME_MS,
    };
  };
  return {
    voiceDb,
    roomDb,
    foreground: rangeAbove(Math.max(voiceDb - BACKGROUND_DB, (voiceDb + roomDb) / 2)),
    audible: rangeAbove(voiceDb - SPEECH_RANGE_DB),
  };
}

/** A sentence trails off: its last word may be as soft as the background. */
const TRAILING_MS = 500;

/** When the learner last spoke, or 0 when they have not. */
export function lastSpeechEndMs(levels: readonly number[]): number {
  const speech = detectSpeech(levels);
  return speech ? Math.min(speech.audible.endMs, speech.foreground.endMs + TRAILING_MS) : 0;
}
