import { compact, range } from 'es-toolkit';

import { importSpokenFilm, screenplay } from '../../../tests/fakes/spokenFilm';
import { loopHolds, shiftRange } from '../../features/looping/ranges';
import { describeCorrection, UNHEARD } from '../../features/timing';

const PLAY = screenplay(400);
const SHORT_LINE = 4;
const late = (ms) => ms + 3000;
const filmOf = (more = {}) => importSpokenFilm({ tracks: [PLAY], ...more });
const withLine = (index, change) => PLAY.map((line, at) => (at === index ? { ...line, ...change } : line));

const holds = async (film, index) => loopHolds((await film.filmLines())[index], PLAY[index].speech, 0);
/** The share of all lines, opened or not, that start within half a second of a well-timed cue. */
const shareInStep = async (film) =>
  (await film.filmLines()).filter(({ startMs }, index) => Math.abs(startMs - PLAY[index].cue.startMs) < 500)
    .length / PLAY.length;

describe('a well-timed file', () => {
  test('keeps every time exactly, and needs one dictation in all', async () => {
    const film = await filmOf();
    for (const index of range(0, 400, 20)) expect(await film.open(index)).not.toBeNull();
    await film.survey();

    expect(await film.filmLines()).toEqual(film.lines);
    expect(await film.timing()).toMatchObject({ correction: [], misfit: null });
    expect(film.calls.dictate).toBe(1);
  });

  test('belongs to its film even when it holds only a few chosen lines', async () => {
    const film = await filmOf({ subtitles: [PLAY[10], PLAY[200]] });
    expect(await film.open(0)).not.toBeNull();
    expect((await film.timing()).misfit).toBeNull();
  });

  test('is left alone when music drowns most of its lines', async () => {
    const film = await filmOf({ tracks: [PLAY.map((line, at) => ({ ...line, isDrowned: at % 3 !== 2 }))] });
    for (const index of range(0, 400, 20)) await film.open(index);

    expect(await film.filmLines()).toEqual(film.lines);
    expect((await film.timing()).misfit).toBeNull();
  });

  test.each([
    ['clips its speech', { ...PLAY[10].cue, startMs: PLAY[10].speech.startMs + 350 }],
    ['is misplaced', shiftRange(PLAY[10].cue, 900)],
    ['runs on', { ...PLAY[10].cue, endMs: PLAY[10].speech.endMs + 2500 }],
  ])('has only the cue mended that %s', async (_, cue) => {
    const film = await filmOf({ subtitles: withLine(10, { cue }) });
    await film.open(10);
    await film.survey();

    const moved = (await film.filmLines()).filter((line, index) => line !== film.lines[index]);
    expect(moved.map(({ index }) => index)).toEqual([10]);
    expect(await holds(film, 10)).toBe(true);
    expect(moved[0].endMs - PLAY[10].speech.endMs).toBeLessThan(450);
  });
});

