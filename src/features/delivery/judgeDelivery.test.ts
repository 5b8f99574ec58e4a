import fc from 'fast-check';

import { judgeDelivery } from '.';

const glide = (from, to) => Array.from({ length: 9 }, (_, at) => from + ((to - from) * at) / 8);
const word = (pitch, lengthMs, loudnessDb) => ({
  pitch,
  creaky: false,
  lengthMs,
  loudnessDb,
  pauseAfterMs: 0,
});

const STATEMENT = 'Trains leave in the morning.';
const PLAIN = [
  word(glide(3, 5), 400, 0),
  word(glide(1, 0), 300, -3),
  word(glide(0, -1), 100, -8),
  word(glide(-1, -1), 80, -8),
  { ...word(glide(1, -4), 500, -4), pauseAfterMs: null },
];

const withWord = (at, change, words = PLAIN) => words.with(at, { ...words[at], ...change });
const withAll = (change) => PLAIN.map((said) => ({ ...said, ...change(said) }));
const stretched = (times) => withAll(({ lengthMs }) => ({ lengthMs: lengthMs * times }));

const RISING = withWord(4, { pitch: glide(-4, 1) });
const CREAKY = withWord(4, { pitch: [], creaky: true });
const FLAT = withAll(({ pitch }) => ({ pitch: pitch.map((point) => point / 5) }));
const UNPITCHED = withAll(() => ({ pitch: [] }));
const PAUSED = withWord(1, { pauseAfterMs: 700 });
const STRESSED_IN = withWord(2, word(glide(5, 5), 250, 0));

function judge(user, actor, { text = STATEMENT, playbackRate = 1 } = {}) {
  const words = [...text.matchAll(/(\w+)(\S?)/g)].map(([, spelling, mark], at) => ({
    text: spelling,
    mark,
    expected: spelling.length > 3 ? 1 : 0,
    user: user[at],
    actor: actor?.[at],
  }));
  return judgeDelivery(words, playbackRate);
}

const tips = (...take) => judge(...take).tips.map((tip) => Object.values(tip).join(' ').trim());

describe('against an actor', () => {
  it.each([
    ['a stressed little word', STRESSED_IN, PLAIN, ['stress 2 less']],
    [
      'a stress that spills into the word before',
      withWord(1, word([1, 0, 0, 5, 5], 700, 0), withWord(2, word([5, 5], 100, 0))),
      PLAIN,
      ['stress 2 less'],
    ],
    ['a stress left out', PLAIN, STRESSED_IN, ['stress 2 more']],
    ['a word that is only longer', withWord(0, { lengthMs: 900 }), PLAIN, []],
    ['a flat voice', FLAT, PLAIN, ['flat']],
    ['a statement said as a question', RISING, PLAIN, ['ending 4 fall']],
    ['a blip before a last consonant', withWord(4, { pitch: [...glide(-1, -4), 0] }), PLAIN, []],
    ['a rise where the actor sinks into creak', RISING, CREAKY, ['ending 4 fall']],
    ['a pause', PAUSED, PLAIN, ['pause 2']],
    ['a longer pause than the actor’s', PAUSED, withWord(1, { pauseAfterMs: 240 }), []],
    ['the gap of a missing word', PAUSED.with(2, undefined), PLAIN, []],
    ['a slow take', stretched(1.8), PLAIN, ['slow']],
    ['a fast take', stretched(0.5), PLAIN, ['fast']],
    ['a slightly slow take', stretched(1.3), PLAIN, []],
  ])('judges %s', (_, user, actor, expected) => {
    expect(tips(user, actor)).toEqual(expected);
  });

  it('asks for a low rise only where the words make a yes-or-no question', () => {
    expect(tips(PLAIN, RISING, { text: 'Trains leave in the morning?' })).toEqual(['ending 4 rise']);
    expect(tips(PLAIN, RISING)).toEqual([]);
  });

  it('asks a yes-or-no question to fall only when the actor plainly does', () => {
    expect(tips(RISING, PLAIN, { text: 'Trains leave in the morning?' })).toEqual(['ending 4 fall']);
    expect(tips(RISING, CREAKY, { text: 'Trains leave in the morning?' })).toEqual([]);
    expect(tips(RISING, CREAKY, { text: 'Well, why in the morning?' })).toEqual(['ending 4 fall']);
  });

  it('gives the two most audible of three faults', () => {
    const user = withWord(4, { pitch: glide(-2, 2) }, withWord(1, { pauseAfterMs: 2500 }, stretched(1.6)));
    expect(tips(user, PLAIN)).toEqual(['pause 2', 'ending 4 fall']);
  });

  it('gives the true pace after slowed playback, and no tip for it', () => {
    expect(judge(stretched(2.5), PLAIN, { playbackRate: 0.75 })).toMatchObject({ pace: 0.4, tips: [] });
  });

  it('says nothing of melody when the actor’s pitch is unknown', () => {
    expect([FLAT, RISING, STRESSED_IN, PAUSED].flatMap((user) => tips(user, UNPITCHED))).toEqual(['pause 2']);
  });

  it('has no tip for the actor’s own delivery, whatever it is', () => {
    const anyWord = fc.record({
      pitch: fc.array(fc.integer({ min: -8, max: 20 })),
      creaky: fc.boolean(),
      lengthMs: fc.integer({ min: 10, max: 2000 }),
      loudnessDb: fc.integer({ min: -35, max: 0 }),
      pauseAfterMs: fc.nat(2000),
    });
    fc.assert(
      fc.property(fc.array(anyWord, { minLength: 5, maxLength: 5 }), (words) => {
        const line = withWord(4, { pauseAfterMs: null }, words);
        expect(tips(line, line)).toEqual([]);
      }),
    );
  });
});

describe('for part of a line, or joined lines', () => {
  it('lets a word from mid-line be said slowly and with any tune, and draws both at one height', () => {
    const alone = [{ ...word(glide(-3, 3), 900, 0), pauseAfterMs: null }];
    const { melody, ...rest } = judge(alone, PLAIN, { text: 'Trains' });
    expect(rest).toEqual({ pace: null, tips: [] });
    expect(melody[0].actor[4]).toBe(melody[0].user[4]);
  });

  it('allows a pause between lines, and judges the ending of each', () => {
    const user = [...withWord(4, { pauseAfterMs: 900 }, RISING), ...PLAIN];
    expect(tips(user, [...PLAIN, ...PLAIN], { text: `${STATEMENT} ${STATEMENT}` })).toEqual([
      'ending 4 fall',
    ]);
  });
});

describe('with no actor', () => {
  it.each([
    ['a plain reading', PLAIN, []],
    ['a flat voice', FLAT, ['flat']],
    ['a pause', PAUSED, ['pause 2']],
    ['a stressed little word', STRESSED_IN, ['stress 2 less']],
    ['any ending', RISING, []],
    ['any pace', stretched(2), []],
  ])('judges %s', (_, user, expected) => {
    expect(tips(user, null)).toEqual(expected);
  });

  it('allows a pause at a comma', () => {
    expect(tips(PAUSED, null, { text: 'Trains leave, in the morning.' })).toEqual([]);
  });
});
