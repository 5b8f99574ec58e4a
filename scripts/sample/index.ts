// npm run sample
// Remakes assets/sample. Needs Debian's ffmpeg, flite, festival and festvox-us-slt-hts.
import { Resvg } from '@resvg/resvg-js';
import { execFileSync } from 'node:child_process';
import { linkSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { smiOf } from '../lib/subtitleFiles';
import type { Expression } from './people';
import { SCREENPLAY, type Role } from './screenplay';
import { drawShot, drawSnow } from './shots';
import { RATE, recordSoundtrack, sampleAt, type SpokenLine } from './soundtrack';

const OUTPUT = path.join(__dirname, '../../assets/sample');
const FRAMES_A_SECOND = 24;
/** The cut to a speaker comes before the app's loop starts, so a loop stays on one shot. */
const CUT_AHEAD_MS = 300;
const MOUTH_SHAPES = 3;
/** The loudness, as RMS, at which a mouth is fully open. */
const FULL_VOICE = 0.16;
const BLINK_EVERY_MS: Record<Role, number> = { woman: 3100, man: 3700 };
const BLINK_MS = 120;

const scratch = mkdtempSync(path.join(tmpdir(), 'sample-'));
const { samples, lines } = recordSoundtrack(SCREENPLAY, scratch);

function mouthAt(ms: number): number {
  const around = samples.subarray(sampleAt(ms), sampleAt(ms + 80));
  const rms = Math.sqrt(around.reduce((sum, sample) => sum + sample ** 2, 0) / (around.length || 1));
  return Math.round(Math.min(1, rms / FULL_VOICE) * MOUTH_SHAPES) / MOUTH_SHAPES;
}

function frameAt(ms: number): string {
  const line: SpokenLine = lines.findLast(({ startMs }) => startMs - CUT_AHEAD_MS <= ms) ?? lines[0];
  const expressionOf = (role: Role): Expression => ({
    mouth: role === line.role ? mouthAt(ms) : 0,
    isBlinking: ms % BLINK_EVERY_MS[role] > BLINK_EVERY_MS[role] - BLINK_MS,
  });
  return drawShot(line.shot, { woman: expressionOf('woman'), man: expressionOf('man') });
}

/** Most frames repeat an earlier one, so each distinct picture is rendered once. */
const rendered = new Map<string, string>();
function render(svg: string, name: string): void {
  const file = path.join(scratch, name);
  const twin = rendered.get(svg);
  if (twin) return linkSync(twin, file);
  writeFileSync(file, new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
  rendered.set(svg, file);
}

const frameCount = Math.floor((samples.length / RATE) * FRAMES_A_SECOND);
for (let frame = 0; frame < frameCount; frame++) {
  render(frameAt((frame * 1000) / FRAMES_A_SECOND), `${frame}.png`);
}
render(drawSnow(), 'snow.png');
writeFileSync(path.join(scratch, 'sound.raw'), samples);

// Every cut is a keyframe, so the seek to a line's start has only a few frames to decode.
const cuts = lines.map(({ startMs }) => (startMs - CUT_AHEAD_MS) / 1000).join(',');
const recipe = `-v error -y -framerate ${FRAMES_A_SECOND} -i %d.png -framerate ${FRAMES_A_SECOND} -loop 1 -i snow.png
  -f f32le -ar ${RATE} -i sound.raw
  -filter_complex [1]scroll=vertical=-0.0028[snow];[0][snow]overlay=shortest=1:format=rgb,scale=out_color_matrix=bt709,format=yuv420p
  -c:v libx264 -preset slow -tune animation -crf 24.5 -x264-params aq-mode=3 -level 4.0 -g 48 -force_key_frames ${cuts}
  -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1
  -c:a aac -b:a 64k -metadata:s:a language=eng -movflags +faststart -bitexact`;
execFileSync('ffmpeg', [...recipe.split(/\s+/), path.join(OUTPUT, 'sample.mp4')], { cwd: scratch });
writeFileSync(path.join(OUTPUT, 'subtitles.smi'), smiOf(lines));
rmSync(scratch, { recursive: true });
