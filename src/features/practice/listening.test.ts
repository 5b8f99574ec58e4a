/** @jest-environment node */
import { openPractice } from '../../../tests/fakes/practice';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

const LINE = 'See you tomorrow.';
const FILM = 'film 850-2350';
const VOICE = `voice ×1 ${LINE}`;

describe.each([
  ['the actor', false, FILM, 1500],
  ['the model voice', true, VOICE, 1200],
])('%s', (_, typed, pass, passMs) => {
  test.each([
    ['on', [pass, pass, pass, pass], 4],
    ['gap', [pass, `silent ${pass}`, pass, `silent ${pass}`], 2],
    ['off', [pass], 1],
  ])('starts as the line opens, and obeys Loop: %s', async (loop, heard, passes) => {
    const { room, state } = await openPractice([LINE], { typed, loop });
    await wait(3.5 * passMs);
    expect(room.heard).toEqual(heard);
    expect(state()).toMatchObject({ passes, phase: { name: loop === 'off' ? 'ready' : 'listening' } });
  });

  test('finishes its pass when Loop is turned off', async () => {
    const { room, change } = await openPractice([LINE], { typed });
    await wait(1.5 * passMs);
    change({ loop: 'off' });
    expect(room.sounding.size).toBe(1);
    await wait(3 * passMs);
    expect(room.heard).toEqual([pass, pass]);
  });

  test('lights each word in turn, passing over what nobody speaks', async () => {
    const { session } = await openPractice(['[sighs] JOHN: See you tomorrow.'], { typed, loop: 'off' });
    const lit = [];
    session.litWord.subscribe(() => lit.push(session.litWord.current()));
    await wait(2 * passMs);
    expect(lit).toEqual([0, 1, 2, null]);
  });
});

test('the model voice obeys Speed from its next pass', async () => {
  const { room, change } = await openPractice([LINE], { typed: true });
  await wait(600);
  change({ speed: 0.75 });
  await wait(1000);
  expect(room.heard).toEqual([VOICE, `voice ×0.75 ${LINE}`]);
});

test('a loop follows a small correction at its next pass, and a large one at once', async () => {
  const { room, change, lines } = await openPractice([LINE]);
  const shift = (ms) => change({ lines: [{ ...lines[0], startMs: 1000 + ms, endMs: 2200 + ms }] });
  await wait(500);
  shift(100);
  await wait(500);
  expect(room.heard).toEqual([FILM]);
  await wait(600);
  shift(3000);
  await wait(0);
  expect(room.heard).toEqual([FILM, 'film 950-2450', 'film 3850-5350']);
});

test('the actor takes over from the voice when the film comes to hold the line', async () => {
  const { room, change, lines } = await openPractice([LINE]);
  change({ lines: [{ ...lines[0], startMs: 70_000, endMs: 71_200 }] });
  await wait(500);
  change({ lines });
  await wait(0);
  expect(room.heard.slice(-2)).toEqual([VOICE, FILM]);
});

test('a voice that fails is reported once, and tried again only when asked', async () => {
  const { room, devices, session, openLine } = await openPractice([LINE, 'Two', 'Three'], { typed: true });
  devices.voice = () => () => Promise.reject(new Error('No voice.'));
  for (const index of [1, 2]) {
    openLine(index);
    await wait(100);
  }
  expect(room.messages).toEqual(['No voice.']);
  session.listen('voice');
  await wait(100);
  expect(room.messages).toHaveLength(2);
});
