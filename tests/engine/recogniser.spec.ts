import { expect, test } from '@playwright/test';

import { inNoise, noiseAlone } from '../../scripts/fit/corpus/noise';
import { Random } from '../../scripts/fit/random';
import { readModelFile } from '../../scripts/lib/modelFiles';
import { SAMPLE_RATE } from '../../src/constants/audio';
import { createRecogniser } from '../../src/engine/recogniser';
import type { Recogniser } from '../../src/engine/types';
import { parseWording } from '../../src/features/wording';
import { speech } from './speech';

let recogniser: Recogniser;
test.beforeAll(async () => {
  recogniser = await createRecogniser(readModelFile);
});

const silence = (seconds: number) => new Float32Array(seconds * SAMPLE_RATE);
const joined = (...parts: Float32Array[]) => Float32Array.from(parts.flatMap((part) => [...part]));

async function hear(samples: Float32Array, text: string) {
  const recognition = await recogniser.recognise(samples, parseWording(text));
  if (recognition.outcome !== 'heard') throw new Error(`The outcome was ${recognition.outcome}.`);
  return recognition.words;
}

const wellSaid = (words) =>
  words.flatMap(({ text, confidence }) => (confidence >= 0.5 ? text : [])).join(' ');

test('a quiet take in a noisy room has the same words, at the right times', async () => {
  const line = speech('i-will-be-back.slt');
  const random = new Random('room');
  const take = joined(silence(1), line, silence(3)).map(
    (value) => 0.05 * value + random.between(-1, 1) / 2000,
  );

  const [clean, quiet] = [await hear(line, "I'll be back"), await hear(take, "I'll be back")];

  expect(wellSaid(quiet)).toBe('i will be back');
  quiet.forEach(({ window }, at) => {
    expect(Math.abs(window.startMs - 1000 - clean[at].window.startMs)).toBeLessThan(75);
    expect(window.endMs).toBeLessThanOrEqual(quiet[at + 1]?.window.startMs ?? Infinity);
  });
});

test('an added word is put in where it was said', async () => {
  expect(wellSaid(await hear(speech('see-you-tomorrow.slt'), 'See tomorrow'))).toBe('see you tomorrow');
});

test('a line that is broken off loses only its last words', async () => {
  const words = await hear(speech('see-you-tomorrow.slt'), 'See you tomorrow at the station');
  expect(words.map(({ text }) => text)).toEqual(['see', 'you', 'tomorrow']);
});

test('another word in the place of one is doubted, and named', async () => {
  const words = await hear(speech('see-you-tomorrow.slt'), 'See you Friday');
  expect(wellSaid(words)).toBe('see you');
  expect(words[2]).toMatchObject({ text: 'friday', soundedLike: 'tomorrow', wrongSounds: null });
});

test('a swap is heard only when the line has the other sound', async () => {
  const take = speech('bowl-of-lice.rms');
  expect((await hear(take, 'I want a bowl of rice'))[5]).toMatchObject({
    wrongSounds: {
      word: { spelling: 'rice', phones: ['R', 'AY1', 'S'] },
      sounds: [{ expected: 'R', heard: 'L' }],
    },
  });
  expect(wellSaid(await hear(take, 'I want a bowl of lice'))).toBe('i want a bowl of lice');
});

test("a listed name's commonest wrong sounds are heard", async () => {
  expect((await hear(speech('bowl-of-lice.slt'), 'I want a bowl of Rice'))[5]).toMatchObject({
    wrongSounds: { sounds: [{ expected: 'R', heard: 'L' }] },
  });
});

test('a name that the dictionary lacks is not doubted for that', async () => {
  expect(wellSaid(await hear(speech('see-you-tomorrow.slt'), 'See you, Tamorro'))).toBe('see you tamorro');
});

test('a take of 30 seconds is heard to its end', async () => {
  const lines = ['see-you-tomorrow.slt', 'bowl-of-lice.rms', 'i-will-be-back.awb'].map(speech);
  const spoken = joined(...lines.flatMap((line) => [line, silence(8)]), silence(6));
  const words = await hear(
    spoken.subarray(0, 30 * SAMPLE_RATE),
    'See you tomorrow. I want a bowl of lice. I will be back.',
  );
  expect(words).toHaveLength(13);
  expect(words[12].window.startMs).toBeGreaterThan(19_000);
});

test('noise, knocks and music are never taken for a line', async () => {
  for (let index = 0; index < 8; index++) {
    const random = new Random(`test noise ${index}`);
    const noise = inNoise(noiseAlone(random), random);
    expect((await recogniser.recognise(noise, parseWording('You'))).outcome).not.toBe('heard');
  }
});