describe('a faulty file', () => {
  test.each([
    [/were (2\.9|3\.[01]) s late/, late],
    [/were 2[45]\.\d s early/, (ms) => ms - 25_000],
    [/were (199|200)\.\d s late/, (ms) => ms + 200_000],
    [/slipped/, (ms) => (ms * 25) / 23.976 + 1000],
    [/slipped/, (ms) => ms * 1.013 + 2000],
    [/slipped/, (ms, index) => ms + 2000 + 6000 * (index > 130) + 30_000 * (index > 290)],
  ])('is corrected from end to end once one line is opened: %s', async (message, retime) => {
    const film = await filmOf({ retime });
    expect(await film.open(0)).not.toBeNull();
    expect(await holds(film, 0)).toBe(true);
    const timings = [film.timing()];
    film.sync.subscribe(() => timings.push(film.timing()));
    await film.survey();

    // The first of these is the one that is announced.
    const descriptions = compact((await Promise.all(timings)).map(describeCorrection));
    expect(descriptions[0]).toMatch(message);
    expect(descriptions.at(-1)).toMatch(message);
    expect(await shareInStep(film)).toBeGreaterThan(0.98);
    expect(film.calls.dictate).toBeLessThan(40);
  });

  test('has a jump found by the first line opened after it, and keeps the times before it exactly', async () => {
    const film = await filmOf({ retime: (ms, index) => ms + 5000 * (index >= 200) });
    for (const index of [0, 1, 250]) await film.open(index);
    await film.survey();

    expect((await film.filmLines()).slice(0, 199)).toEqual(film.lines.slice(0, 199));
    expect(await shareInStep(film)).toBeGreaterThan(0.99);
  });

  test.each([
    ['of one word', PLAY, SHORT_LINE],
    ['that cannot be heard', withLine(2, { isDrowned: true }), 2],
  ])('has a line %s placed by its neighbours', async (_, track, index) => {
    const film = await filmOf({ tracks: [track], retime: late });
    await film.open(index);
    expect(await holds(film, index)).toBe(true);
  });

  test('has a short line beside a jump tried on both sides of it', async () => {
    const film = await filmOf({ retime: (ms, index) => ms + 5000 * (index > 24) });
    for (const index of [22, 23, 25, 24]) await film.open(index);
    expect(await holds(film, 24)).toBe(true);
  });

  test('is not misled when a line’s cue falls on a neighbour that says the same', async () => {
    const lateMs = PLAY[1].speech.startMs - PLAY[0].speech.startMs;
    const echo = {
      text: PLAY[0].text,
      speech: shiftRange(PLAY[0].speech, lateMs),
      cue: shiftRange(PLAY[0].cue, lateMs),
    };
    const film = await filmOf({ tracks: [withLine(1, echo)], retime: (ms) => ms + lateMs });
    await film.open(0);
    expect(await holds(film, 0)).toBe(true);
  });

  test('has its first line studied once, where it is said', async () => {
    const film = await filmOf({ retime: late });
    await film.open(0);
    expect(film.calls).toEqual({ dictate: 1, studyActor: 1 });
  });

  test('costs the engine no more for its first line when the film is four times as long', async () => {
    const [short, long] = [
      await filmOf({ retime: late }),
      await filmOf({ tracks: [screenplay(1600)], retime: late }),
    ];
    await short.open(0);
    await long.open(0);
    expect(long.calls).toEqual(short.calls);
  });
});

describe('files that do not belong together', () => {
  test.each([
    ['other-film', screenplay(400, 0.7)],
    ['silent', []],
    [null, PLAY.map((line) => ({ ...line, isDrowned: true }))],
  ])('are told apart, and nothing moves: %s', async (misfit, track) => {
    const film = await filmOf({ tracks: [track], subtitles: PLAY });
    expect(await film.open(0)).toBeNull();
    expect((await film.timing()).misfit).toBe(misfit);

    const before = film.calls.dictate;
    await film.open(100);
    await film.survey();
    expect(film.calls.dictate - before).toBeLessThanOrEqual(2);
    expect(await film.filmLines()).toEqual(film.lines);
  });
});

describe('where tags do not decide the sound track', () => {
  const dubFirst = { tracks: [screenplay(400, 0.7), PLAY], subtitles: PLAY };
  const trackOf = async (film) => (await film.database.movies.find('a')).audioTrack;

  test.each([(ms) => ms, late])(
    'the one that says the subtitles is chosen, whether or not they are in step',
    async (retime) => {
      const film = await filmOf({ ...dubFirst, retime });
      expect(await film.open(0)).not.toBeNull();
      expect([await trackOf(film), await holds(film, 0)]).toEqual([1, true]);
    },
  );

  test('the learner’s choice stands', async () => {
    const film = await filmOf(dubFirst);
    await film.database.timings.chooseTrack('a', 0);
    await film.open(0);
    expect(await trackOf(film)).toBe(0);
  });

  test('one that the device cannot play is reported, not chosen', async () => {
    const film = await filmOf({ ...dubFirst, obstacles: [null, 'It has no language tag.'] });
    await film.open(0);
    expect([await trackOf(film), (await film.timing()).misfit]).toEqual([0, 'unplayable-track']);
  });
});

