// npx tsx scripts/filmFixtures.ts
// Remakes the small films in tests/fixtures/films. Needs ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, '../tests/fixtures/films');
const PICTURE = '-f lavfi -i testsrc2=size=64x36:rate=2';
const H264 = '-c:v libx264 -crf 40 -g 4 -pix_fmt yuv420p';
const AAC = '-c:a aac -b:a 12k';
const MP3 = '-c:a libmp3lame -b:a 32k';
/** Not a secret: it only makes the fixture look like a shop's film. */
const KEY = '00112233445566778899aabbccddeeff';

const tone = (hertz: number, rate = 16_000): string =>
  `-f lavfi -i sine=frequency=${hertz}:sample_rate=${rate}`;
/** Silence, with a 100 ms beep at each whole second, for checking a cut's timing. */
const BEEPS = '-f lavfi -i aevalsrc=0.5*sin(2000*PI*t)*lt(mod(t\\,1)\\,0.1):sample_rate=48000';

const FILMS: Record<string, string> = {
  'plain.mp4': `${PICTURE} ${tone(330)} -t 130 ${H264} ${AAC} -movflags +faststart`,
  'plain.mov': `${PICTURE} ${tone(330)} -t 6 ${H264} ${AAC}`,
  'plain.mkv': `${PICTURE} ${tone(330)} -t 6 ${H264} ${AAC}`,
  'protected.mp4': `${PICTURE} ${tone(330)} -t 2 ${H264} ${AAC} -encryption_scheme cenc-aes-ctr -encryption_key ${KEY} -encryption_kid ${KEY}`,
  'ac3.mp4': `${PICTURE} ${tone(330, 48_000)} -t 2 ${H264} -c:a ac3 -b:a 32k`,
  'hevc.mp4': `${PICTURE} ${tone(330)} -t 2 -c:v libx265 -x265-params log-level=none -tag:v hvc1 ${AAC}`,
  'hev1.mp4': `${PICTURE} ${tone(330)} -t 2 -c:v libx265 -x265-params log-level=none -tag:v hev1 ${AAC}`,
  'mp3.mp4': `${PICTURE} ${tone(330, 44_100)} -t 2 ${H264} ${MP3}`,
  'mp3.mov': `${PICTURE} ${tone(330, 44_100)} -t 2 ${H264} ${MP3}`,
  'mp3-then-aac.mp4': `${PICTURE} ${tone(330, 44_100)} -map 0 -map 1 -map 1 -t 2 ${H264} ${MP3} -c:a:1 aac`,
  'untagged-beside-dub.mp4': `${PICTURE} ${tone(330)} -map 0 -map 1 -map 1 -t 2 ${H264} ${AAC} -metadata:s:a:0 language=kor`,
  'no-audio.mp4': `${PICTURE} -t 2 ${H264}`,
  'english-second.mp4': `${PICTURE} ${tone(330, 48_000)} ${BEEPS} -map 0 -map 1 -map 2 -t 6 ${H264} -c:a aac -b:a 32k -metadata:s:a:0 language=kor -metadata:s:a:1 language=eng`,
};

mkdirSync(FOLDER, { recursive: true });
for (const [name, recipe] of Object.entries(FILMS)) {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...recipe.split(' '), '-bitexact', path.join(FOLDER, name)]);
}
writeFileSync(path.join(FOLDER, 'junk.mp4'), 'This is not a film.\n'.repeat(50));
