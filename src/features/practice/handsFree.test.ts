/** @jest-environment node */
import { openPractice, saying } from '../../../tests/fakes/practice';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

const LINES = ['See you tomorrow.', 'I will be back.', 'Good night.'];

async function startRun(wordsOfEachTake, options) {
  const practice = await openPractice(LINES, options);
  practice.room.speech.push(...wordsOfEachTake.map((words) => [saying(words)]));
  practice.session.startHandsFree();
  return practice;
}

test.each([false, true])('it moves on at 90 or after three tries, to the end (typed: %s)', async (typed) => {
  const { scores, state, room } = await startRun([2, 3, 1, 2, 3, 2], { typed });
  await wait(60_000);
  expect(await Promise.all([0, 1, 2].map((index) => scores(index)))).toEqual([
    [67, 100],
    [25, 50, 75],
    [100],
  ]);
  expect([state().handsFreeTry, room.sounding.size, room.mostAtOnce]).toEqual([null, 0, 1]);
});

test('it presses Stop once the whole line has been heard, and not before', async () => {
  const { database, lines } = await startRun([2, 3]);
  await wait(13_000);
  const [whole, partial] = await database.attempts.list(lines[0].id);
  expect(whole.durationMs).toBeLessThan(1600 + 1000);
  expect(partial.durationMs).toBeGreaterThanOrEqual(1200 + 2900);
});

test('two silent takes in a row stop it, and one costs no try', async () => {
  const { state, room, scores } = await startRun([0, 1, 1, 0, 0]);
  await wait(60_000);
  expect(await scores(0)).toEqual([null, 33, 33, null, null]);
  expect(state()).toMatchObject({ handsFreeTry: null, target: { text: LINES[0] } });
  expect(room.messages).toEqual([expect.stringMatching('nothing was heard')]);
});

test.each([
  ['the line', 500, []],
  ['the wait for speech', 1850, []],
  ['speech', 2800, [67]],
  ['the result', 4200, [100]],
])('a tap during %s stops it', async (_, ms, kept) => {
  const { session, state, room, scores } = await startRun([3, 4]);
  await wait(ms);
  session.interrupt();
  await wait(20_000);
  expect(state()).toMatchObject({ handsFreeTry: null, target: { text: LINES[0] } });
  expect([await scores(0), room.messages, room.sounding.size]).toEqual([kept, [], 0]);
});

test('a call that pauses the film stops it', async () => {
  const { devices, session, state, room } = await openPractice(LINES);
  devices.film = () => (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve));
  room.speech.push([saying(3)]);
  session.startHandsFree();
  await wait(5000);
  expect([state().handsFreeTry, room.speech.length]).toEqual([null, 1]);
});

test('a call that ends a take stops it, and the take is kept', async () => {
  const { devices, state, scores } = await startRun([3, 4]);
  const { record } = devices;
  const call = new AbortController();
  devices.record = (builder, onProgress) => record(builder, onProgress, call.signal);
  await wait(2800);
  call.abort();
  await wait(20_000);
  expect([state().handsFreeTry, await scores(0)]).toEqual([null, [67]]);
});

test('in a review it waits for the verdict, and then goes on with the next line', async () => {
  const { state, scores, change, lines } = await startRun([3, 4], { moveOn: null, typed: true });
  await wait(20_000);
  expect(state()).toMatchObject({ handsFreeTry: null, target: { text: LINES[0] } });

  change({ lines: [lines[1]], opensHandsFree: true });
  await wait(20_000);
  expect([await scores(1), state().handsFreeTry]).toEqual([[100], null]);
});

test('a word said well leads back to its line', async () => {
  const { session, room, state, scores } = await openPractice(LINES);
  session.practise(session.aroundWord(2).drills[0].scope);
  room.speech.push([saying(1)]);
  session.startHandsFree();
  await wait(4000);
  expect(await scores(0, 'tomorrow')).toEqual([100]);
  expect(state()).toMatchObject({ handsFreeTry: 1, target: { text: LINES[0] } });
});
