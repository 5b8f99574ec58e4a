/** Loudness is measured once for each frame of this length. */
export const FRAME_MS = 20;

/** A microphone that is still waking gives zeros, which say nothing about the room. */
const DIGITAL_SILENCE_DB = -90;
const QUIETEST_SPEECH_DB = -62;
const ABOVE_ROOM_DB = 9;
const BELOW_VOICE_DB = 25;
/** Anything briefer is a tap or a click. */
const MIN_SPEECH_FRAMES = 4;

/** The RMS level of 16-bit samples, in decibels below full scale. */
export function levelDb(frame: Int16Array): number {
  let energy = 0;
  for (let at = 0; at < frame.length; at++) energy += frame[at] * frame[at];
  return 10 * Math.log10(energy / frame.length / 2 ** 30 + 1e-12);
}

/**
 * When the last speech ended, or 0 when there was none. Speech stands out from the room's own noise
 * and is nearly as loud as the loudest voice. Both are judged on the whole take, because a learner
 * who starts at once is heard before the room is.
 */
export function lastSpeechEndMs(levels: readonly number[]): number {
  const sorted = Float32Array.from(levels.filter((level) => level > DIGITAL_SILENCE_DB)).sort();
  if (sorted.length < MIN_SPEECH_FRAMES) return 0;
  const room = sorted[Math.floor(sorted.length / 10)];
  const voice = sorted[sorted.length - MIN_SPEECH_FRAMES];
  const threshold = Math.max(QUIETEST_SPEECH_DB, room + ABOVE_ROOM_DB, voice - BELOW_VOICE_DB);

  let run = 0;
  for (let frame = levels.length - 1; frame >= 0; frame--) {
    run = levels[frame] >= threshold ? run + 1 : 0;
    if (run === MIN_SPEECH_FRAMES) return (frame + run) * FRAME_MS;
  }
  return 0;
}
