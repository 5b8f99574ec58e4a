import { SAMPLE_RATE } from '../../constants/audio';
import { suppressBackground } from './background';

/** The share of a tone's energy that is left. It swells and dies away in the middle of two seconds. */
function shareKept(hertz, seconds) {
  const tone = Float32Array.from({ length: 2 * SAMPLE_RATE }, (_, at) => {
    const time = at / SAMPLE_RATE;
    return Math.exp(-(((time - 1) / seconds) ** 2)) * Math.sin(2 * Math.PI * hertz * time);
  });
  const energy = (samples) => samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return energy(suppressBackground(tone)) / energy(tone);
}

test('a syllable is kept, while a held note and a drum beat are turned down', () => {
  expect(shareKept(400, 0.1)).toBeGreaterThan(0.95);
  expect(shareKept(400, 10)).toBeLessThan(0.05);
  expect(shareKept(70, 0.1)).toBeLessThan(0.05);
});
