import { measureProsody } from '.';
import { hum } from '../../../tests/fakes/hummedSpeech';
import { SAMPLE_RATE } from '../../constants/audio';

const TUNE = [{ pitch: [0] }, { pitch: [5], ms: 200, db: -6, pauseMs: 400 }, { pitch: [0, 0, 0, -4, -4] }];

const measure = ({ samples, windows }) => measureProsody(samples, windows);
const lastPitches = (words) => words.map(({ pitch }) => (pitch.length ? Math.round(pitch.at(-1)) + 0 : null));

function underHeldNote({ samples, windows }, level) {
  const note = (at) => level * Math.sin((2 * Math.PI * 330 * at) / SAMPLE_RATE);
  return { samples: samples.map((sample, at) => sample + note(at)), windows };
}

it.each([90, 220, 400])('gives one tune the same semitones in a voice at %i Hz', (middleHz) => {
  expect(lastPitches(measure(hum(TUNE, middleHz)))).toEqual([0, 5, -4]);
});

it('finds a pause that the aligner gave to a word', () => {
  const take = hum(TUNE);
  take.windows[1].endMs += 400;
  const [, word, last] = measure(take);
  expect(word.lengthMs).toBeCloseTo(200, -2);
  expect(word.pauseAfterMs).toBeCloseTo(400, -2);
  expect([word.loudnessDb, last.pauseAfterMs]).toEqual([-6, null]);
});

it('follows the last word past a window that ends early', () => {
  const take = hum(TUNE);
  take.windows[2].endMs -= 150;
  expect(lastPitches(measure(take))).toEqual([0, 5, -4]);
});

it('takes a halved pitch for creak', () => {
  const words = measure(hum([{ pitch: [0] }, { pitch: [0] }, { pitch: [-13] }], 200));
  expect(words.map(({ creaky }) => creaky)).toEqual([false, false, true]);
  expect(words[2].pitch).toEqual([]);
});

it('drops a jump of an octave and back, and keeps a rise of one', () => {
  const tune = (...pitches) => lastPitches(measure(hum(pitches.map((pitch) => ({ pitch: [pitch] })))));
  expect(tune(0, 12, 0)).toEqual([0, null, 0]);
  expect(tune(0, 0, 12)).toEqual([0, 0, 12]);
});

it('does not count speech that was left unaligned as a pause', () => {
  const { samples, windows } = hum([TUNE[0], { pitch: [0], ms: 800 }, TUNE[2]]);
  expect(measureProsody(samples, [windows[0], windows[2]])[0].pauseAfterMs).toBe(0);
});

it('follows the voice over quiet music, and not the music where the voice stops', () => {
  const take = hum([TUNE[0], { pitch: [5], db: -80 }, TUNE[2]]);
  const words = measure(underHeldNote(take, 0.01));
  expect(lastPitches(words)).toEqual([0, null, -4]);
  expect(words[1].creaky).toBe(false);
});

it('knows no pitch under loud music', () => {
  expect(lastPitches(measure(underHeldNote(hum(TUNE), 0.1)))).toEqual([null, null, null]);
});

it('measures nothing of a word that has no window, or lies outside the recording', () => {
  const { samples, windows } = hum(TUNE);
  const words = measureProsody(samples, [null, windows[1], { startMs: 9000, endMs: 9300 }]);
  expect(words.map(Boolean)).toEqual([false, true, false]);
  expect(measureProsody(new Float32Array(), [null, windows[0]])).toEqual([undefined, undefined]);
});
