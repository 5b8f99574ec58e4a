import { clamp } from 'es-toolkit';

import type { ActorWord, CueInContext, TimeRange } from '../../types/scoring';
import { LINE_MARGIN_MS, loopHolds } from '../looping/ranges';
import { beyondStyleMs } from './correction';

/** A voice fades for about this long after the recogniser has lost it. */
const FADE_MS = 50;
const UNPLACED_WORD_MS = 250;
/** How far a word's edge may be misjudged. A well-timed file gets the benefit of it, and a faulty one does not. */
const DOUBT_MS = 80;
const LONGEST_RUN_ON_MS = 2000;
const ROOM_MS = { least: 70, inAPause: 250, most: 330 };

/**
 * The room that a mended line keeps on one side of its speech. It is least where a neighbour is close, unless
 * the corrected cue reaches further: music can hide a faint sound from the recogniser and not from a subtitler.
 */
const roomFor = (pauseMs: number, cueReachMs: number): number =>
  clamp(
    Math.max(Math.min(pauseMs - LINE_MARGIN_MS, ROOM_MS.inAPause), cueReachMs),
    ROOM_MS.least,
    ROOM_MS.most,
  );

/** From the first word that was placed to the last. */
function placedSpeech(words: ActorWord[]): TimeRange {
  const windows = words.flatMap(({ window }) => window ?? []);
  return { startMs: windows[0].startMs, endMs: windows[windows.length - 1].endMs + FADE_MS };
}

/** A line's speech, with time for any words at its edges that were too faint to place. */
export function wholeSpeech(words: ActorWord[]): TimeRange {
  const { startMs, endMs } = placedSpeech(words);
  const before = words.findIndex(({ window }) => window);
  const after = words.length - 1 - words.findLastIndex(({ window }) => window);
  return { startMs: startMs - before * UNPLACED_WORD_MS, endMs: endMs + after * UNPLACED_WORD_MS };
}

/**
 * The times for a line whose words have been found: exactly its cue's if that loop serves, and else its
 * speech's. The cue is as parsed, its neighbours are in the film's time, and `shiftMs` is the fit's there.
 */
export function mendEdges(
  words: ActorWord[],
  { cue, before, after }: CueInContext,
  shiftMs: number,
): TimeRange {
  const speech = wholeSpeech(words);
  const isHeld =
    beyondStyleMs(shiftMs) > 0
      ? loopHolds(cue, speech, -DOUBT_MS)
      : loopHolds(cue, placedSpeech(words), DOUBT_MS);
  const runOnMs = Math.max(speech.startMs - cue.startMs, cue.endMs - speech.endMs);
  if (isHeld && runOnMs <= LONGEST_RUN_ON_MS) return { startMs: cue.startMs, endMs: cue.endMs };

  return {
    startMs:
      speech.startMs -
      roomFor(speech.startMs - (before?.endMs ?? -Infinity), speech.startMs - cue.startMs - shiftMs),
    endMs:
      speech.endMs + roomFor((after?.startMs ?? Infinity) - speech.endMs, cue.endMs + shiftMs - speech.endMs),
  };
}
