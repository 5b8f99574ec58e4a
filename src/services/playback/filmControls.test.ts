import { FakeVideoPlayer } from '../../../tests/fakes/videoPlayer';
import { createFilmControls } from './filmControls';

jest.mock('expo-audio', () => ({}));

const settle = () => new Promise((resolve) => setTimeout(resolve));

async function startLoop() {
  const player = new FakeVideoPlayer();
  const controls = createFilmControls(player);
  const stop = new AbortController();
  const over = controls.play(() => ({ startMs: 5000, endMs: 6000 }), stop.signal);
  await settle();
  expect(player.wantsToPlay).toBe(false);
  player.become('readyToPlay');
  await settle();
  player.report();
  return { player, controls, stop, over };
}

test('a loop starts once the film has loaded, and is not over until the pause is reported', async () => {
  const { player, stop, over } = await startLoop();
  expect(player).toMatchObject({ playing: true, currentTime: 5 });

  const done = jest.fn();
  void over.then(done);
  stop.abort();
  await settle();
  expect([player.wantsToPlay, done.mock.calls.length]).toEqual([false, 0]);
  player.report();
  await settle();
  expect(done).toHaveBeenCalled();
});

test('a call pauses the loop, a new speed does not wake it, and it goes on when resumed', async () => {
  const { player, controls } = await startLoop();
  player.tick(5.5);
  player.pause();
  player.report();
  controls.setSpeed(0.5);
  player.tick(6.005);
  expect(player.wantsToPlay).toBe(false);

  player.play();
  player.report();
  player.tick(6.01);
  expect(player).toMatchObject({ currentTime: 5, rate: 0.5 });
  controls.close();
});

test('a stopped loop waits at its start, and plays from there without another seek', async () => {
  const { player, controls, stop, over } = await startLoop();
  controls.restAt(5000);
  player.tick(5.5);
  stop.abort();
  await settle();
  player.report();
  await over;
  expect(player.currentTime).toBe(5);

  player.currentTime = 5.001;
  void controls.play(() => ({ startMs: 5000, endMs: 6000 }), new AbortController().signal);
  await settle();
  expect(player).toMatchObject({ wantsToPlay: true, currentTime: 5.001 });
  controls.close();
});

test('a silent pass turns the volume down without muting, and up again when it is stopped', async () => {
  const player = Object.assign(new FakeVideoPlayer(), { status: 'readyToPlay', muted: false });
  const stop = new AbortController();
  const over = createFilmControls(player).play(
    () => ({ startMs: 0, endMs: 1000, silent: true }),
    stop.signal,
  );
  await settle();
  expect(player).toMatchObject({ wantsToPlay: true, volume: 0, muted: false });
  stop.abort();
  await over;
  expect(player).toMatchObject({ wantsToPlay: false, volume: 1 });
});

test('Play on the lock screen is noticed when no range is playing', async () => {
  const player = new FakeVideoPlayer();
  const listener = jest.fn();
  createFilmControls(player).onOutsidePlay(listener);
  player.tick(1);
  player.play();
  player.report();
  player.tick(1.2);
  expect(listener).not.toHaveBeenCalled();
  player.tick(1.4);
  player.tick(1.6);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a file that cannot be played gives a message', async () => {
  const player = new FakeVideoPlayer();
  const over = createFilmControls(player).play(
    () => ({ startMs: 0, endMs: 1000 }),
    new AbortController().signal,
  );
  player.become('error');
  await expect(over).rejects.toThrow('could not be played');
});

test('closing ends the loop and touches the released player no more', async () => {
  const { player, controls, over } = await startLoop();
  controls.close();
  player.pause = player.play = () => {
    throw new Error('released');
  };
  await expect(over).resolves.toBeUndefined();
  expect(player.timeUpdateEventInterval).toBe(0);
});
