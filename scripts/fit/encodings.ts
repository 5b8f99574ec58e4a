import { range } from 'es-toolkit';

import {
  type Encoding,
  FIRST_FRAME_MS,
  FRAME_MS,
  LAYER_SIZE,
  type Moonshine,
} from '../../src/engine/recogniser/moonshine';
import { classOf } from '../../src/engine/recogniser/sounds/phones';
import { findSpeech } from '../../src/engine/recogniser/speech';
import type { Cache } from './cache';
import type { Clip, Rendering } from './clips';

/** One frame's phone, and the rating of the word that it lies in. */
export type FrameLabel = [phone: number, rating: number];

/** Labels the frames of a clip whose encoding begins at `startMs`. There are none when its phones are unknown. */
export function labelFrames(
  clip: Clip,
  { phones }: Rendering,
  startMs: number,
  frameCount: number,
): FrameLabel[] {
  if (!phones) return [];
  return range(frameCount).map((frame) => {
    const middle = startMs + FIRST_FRAME_MS + (frame + 0.5) * FRAME_MS;
    const { phone = 'SIL', word } = phones.find(({ endMs }) => middle < endMs) ?? {};
    return [classOf(phone), word === undefined ? 10 : clip.wordAccuracy[word]];
  });
}

/** Runs Moonshine's encoder over a clip, and stores the result with its frames' labels. */
export async function storeEncoding(clip: Clip, moonshine: Moonshine, cache: Cache): Promise<void> {
  if (cache.has(`${clip.id}.labels`)) return;
  const rendering = clip.render();
  const speech = findSpeech(rendering.samples);
  if (!speech) return;
  const encoding = await moonshine.encode(speech.samples);
  cache.writeFloats(`${clip.id}.encoding`, encoding);
  cache.write(
    `${clip.id}.labels`,
    labelFrames(clip, rendering, speech.startMs, encoding[0].length / LAYER_SIZE),
  );
}

/** Whether a clip held anything like speech, and so has an encoding. */
export function hasEncoding(clip: Clip, cache: Cache): boolean {
  return cache.has(`${clip.id}.encoding`);
}

/** A clip's stored encoding. */
export function readEncoding(clip: Clip, cache: Cache): Encoding {
  const values = cache.readFloats(`${clip.id}.encoding`);
  const size = values.length / 3;
  return range(3).map((layer) => values.subarray(layer * size, (layer + 1) * size)) as Encoding;
}

/** A clip's stored frame labels. */
export function readLabels(clip: Clip, cache: Cache): FrameLabel[] {
  return cache.read(`${clip.id}.labels`);
}
