import { SAMPLE_RATE } from '../../constants/audio';
import { cropToSpeech } from './speech';

/** Five seconds of mains hum, with a tone wherever `level` says. */
const take = (level: (seconds: number) => number) =>
  Float32Array.from({ length: 5 * SAMPLE_RATE }, (_, at) => {
    const turns = (2 * Math.PI * at) / SAMPLE_RATE;
    return 0.001 * Math.sin(50 * turns) + level(at / SAMPLE_RATE) * Math.sin(400 * turns);
  });
const between = (from: number, to: number, level: number) => (seconds: number) =>
  seconds >= from && seconds < to ? level : 0;
const peakOf = (samples: Float32Array) => samples.reduce((peak, value) => Math.max(peak, value));

test('crops to the sound, with margins, and ignores a tap on the screen', () => {
  const speech = cropToSpeech(
    take((seconds) => between(1, 2, 0.05)(seconds) + between(4.5, 4.52, 0.9)(seconds)),
  );
  expect(speech.startMs).toBe(750);
  expect(speech.samples.length / SAMPLE_RATE).toBeCloseTo(1.6, 1);
});

test('brings quiet and loud takes to one level', () => {
  const [quiet, loud] = [0.02, 0.8].map((level) => peakOf(cropToSpeech(take(between(1, 2, level))).samples));
  expect(quiet / loud).toBeCloseTo(1, 0);
});

test('pads a take that begins in mid-speech', () => {
  expect(cropToSpeech(take(between(0, 1, 0.1))).startMs).toBe(-250);
});

test('finds nothing in silence, steady sound or an empty take', () => {
  expect(cropToSpeech(new Float32Array(SAMPLE_RATE))).toBeNull();
  expect(cropToSpeech(take(() => 0.3))).toBeNull();
  expect(cropToSpeech(new Float32Array(0))).toBeNull();
});
