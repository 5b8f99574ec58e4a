import fc from 'fast-check';

import { reviseLines } from '.';

const draft = (textEn) => ({ startMs: null, endMs: null, textEn, textKo: null });

/** For each new text, the position of the old one that it continues. */
const continued = (before, after) =>
  reviseLines(
    before.map((text, id) => ({ ...draft(text), id })),
    after.map(draft),
  ).map(({ id }) => id ?? null);

test.each([
  ['added, removed and moved', ['One', 'Two', 'Three'], ['Three', 'Hello', 'One'], [2, null, 0]],
  [
    'dressed differently',
    ["I'll be back.", '[sighs]'],
    ['- JOHN: [softly] I’ll be BACK!', '[sighs]'],
    [0, 1],
  ],
  ['corrected', ['Thanks for have me', 'Helo'], ['Hi there', 'Thanks for having me.', 'Hello'], [null, 0, 1]],
  ['rewritten', ['See you tomorrow', 'No'], ['See you at the station', 'Go'], [null, null]],
  ['like a line that stays', ['Take line 1', 'Take line 2'], ['Take line 2'], [1]],
  ['repeated', ['Ready?', 'Yes.', 'Sure?', 'Yes.'], ['Sure?', 'Yes.'], [2, 3]],
])('lines that are %s', (_, before, after, expected) => expect(continued(before, after)).toEqual(expected));

test('a repeated or corrected line is found beside its neighbours after a long insertion', () => {
  const recap = Array.from({ length: 60 }, (_, at) => (at % 2 ? 'Yes.' : `Previously, part ${at}`));
  const found = continued(
    ['Yes.', 'The last train', 'Where is teh ticket?'],
    [...recap, 'Yes.', 'The last train', 'Where is the ticket?'],
  );
  expect(found.slice(60)).toEqual([0, 1, 2]);
});

test('a subtitle keeps Korean that the new file lacks, and a typed line does not', () => {
  const old = { ...draft('Hello'), id: 'a', textKo: '안녕' };
  const koreanAfter = (change) => reviseLines([old], [{ ...draft('Hello'), ...change }])[0].textKo;
  expect(koreanAfter({ startMs: 0, endMs: 1 })).toBe('안녕');
  expect(koreanAfter({ startMs: 0, endMs: 1, textKo: '여보세요' })).toBe('여보세요');
  expect(koreanAfter({})).toBeNull();
});

test('no line is continued twice, and none is dropped while its text is still there to take', () => {
  const texts = fc.array(fc.constantFrom('Yes', 'No', 'Come here', 'Come hero', 'Go home'), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(texts, texts, (before, after) => {
      const froms = continued(before, after);
      const kept = froms.filter((from) => from !== null);
      expect(new Set(kept).size).toBe(kept.length);
      for (const text of new Set(before)) {
        const count = (list) => list.filter((other) => other === text).length;
        const unchanged = after.filter((other, to) => before[froms[to]] === other);
        expect(count(unchanged)).toBe(Math.min(count(before), count(after)));
      }
    }),
  );
});
