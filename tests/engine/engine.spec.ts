import { expect, test } from '@playwright/test';

import { studyWholeClip } from '../../scripts/lib/actor';
import { readModelFile } from '../../scripts/lib/modelFiles';
import { SAMPLE_RATE } from '../../src/constants/audio';
import { createEngine } from '../../src/engine';
import type { Engine } from '../../src/engine/types';
import { speech } from './speech';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;

let engine: Engine;
test.beforeAll(async () => {
  engine = await createEngine(readModelFile);
});

const take = (samples: Float32Array, text: string) => engine.scoreTake({ samples, text, actor: null });
const wrongSound = (sound: object) => ({ status: 'mispronounced', finding: { sounds: [sound] } });
const withStatuses = (...statuses: string[]) => statuses.map((status) => ({ status }));

for (const voice of ['slt', 'rms', 'awb']) {
  test(`"I will be back" scores 100 for "I'll be back" (${voice})`, async () => {
    expect(await take(speech(`i-will-be-back.${voice}`), "I'll be back")).toMatchObject({
      overall: 100,
      words: withStatuses('correct', 'correct', 'correct'),
      stress: { source: 'typical', points: [{ expected: 0 }, { expected: 0 }, { expected: 1 }] },
    });
  });

  test(`"be back" misses one word of three and scores 67 (${voice})`, async () => {
    expect(await take(speech(`be-back.${voice}`), "I'll be back")).toMatchObject({
      overall: 67,
      words: withStatuses('missing', 'correct', 'correct'),
    });
  });
}

test('a relaxed b is not taken for a v, wherever in a frame the take begins', async () => {
  for (let delay = 0; delay < 20 * SAMPLES_PER_MS; delay += 10) {
    const samples = new Float32Array(2.5 * SAMPLE_RATE);
    samples.set(speech('be-back.slt'), delay);
    expect(await take(samples, "I'll be back.")).toMatchObject({ overall: 67 });
  }
});

test('sound cues and speaker labels are not scored', async () => {
  expect(await take(speech('see-you-tomorrow.slt'), '- ANNA: [yawns] See you tomorrow!')).toMatchObject({
    overall: 100,
    words: [{ expected: 'See' }, { expected: 'you' }, { expected: 'tomorrow' }],
  });
});

test('a swapped sound is named', async () => {
  expect(await take(speech('bowl-of-lice.rms'), 'I want a bowl of rice')).toMatchObject({
    overall: 92,
    words: [
      ...Array(5).fill({ status: 'correct' }),
      wrongSound({ kind: 'swapped', at: 0, expected: 'R', heard: 'L' }),
    ],
  });
});

test('a vowel after a consonant is a fault of its word, and no extra', async () => {
  expect(await take(speech('desk-uh.rms'), 'It is on the desk.')).toMatchObject({
    overall: 90,
    words: [{}, {}, {}, {}, wrongSound({ kind: 'added', at: 4, heard: 'AH' })],
  });
});

test('a dropped ending is named', async () => {
  expect(await take(speech('good-night.rms'), 'Good nights')).toMatchObject({
    words: [{ status: 'correct' }, wrongSound({ kind: 'dropped', expected: 'S' })],
  });
});

test('near words do not pass', async () => {
  expect(await take(speech('have-more-times.rms'), 'I wish we had more time.')).toMatchObject({
    overall: 83,
    words: [
      {},
      {},
      {},
      wrongSound({ expected: 'D', heard: 'V' }),
      {},
      wrongSound({ kind: 'added', heard: 'Z' }),
    ],
  });
});

for (const voice of ['slt', 'rms']) {
  test(`one added word is one extra (${voice})`, async () => {
    expect(await take(speech(`back-today.${voice}`), "I'll be back")).toMatchObject({
      overall: 86,
      words: [{}, {}, {}, { status: 'extra', heard: 'today' }],
    });
  });
}

for (const decibels of [16, 22]) {
  test(`a voice ${decibels} dB down, talking throughout, costs nothing`, async () => {
    const [learner, television] = [speech('bowl-of-lice.rms'), speech('different-line.rms')];
    const samples = new Float32Array(7 * SAMPLE_RATE).map(
      (_, at) =>
        (learner[at - SAMPLE_RATE] ?? 0) + television[at % television.length] / 10 ** (decibels / 20),
    );
    expect(await take(samples, 'I want a bowl of lice')).toMatchObject({ overall: 100 });
  });
}

test('a different line, silence and a line with no words get no number', async () => {
  expect(await take(speech('different-line.rms'), "I'll be back")).toMatchObject({
    outcome: 'different-line',
    transcript: expect.stringMatching(/lovely in the mountains/i),
  });
  expect(await take(new Float32Array(2 * SAMPLE_RATE), "I'll be back")).toEqual({ outcome: 'no-speech' });
  expect((await take(speech('be-back.slt'), '[thunder]')).outcome).toBe('different-line');
});

test.describe('the actor', () => {
  const CLIP_START_MS = 60_000;
  const LINE_AT_MS = 1400;
  const cueAt = (text: string, startMs: number, endMs: number) => ({
    text,
    startMs: CLIP_START_MS + startMs,
    endMs: CLIP_START_MS + endMs,
  });
  const before = cueAt('See you tomorrow.', 400, 1500);
  const cue = cueAt("I'll be back.", 1500, 3000);

  /** Two speakers back to back over a held chord, the second subtitle coming early. */
  function study(context: Pick<Parameters<Engine['studyActor']>[0], 'cue' | 'before'>) {
    const [first, second] = [speech('see-you-tomorrow.slt'), speech('i-will-be-back.rms')];
    const chord = (at: number) =>
      [220, 277, 330].reduce(
        (sum, hertz) => sum + 0.02 * Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE),
        0,
      );
    const samples = Float32Array.from(
      { length: 7 * SAMPLE_RATE },
      (_, at) => (first[at] ?? 0) + (second[at - LINE_AT_MS * SAMPLES_PER_MS] ?? 0) + chord(at),
    );
    return engine.studyActor({ samples, startMs: CLIP_START_MS, after: null, ...context });
  }

  test('has the same words and stress in a mix as alone', async () => {
    const alone = await studyWholeClip(engine, speech('i-will-be-back.rms'), cue.text);
    const mixed = await study({ cue, before });

    expect(alone!.filter(({ stress }) => stress)).toHaveLength(1);
    expect(mixed!.map(({ stress }) => stress)).toEqual(alone!.map(({ stress }) => stress));
    mixed!.forEach(({ window }, at) => {
      const expectedMs = CLIP_START_MS + LINE_AT_MS + alone![at].window!.startMs;
      expect(Math.abs(window!.startMs - expectedMs)).toBeLessThan(120);
    });
  });

  test('is not used when the subtitle has other words or the wrong time', async () => {
    expect(await study({ cue: { ...cue, text: 'Open the window, please.' }, before })).toBeNull();
    expect(
      await study({ cue: cueAt(cue.text, 4500, 6000), before: cueAt(before.text, 3400, 4500) }),
    ).toBeNull();
    expect(await study({ cue: cueAt(cue.text, 9000, 9900), before: null })).toBeNull();
  });
});