describe('the learner’s own adjustment wins', () => {
  test('a stored offset is applied and nothing is added to it', async () => {
    const film = await filmOf({ retime: late, movie: { subtitleOffsetMs: -2900 } });
    expect(await film.open(0)).not.toBeNull();
    expect((await film.filmLines())[0]).toMatchObject(shiftRange(film.lines[0], -2900));
  });

  test('an offset that is set during a search is not corrected again', async () => {
    const film = await filmOf({ retime: late });
    film.recogniser.whenFree = () => film.database.movies.setSubtitleOffset('a', -3000);
    await film.open(0);
    expect((await film.filmLines())[0]).toMatchObject(PLAY[0].cue);
  });

  test('a nudged line stays put while the rest are corrected', async () => {
    const film = await filmOf({ retime: late });
    const times = { startMs: 1000, endMs: 2000 };
    await film.database.timings.change('a', () => ({ nudged: { [film.lines[0].id]: times } }));
    await film.open(0);
    await film.open(1);
    expect([(await film.filmLines())[0], await holds(film, 1)]).toMatchObject([times, true]);
  });

  test('Undo brings back the parsed times for good, until it is itself undone', async () => {
    const film = await filmOf({ retime: late });
    await film.open(0);
    await film.database.timings.change('a', () => ({ isUndone: true }));
    await film.open(0);
    await film.open(50);
    expect(await film.filmLines()).toEqual(film.lines);

    await film.database.timings.change('a', () => ({ isUndone: false }));
    expect(await film.open(50)).not.toBeNull();
  });
});

describe('what has been found', () => {
  test('is kept across launches, and the next line is ready before it is opened', async () => {
    const film = await filmOf({ retime: late });
    const words = await film.open(0);
    await film.sync.prepareNext(film.lines[0], new AbortController().signal);
    const calls = { ...film.calls };

    film.relaunch();
    expect(await film.open(0)).toEqual(words);
    expect(await film.open(1)).not.toBeNull();
    expect(film.calls).toEqual(calls);
  });

  test('is studied again by a new engine, which also reopens a verdict', async () => {
    const track = screenplay(400, 0.7);
    const film = await filmOf({ tracks: [track], subtitles: PLAY });
    await film.open(0);

    track.splice(0, Infinity, ...PLAY);
    film.relaunch();
    expect(await film.open(0)).toBeNull();
    film.recogniser.version = '2';
    expect(await film.open(0)).not.toBeNull();
    expect((await film.timing()).misfit).toBeNull();
  });

  test.each(["videoPath = 'videos/new.mp4'", 'subtitleFormat = subtitleFormat'])(
    'is forgotten with %s',
    async (change) => {
      const film = await filmOf({ retime: late });
      await film.open(0);
      await film.database.sql.execAsync(`UPDATE movies SET ${change}`);

      expect(await film.timing()).toEqual(UNHEARD);
      expect(await film.database.sql.getAllAsync('SELECT * FROM actorReadings')).toEqual([]);
    },
  );

  test('does not include a study that was under way when the subtitles were replaced', async () => {
    const film = await filmOf();
    await film.open(0);
    const { studyActor } = film.recogniser;
    film.recogniser.studyActor = async (...args) => {
      await film.database.sql.execAsync("UPDATE movies SET subtitleFormat = 'srt'");
      return studyActor(...args);
    };
    await film.sync.actorOf(film.lines[50]);
    expect(await film.timing()).toEqual(UNHEARD);
  });

  test('does not include a failure of the engine', async () => {
    const film = await filmOf({ retime: late });
    const dictate = jest.spyOn(film.recogniser, 'dictate').mockRejectedValue(new Error('Out of memory.'));
    await expect(film.open(0)).rejects.toThrow('Out of memory.');
    expect(film.sync.isSearching()).toBe(false);
    dictate.mockRestore();
    expect(await film.open(0)).not.toBeNull();
  });
});

test('a search waits for a take and does not hold it up, and stops when the learner leaves', async () => {
  const film = await filmOf({ retime: late });
  const leaving = new AbortController();
  let opening;
  const endTake = await new Promise((onWaiting) => {
    film.recogniser.whenFree = () => new Promise(onWaiting);
    opening = film.open(0, leaving.signal);
  });

  expect(film.sync.isSearching()).toBe(true);
  expect(await film.sync.actorOf(film.lines[0])).toBeNull();

  leaving.abort();
  expect(film.sync.isSearching()).toBe(false);
  endTake();
  await opening;
  expect(film.calls).toEqual({ dictate: 0, studyActor: 1 });
});
