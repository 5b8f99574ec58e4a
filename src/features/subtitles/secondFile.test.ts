import { randomLcg } from 'd3-random';

import { smiOf, srtOf } from '../../../scripts/lib/subtitleFiles';
import { readKorean, withTranslations } from '.';

/** Cues at the uneven times of real dialogue. */
function film(seed, count = 400) {
  const random = randomLcg(seed);
  let endMs = 30_000;
  return Array.from({ length: count }, (_, index) => {
    const startMs = endMs + Math.round(100 + 3000 * random() ** 3);
    endMs = startMs + Math.round(1000 + 3000 * random());
    return { startMs, endMs, english: `Line ${index}`, korean: `대사 ${index}` };
  });
}

const linesOf = (cues) =>
  cues.map(({ startMs, endMs, english }, id) => ({ id, startMs, endMs, textEn: english, textKo: '예전' }));
const koreanIn = (text) => readKorean(new TextEncoder().encode(text));

/** A Korean-only file, timed by someone else. */
function koreanFile(cues, retime = (ms) => ms) {
  const random = randomLcg(7);
  const near = (ms) => Math.round(retime(ms) + 400 * (random() - 0.5));
  const retimed = cues.map((cue) => ({
    startMs: near(cue.startMs),
    endMs: near(cue.endMs),
    english: cue.korean,
  }));
  return koreanIn(srtOf(retimed)).translations;
}

test.each([
  ['in step', (ms) => ms],
  ['3 s late', (ms) => ms + 3000],
  ['20 s early', (ms) => ms - 20_000],
  ['for another frame rate', (ms) => (ms * 23.976) / 25 + 1500],
])('Korean that is %s goes to its own lines, in place of what they had', (_, retime) => {
  const cues = film(1);
  expect(withTranslations(linesOf(cues), koreanFile(cues, retime))).toEqual(
    linesOf(cues).map((line) => ({ ...line, textKo: `대사 ${line.id}` })),
  );
});

test('a short clip is paired by its times as written', () => {
  const cues = film(1, 3);
  const paired = withTranslations(linesOf(cues), koreanFile([cues[0], cues[2]]));
  expect(paired.map(({ textKo }) => textKo)).toEqual(['대사 0', null, '대사 2']);
});

describe.each([
  ['is 3 s late in a short clip', 3, () => 3000],
  ['jumps in mid-film', 400, (id) => (id < 200 ? 0 : 9000)],
])('beside English that %s, and has been corrected', (_, count, faultMs) => {
  const cues = film(1, count);
  const faulty = cues.map((cue, id) => ({
    ...cue,
    startMs: cue.startMs + faultMs(id),
    endMs: cue.endMs + faultMs(id),
  }));

  test.each([
    ['fits the film', cues],
    ['has the same fault', faulty],
  ])('Korean that %s goes to its own lines, which keep their parsed times', (_, korean) => {
    expect(withTranslations(linesOf(faulty), koreanFile(korean), linesOf(cues))).toEqual(
      linesOf(faulty).map((line) => ({ ...line, textKo: `대사 ${line.id}` })),
    );
  });
});

test("another film's Korean is not paired", () => {
  expect(withTranslations(linesOf(film(1)), koreanFile(film(2)))).toBeNull();
});

test('only the Korean of a bilingual file is taken, and a file with none is refused', () => {
  expect(koreanIn(smiOf(film(1, 2))).translations.map(({ text }) => text)).toEqual(['대사 0', '대사 1']);
  expect(koreanIn(srtOf(film(1, 2)))).toEqual({ error: 'no-korean' });
});
