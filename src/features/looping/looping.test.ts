import { linePlayRange, playRanges } from '.';

const line = (startMs, endMs, more = {}) => ({
  startMs,
  endMs,
  textEn: `at ${startMs}`,
  starred: false,
  ...more,
});
const film = { durationMs: 10_000, subtitleOffsetMs: 0 };

describe('a line’s range', () => {
  test('has 150 ms either side, clamped to the film', () => {
    expect(linePlayRange(line(1000, 2000), film)).toEqual({ startMs: 850, endMs: 2150 });
    expect(linePlayRange(line(100, 9950), film)).toEqual({ startMs: 0, endMs: 10_000 });
  });

  test('is null for a typed line and for one outside the film', () => {
    expect(linePlayRange(line(null, null), film)).toBeNull();
    expect(linePlayRange(line(10_000, 11_000), film)).toBeNull();
    expect(linePlayRange(line(0, 0), film)).toBeNull();
  });
});

describe('the looper', () => {
  const RANGE = { startMs: 1000, endMs: 2000 };

  function start(passAt = () => RANGE) {
    const player = { calls: [], position: 0, silent: false, heard: [], onTick: null, onMediaEnd: null };
    const stop = new AbortController();
    const transport = {
      playFrom: (ms) => player.calls.push((player.position = ms)),
      pause: () => player.calls.push('pause'),
      setSilent: (silent) => (player.silent = silent),
      positionMs: () => player.position,
      listen(onTick, onMediaEnd) {
        Object.assign(player, { onTick, onMediaEnd });
        return () => Object.assign(player, { onTick: null, onMediaEnd: null });
      },
    };
    const play = (...times) => times.forEach((ms) => player.onTick((player.position = ms)));
    const stale = (...times) => times.forEach((ms) => player.onTick(ms));
    const over = playRanges(transport, passAt, stop.signal, (ms) => player.heard.push(ms));
    return { player, play, stale, stop, over };
  }

  afterEach(() => jest.useRealTimers());

  test('repeats any number of times without a timer, and pauses when stopped', async () => {
    jest.useFakeTimers();
    const { player, play, stop, over } = start();
    for (let pass = 0; pass < 500; pass++) play(1000, 1990, 2010);
    expect(jest.getTimerCount()).toBe(0);
    stop.abort();
    await over;
    expect(player.calls).toEqual([...Array(501).fill(1000), 'pause']);
    expect(player.onTick).toBeNull();
  });

  test('pauses after the last pass', async () => {
    const { player, play, over } = start((pass) => (pass < 2 ? RANGE : null));
    play(1000, 2000, 1000, 2000);
    await over;
    expect(player.calls).toEqual([1000, 1000, 'pause']);
  });

  test('pauses when there is nothing to play, as the lock screen may have started the film', async () => {
    const { player, over } = start(() => null);
    await over;
    expect(player.calls).toEqual(['pause']);
  });

  test('leaves a gap by playing every other pass silently, without a timer', () => {
    jest.useFakeTimers();
    const { player, play } = start((index) => ({ ...RANGE, silent: index % 2 === 1 }));
    const silences = [0, 1, 2, 3].map(() => {
      const { silent } = player;
      play(1000, 2000);
      return silent;
    });
    expect(silences).toEqual([false, true, false, true]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['is stopped', ({ stop }) => stop.abort()],
    ['is the last', ({ play }) => play(1000, 2000)],
  ])('gives the volume back when a silent pass %s', async (_, end) => {
    const run = start((index) => (index === 0 ? { ...RANGE, silent: true } : null));
    expect(run.player.silent).toBe(true);
    end(run);
    await run.over;
    expect(run.player.silent).toBe(false);
  });

  test('reports the position only while it is inside the pass', () => {
    const { player, play, stale } = start();
    stale(7000);
    play(1000, 1500, 2010);
    stale(2030);
    play(1020);
    expect(player.heard).toEqual([1000, 1500, 1020]);
  });

  test('plays straight on into a pass that starts where the last one ended', async () => {
    const { player, play, over } = start((index) => [RANGE, { startMs: 2000, endMs: 3000 }][index] ?? null);
    play(1000, 2010, 2500, 3010);
    await over;
    expect(player.calls).toEqual([1000, 'pause']);
  });

  test('ignores ticks from before a seek, even when some fall inside the range', () => {
    const { player, play, stale } = start();
    stale(1980, 2000, 2020);
    play(1000, 2005);
    stale(2025, 2045);
    expect(player.calls).toEqual([1000, 1000]);
  });

  test('repeats once when a line ends where the film does, whichever event comes first', () => {
    const { player, play } = start();
    play(1000, 1990);
    player.onMediaEnd();
    play(1000, 2000);
    player.onMediaEnd();
    expect(player.calls).toEqual([1000, 1000, 1000]);
  });

  test('seeks again when a seek is lost, or the lock screen scrubs away', () => {
    const { player, play } = start();
    play(5000, 5500);
    expect(player.calls).toEqual([1000]);
    play(6000, 1000, 200);
    expect(player.calls).toEqual([1000, 1000, 1000]);
  });
});
