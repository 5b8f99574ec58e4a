import fc from 'fast-check';

import { createPlayhead, createPlaylist } from '.';

const FILM = { durationMs: 100_000 };
const ONCE = { scope: 'all', perLineRepeats: 1, listRepeats: 1 };

const linesAt = (cues, starred = []) =>
  cues.map(([startMs, endMs], index) => ({
    id: `line ${index}`,
    index,
    startMs,
    endMs,
    starred: starred.includes(index),
  }));
const APART = [1, 2, 3, 4, 5].map((tens) => [tens * 10_000, tens * 10_000 + 2000]);

function open({ lines = linesAt(APART, [1, 3]), places = { all: 0, starred: 0 }, ...settings } = {}) {
  const saved = { ...places };
  const playlist = () => createPlaylist(lines, FILM, { ...ONCE, ...settings });
  const playhead = createPlayhead(playlist(), places, (next) => Object.assign(saved, next));

  /** Plays as the looper would, for this many passes or to the end. */
  function play(count = Infinity) {
    const passes = [];
    while (passes.length < count) {
      const pass = playhead.passAt(passes.length);
      if (!pass) break;
      passes.push({ ...pass, line: playhead.step.current().line.index });
    }
    return passes;
  }
  function change(more) {
    Object.assign(settings, more);
    return playhead.change(playlist());
  }
  return { playhead, saved, play, change, rest: () => play().map(({ line }) => line) };
}

test('repeats multiply, and lines outside the film are skipped', () => {
  const lines = linesAt([APART[0], APART[1], [200_000, 201_000]]);
  expect(open({ lines, perLineRepeats: 3, listRepeats: 2 }).rest().join('')).toBe('000111000111');
});

test('it can play only the starred lines', () => {
  expect(open({ scope: 'starred', listRepeats: 2 }).rest()).toEqual([1, 3, 1, 3]);
});

describe('back-to-back cues', () => {
  const lines = linesAt([
    [1000, 2000],
    [2000, 3000],
    [9000, 9500],
  ]);
  const times = (passes) => passes.map(({ startMs, endMs }) => `${startMs}-${endMs}`);

  test('meet at their join when played once', () => {
    expect(times(open({ lines }).play())).toEqual(['850-2000', '2000-3150', '8850-9650']);
  });

  test('keep their margins when repeated, or jumped to', () => {
    expect(times(open({ lines, perLineRepeats: 2 }).play(3))).toEqual(['850-2150', '850-2150', '1850-3150']);
    const { playhead, play } = open({ lines });
    playhead.moveTo(1);
    expect(times(play(1))).toEqual(['1850-3150']);
  });

  test('lose no moment of any line, however they overlap', () => {
    const cue = fc
      .tuple(fc.nat(8000), fc.integer({ min: 1, max: 4000 }))
      .map(([from, ms]) => [from, from + ms]);
    fc.assert(
      fc.property(fc.array(cue), (cues) => {
        const passes = open({ lines: linesAt(cues.sort(([a], [b]) => a - b)) }).play();
        const played = (ms) => passes.some(({ startMs, endMs }) => startMs <= ms && ms <= endMs);
        expect(passes.filter(({ startMs, endMs }) => startMs < endMs)).toHaveLength(cues.length);
        expect(cues.flat().every(played)).toBe(true);
      }),
    );
  });
});

test('playing resumes where it paused, with enough left for the player to notice', () => {
  const { playhead, play } = open();
  play(2);
  playhead.onPosition(21_000);
  expect(play(1)).toEqual([{ line: 1, startMs: 21_000, endMs: 22_150 }]);
  playhead.onPosition(22_149);
  expect(play(2).map(({ startMs }) => startMs)).toEqual([21_900, 29_850]);
  playhead.moveTo(0);
  expect(play(1)[0].startMs).toBe(9850);
});

test('a new setting keeps the line, the repeat and the round', () => {
  const { playhead, play, change, rest } = open({ scope: 'starred', perLineRepeats: 2, listRepeats: 3 });
  play(6);
  expect(change({ perLineRepeats: 3 })).toBe(false);
  expect(playhead.step.current()).toMatchObject({ position: 0, repeat: 1, round: 1 });
  expect(change({ perLineRepeats: 1, listRepeats: 1 })).toBe(false);
  expect(rest()).toEqual([1, 3]);
});

test('it reopens on the line it had reached, and from the top once it has ended', () => {
  const first = open();
  first.play(3);
  const second = open({ places: first.saved });
  expect(second.rest()).toEqual([2, 3, 4]);
  expect([second.change({ perLineRepeats: 2 }), second.playhead.step.current()]).toEqual([false, null]);
  expect(open({ places: second.saved }).playhead.step.current().position).toBe(0);
});

test.each([
  ['the next starred line', [0, 3, 4], [3, 4]],
  ['the nearest one before', [0, 1], [1]],
  ['nothing, with no stars', [], []],
])('switching to starred lines plays %s, and back returns to the place', (_, starred, heard) => {
  const { play, change, rest } = open({ lines: linesAt(APART, starred) });
  play(3);
  expect([change({ scope: 'starred' }), rest()]).toEqual([true, heard]);
  expect([change({ scope: 'all' }), rest()]).toEqual([true, [2, 3, 4]]);
});
