import { Resvg } from '@resvg/resvg-js';
import { linkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Expression } from './people';
import type { Role } from './screenplay';
import { drawShot, drawSnow } from './shots';
import { RATE, sampleAt, type Soundtrack } from './soundtrack';

export const FRAMES_A_SECOND = 24;
/** The cut to a speaker comes before the app's loop starts, so a loop stays on one shot. */
export const CUT_AHEAD_MS = 300;
const MOUTH_SHAPES = 3;
/** The loudness, as RMS, at which a mouth is fully open. */
const FULL_VOICE = 0.16;
const BLINK_EVERY_MS: Record<Role, number> = { woman: 3100, man: 3700 };
const BLINK_MS = 120;

function mouthAt(samples: Float32Array, ms: number): number {
  const around = samples.subarray(sampleAt(ms), sampleAt(ms + 80));
  const rms = Math.sqrt(around.reduce((sum, sample) => sum + sample ** 2, 0) / (around.length || 1));
  return Math.round(Math.min(1, rms / FULL_VOICE) * MOUTH_SHAPES) / MOUTH_SHAPES;
}

function frameAt({ samples, lines }: Soundtrack, ms: number): string {
  const line = lines.findLast(({ startMs }) => startMs - CUT_AHEAD_MS <= ms) ?? lines[0];
  const expressionOf = (role: Role): Expression => ({
    mouth: role === line.role ? mouthAt(samples, ms) : 0,
    isBlinking: ms % BLINK_EVERY_MS[role] > BLINK_EVERY_MS[role] - BLINK_MS,
  });
  return drawShot(line.shot, { woman: expressionOf('woman'), man: expressionOf('man') });
}

/** Draws each frame of the scene into a folder, as 0.png, 1.png and so on, with the snow as snow.png. */
export function drawFrames(soundtrack: Soundtrack, folder: string): void {
  // Most frames repeat an earlier one, so each distinct picture is rendered once.
  const rendered = new Map<string, string>();
  function render(svg: string, name: string): void {
    const file = path.join(folder, name);
    const twin = rendered.get(svg);
    if (twin) return linkSync(twin, file);
    writeFileSync(file, new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
    rendered.set(svg, file);
  }

  const frameCount = Math.floor((soundtrack.samples.length / RATE) * FRAMES_A_SECOND);
  for (let frame = 0; frame < frameCount; frame++) {
    render(frameAt(soundtrack, (frame * 1000) / FRAMES_A_SECOND), `${frame}.png`);
  }
  render(drawSnow(), 'snow.png');
}
