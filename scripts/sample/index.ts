// npm run sample
// Remakes assets/sample. Needs Debian's ffmpeg, flite, festival and festvox-us-slt-hts.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from '../lib/command';
import { smiOf } from '../lib/subtitleFiles';
import { CUT_AHEAD_MS, drawFrames, FRAMES_A_SECOND } from './animation';
import { SCREENPLAY } from './screenplay';
import { RATE, recordSoundtrack } from './soundtrack';

const OUTPUT = path.join(__dirname, '../../assets/sample');

runCommand(async () => {
  const scratch = mkdtempSync(path.join(tmpdir(), 'sample-'));
  const { samples, lines } = await recordSoundtrack(SCREENPLAY, scratch);
  drawFrames({ samples, lines }, scratch);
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
});
