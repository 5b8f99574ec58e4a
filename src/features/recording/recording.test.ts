import { atPlaybackLevel, createEarlyScoring, createTakeBuilder, decodeWav, encodeWav, takeLimitMs } from '.';
import { createResampler } from './resampler';

const RATE = 48_000;
const amplitude = (db) => 10 ** (db / 20);
const tone = (ms, db, hertz = 220, rate = RATE) =>
  Float32Array.from(
    { length: (ms * rate) / 1000 },
    (_, at) => amplitude(db) * Math.sin((2 * Math.PI * hertz * at) / rate),
  );
const room = (ms, db) => tone(ms, db, 100);

/** Feeds the parts in 100 ms chunks, as a phone does, until a rule ends the take. */
function record(parts, { limitMs = 20_000, onProgress = () => {} } = {}) {
  const builder = createTakeBuilder(limitMs);
  const sound = Float32Array.from(parts.flatMap((part) => [...part]));
  let take;
  for (let at = 0; at < sound.length && !take?.ending; at += RATE / 10) {
    take = builder.add(sound.subarray(at, at + RATE / 10), RATE);
    onProgress(take);
  }
  return take;
}

test.each([
  [{ startMs: 1000, endMs: 3500, textEn: 'Hi' }, 8000],
  [{ startMs: 0, endMs: 20_000, textEn: 'Hi' }, 30_000],
  [{ startMs: null, endMs: null, textEn: 'Hi there' }, 7000],
  [{ startMs: null, endMs: null, textEn: 'one two three four five six [sighs]' }, 9000],
])('the limit for %j is %i ms', (line, limit) => expect(takeLimitMs(line)).toBe(limit));

describe('a take', () => {
  test.each([
    ['a quiet room and a quiet voice', -75, -48],
    ['a noisy room', -35, -18],
  ])('stops 3 s after the speech in %s', (_, roomDb, voiceDb) => {
    const take = record([room(500, roomDb), tone(4000, voiceDb), room(6000, roomDb)]);
    expect(take).toMatchObject({ ending: 'pause' });
    expect(Math.abs(take.durationMs - 7500)).toBeLessThanOrEqual(120);
  });

  test('finds speech that starts at once, before the room is heard', () => {
    expect(record([tone(1000, -20), room(5000, -55)]).speechEndMs).toBeCloseTo(1000, -2);
  });

  test('of room noise stops after 3 s with no speech, though the microphone woke with zeros and was tapped', () => {
    const take = record([new Float32Array(RATE / 2), room(1000, -45), tone(20, -6), room(5000, -45)]);
    expect(take).toMatchObject({ ending: 'pause', speechEndMs: 0 });
    expect(take.durationMs).toBeLessThanOrEqual(3100);
  });

  test('says so when the limit cuts speech off, and not when it falls in the silence', () => {
    expect(record([room(900, -60), tone(9000, -20)], { limitMs: 5000 })).toMatchObject({
      durationMs: 5000,
      ending: 'limit-in-speech',
    });
    expect(record([room(900, -60), tone(2000, -20), room(9000, -60)], { limitMs: 5000 })).toMatchObject({
      durationMs: 5000,
      ending: 'limit',
    });
  });

  test('survives being saved as a WAV', () => {
    const { samples } = record([tone(400, -10)]);
    const file = Buffer.from(encodeWav(samples));
    expect([file.toString('latin1', 8, 16), file.readUInt32LE(24), file.readUInt32LE(40)]).toEqual([
      'WAVEfmt ',
      16_000,
      2 * samples.length,
    ]);
    expect(decodeWav(file)).toEqual(samples);
  });
});

describe('the saved level', () => {
  const peakDb = (samples) => 20 * Math.log10(samples.reduce((peak, one) => Math.max(peak, one)) / 2 ** 15);

  test.each([
    ['a quiet take rises', -20, -3],
    ['a very quiet one by 20 dB at most', -45, -25],
    ['a loud one stays, unclipped', -1, -1],
  ])('%s', (_, voiceDb, savedDb) => {
    const take = record([room(500, -75), tone(600, voiceDb), room(500, -75)]);
    expect(peakDb(atPlaybackLevel(take))).toBeCloseTo(savedDb, 0);
  });

  test('a take with no speech is unchanged', () => {
    const take = record([room(2000, -55)]);
    expect(atPlaybackLevel(take)).toBe(take.samples);
  });
});

describe.each([8000, 44_100, 48_000])('resampling from %i Hz', (rate) => {
  function convert(input) {
    const resample = createResampler(rate);
    const output = [];
    for (let at = 0; at < input.length; at += 1021) output.push(...resample(input.subarray(at, at + 1021)));
    return output;
  }

  test('keeps speech in time and level across chunk edges', () => {
    const output = convert(tone(1000, -6, 1000, rate));
    const ideal = tone(1000, -6, 1000, 16_000);
    expect(output.length).toBeGreaterThan(15_950);
    expect(Math.max(...output.slice(50).map((sample, at) => Math.abs(sample - ideal[at + 50])))).toBeLessThan(
      0.01,
    );
  });

  if (rate > 16_000) {
    test('removes what 16 kHz cannot hold', () => {
      expect(Math.max(...convert(tone(500, 0, 11_000, rate)).slice(50))).toBeLessThan(0.01);
    });
  }
});

describe('early scoring', () => {
  async function scoreLengths(parts, isWhole = true) {
    const lengths = [];
    const early = createEarlyScoring(
      async (samples) => lengths.push(Math.round(samples.length / 16_000)),
      () => isWhole,
      () => {},
    );
    const used = await early.finish(record(parts, { onProgress: early.onProgress }));
    return { lengths, used };
  }

  test('scores once, in the closing silence', async () => {
    expect(await scoreLengths([tone(1000, -20), room(5000, -60)])).toEqual({ lengths: [1], used: 1 });
  });

  test('scores all of the take again when the line seemed unfinished', async () => {
    expect(await scoreLengths([tone(1000, -20), room(5000, -60)], false)).toEqual({
      lengths: [1, 4],
      used: 2,
    });
  });

  test('drops that result when the learner goes on, even if they then stop by hand', async () => {
    expect(await scoreLengths([tone(1000, -20), room(2000, -60), tone(1000, -20)])).toEqual({
      lengths: [1, 4],
      used: 2,
    });
  });
});
