import { FRAME_MS, lastSpeechEndMs } from './speech';

const steady = (ms, db) =>
  Array.from({ length: ms / FRAME_MS }, (_, frame) => db + 0.8 * Math.sin(frame * frame));
/** Syllables of 200 ms, with dips of 100 ms between. */
const talk = (ms, db, dipDb) => steady(ms, db).map((level, frame) => (frame % 15 < 5 ? dipDb : level));

test.each([16, 22])('a television %i dB down does not keep a take going', (down) => {
  const television = (ms) => talk(ms, -20 - down, -65);
  const endMs = lastSpeechEndMs([...television(600), ...talk(1800, -20, -40), ...television(6000)]);
  expect(endMs).toBeGreaterThanOrEqual(2400);
  expect(endMs).toBeLessThanOrEqual(2900);
});

test('speech that barely rises above loud steady noise is still speech', () => {
  expect(lastSpeechEndMs([...steady(400, -25), ...talk(3600, -20, -25)])).toBe(4000);
  expect(lastSpeechEndMs(steady(4000, -25))).toBe(0);
});

test('a soft last word belongs to the speech', () => {
  const levels = [...talk(1500, -20, -40), ...talk(300, -38, -50), ...steady(2000, -65)];
  expect(lastSpeechEndMs(levels)).toBe(1800);
});

test('a knock does not make the learner background', () => {
  const levels = [...steady(300, -65), ...steady(100, -5), ...talk(3000, -30, -50), ...steady(600, -65)];
  expect(lastSpeechEndMs(levels)).toBe(3400);
});
