/** @jest-environment node */
import { cutShortBy } from '.';
import { openPractice, saying } from '../../../tests/fakes/practice';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

const LINE = 'See you tomorrow.';
const LONG_LINE = 'The last train leaves in five minutes.';

test('recording begins only once the microphone is live', async () => {
  const { record, state, room } = await openPractice([LINE]);
  record(saying(3));
  await wait(50);
  expect(state().phase.name).toBe('opening');
  await wait(50);
  expect(state().phase.name).toBe('recording');
  expect([...room.sounding]).toEqual(['microphone']);
});

test('the result shows within a second of the last word, and the take ends 3 s after it', async () => {
  const { record, state, onShow, results, room, files, session } = await openPractice([LINE]);
  record(saying(3));
  await wait(1600 + 800);
  expect(state().phase.name).toBe('recording');
  expect(onShow()).toMatchObject({ age: 'early', score: { overall: 100 } });

  const ages = new Set();
  session.view.subscribe(() => ages.add(onShow().age));
  await wait(2500);
  expect(state().phase.name).toBe('result');
  ages.delete('early');
  expect([...ages]).toEqual(['saved']);
  expect(Math.abs(results().shown.durationMs - 4600)).toBeLessThanOrEqual(100);
  expect([room.references.length, files.stored.size, room.reserved]).toEqual([1, 1, 0]);
});

test('a pause in mid-line shows nothing, and the rest of the line counts', async () => {
  const { record, onShow, scores } = await openPractice([LONG_LINE]);
  record(saying(3), saying(4, 3600));
  await wait(3500);
  expect(onShow().kind).toBe('nothing');
  await wait(6000);
  expect(await scores(0)).toEqual([100]);
});

test('more speech replaces an early result', async () => {
  const { record, onShow, devices, scores, session } = await openPractice([LINE]);
  record(saying(3), saying(1, 2600));
  await wait(2500);
  expect(onShow().score.overall).toBe(100);
  const { score } = devices;
  devices.score = async (...take) => ({ ...(await score(...take)), overall: 86 });
  await wait(600);
  session.stop();
  await wait(0);
  expect(onShow().kind).toBe('nothing');
  await wait(300);
  expect(await scores(0)).toEqual([86]);
});

test('Compare on an early result ends the take, and plays it', async () => {
  const { record, onShow, session, room, scores } = await openPractice([LINE], { loop: 'off' });
  record(saying(3));
  await wait(2400);
  session.compare(onShow().attemptId, onShow().score);
  await wait(2000);
  expect(room.heard.slice(-2)).toEqual(['film 850-2350', 'take']);
  expect(await scores(0)).toEqual([100]);
});

test('a double tap neither ends a new take nor starts another', async () => {
  const { record, session, state, room } = await openPractice([LINE]);
  record(saying(3));
  await wait(200);
  session.toggleRecording(false);
  await wait(1500);
  expect(state().phase.name).toBe('recording');
  session.toggleRecording(false);
  await wait(200);
  session.toggleRecording(false);
  await wait(200);
  expect([room.sounding.size, room.messages]).toEqual([0, []]);
});

test.each([
  [200, ['Too short'], 0],
  [300, [], 1],
])('a take of %i ms gives %j', async (ms, messages, kept) => {
  const { record, session, room, results } = await openPractice([LINE]);
  record();
  await wait(ms);
  session.stop();
  await wait(0);
  expect([room.messages, results().attempts.length, results().awaited]).toEqual([messages, kept, null]);
});

test('what was said is stored before the take ends, in case the app is closed', async () => {
  const { record, database, lines, files, state } = await openPractice([LINE]);
  record(saying(3));
  await wait(2200);
  const [attempt] = await database.attempts.list(lines[0].id);
  expect(state().phase.name).toBe('recording');
  expect(attempt.unscoredReason).toBe('unavailable');
  expect(files.stored.get(attempt.audioPath).length).toBeGreaterThan(2 * 16 * 1600);
});

test('while the engine hangs, the take is listed and can be played', async () => {
  const { record, devices, results, session, room } = await openPractice([LINE]);
  devices.score = () => new Promise(() => {});
  record(saying(3));
  await wait(5000);
  const [{ id }] = results().attempts;
  expect(results().scoringIds).toEqual([id]);
  session.playTake(id);
  await wait(100);
  expect([...room.sounding]).toEqual(['take']);
});

test('a failed engine leaves the take and its cause, to be scored later; silence needs no engine', async () => {
  const { record, devices, results, session, onShow } = await openPractice([LINE]);
  const { score } = devices;
  devices.score = () => Promise.reject(new Error('It broke.'));
  record();
  await wait(3100);
  expect(results().shown.unscoredReason).toBe('no-speech');
  record(saying(3));
  await wait(5000);
  expect([results().shown.unscoredReason, results().cause]).toEqual(['unavailable', 'It broke.']);

  devices.score = score;
  session.scoreAgain(results().shown.id);
  await wait(300);
  expect(onShow().score.overall).toBe(100);
});

test.each([
  ['a 3.5 s pause in mid-line', [saying(3), saying(4, 5100)], 'pause'],
  ['the limit, in a pause', [saying(1, 2400), saying(1, 5000), saying(1, 7400)], 'limit'],
  ['the limit, in the last word', [saying(1, 2400), saying(1, 4600), saying(6, 6600)], 'limit'],
  ['nothing when the line was finished', [saying(7)], null],
])('a low score is put down to %s', async (_, stretches, reason) => {
  const { record, results } = await openPractice([LONG_LINE]);
  record(...stretches);
  await wait(10_000);
  expect(cutShortBy(results().shown, LONG_LINE)).toBe(reason);
});

test.each([
  ['The last.', 'pause'],
  ['Hello there.', null],
  ['', null],
])('an unscored take heard as %j is put down to: %s', (transcript, reason) => {
  const attempt = { ending: 'pause', score: null, unscoredReason: 'different-line', transcript };
  expect(cutShortBy(attempt, LONG_LINE)).toBe(reason);
});

test('a take goes to its own line, whose last result is there as it reopens', async () => {
  const { record, openLine, onShow, scores, session } = await openPractice([LINE, 'Good night.']);
  record(saying(2));
  await wait(1300);
  openLine(1);
  await wait(1000);
  expect([onShow().kind, await scores(0), await scores(1)]).toEqual(['nothing', [67], []]);
  const kinds = new Set();
  session.view.subscribe(() => kinds.add(onShow().kind));
  openLine(0);
  await wait(0);
  expect([...kinds]).toEqual(['score']);
  expect(onShow()).toMatchObject({ age: 'saved', score: { overall: 67 }, earlierBest: null });
});

test('during a new take the last result is old, or gone if it would show hidden text', async () => {
  const { record, onShow } = await openPractice([LINE]);
  record(saying(2));
  await wait(5000);
  expect(onShow(true).kind).toBe('score');
  record(saying(3));
  await wait(500);
  expect([onShow().age, onShow(true).kind]).toEqual(['old', 'nothing']);
  await wait(2000);
  expect(onShow(true)).toMatchObject({ age: 'early', earlierBest: 67 });
});

test('a refused microphone is a state of its own, until the next thing is done', async () => {
  const { record, devices, state, session, room } = await openPractice([LINE]);
  devices.record = async () => 'denied';
  record();
  await wait(1000);
  expect([state().phase.name, room.messages, room.reserved]).toEqual(['denied', [], 0]);
  session.listen('actor');
  expect(state().phase.name).toBe('listening');
});
