// Writes the spoken takes that the tests use. Needs flite and ffmpeg.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWav } from '../src/features/recording/wav';
import { speak } from './lib/flite';

const FOLDER = path.resolve(__dirname, '../tests/fixtures/speech');

const FIXTURES = [
  { name: 'i-will-be-back', text: 'I will be back', voices: ['slt', 'rms', 'awb'] },
  { name: 'be-back', text: 'be back', voices: ['slt', 'rms', 'awb'] },
  { name: 'see-you-tomorrow', text: 'See you tomorrow', voices: ['slt'] },
  { name: 'tomorrow', text: 'Tomorrow', voices: ['slt'] },
  { name: 'back', text: 'Back', voices: ['rms'] },
  { name: 'good-night', text: 'Good night', voices: ['rms'] },
  { name: 'different-line', text: 'The weather is lovely in the mountains today', voices: ['rms'] },
  { name: 'bowl-of-lice', text: 'I want a bowl of lice', voices: ['slt', 'rms'] },
  { name: 'back-today', text: "I'll be back today", voices: ['slt', 'rms'] },
  { name: 'have-more-times', text: 'I wish we have more times', voices: ['rms'] },
  { name: 'desk-uh', text: 'It is on the deskka', voices: ['rms'] },
] as const;

for (const { name, text, voices } of FIXTURES) {
  for (const voice of voices) {
    const pcm = Int16Array.from(speak(text, voice), (sample) => sample * 2 ** 15);
    writeFileSync(path.join(FOLDER, `${name}.${voice}.wav`), encodeWav(pcm));
  }
}
