/** @jest-environment node */
import fc from 'fast-check';

import { sentenceFrom, WHOLE_LINE } from '.';
import { openPractice, saying } from '../../../tests/fakes/practice';
import { findWrittenWords } from '../wording/writtenWords';
import { runsAround, textOfRun } from './phrases';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

const wordsOf = (text) => findWrittenWords(text).map((word) => word.text);

test.each([
  ['The last train leaves in five minutes.', 'train', ['train', 'The last train leaves']],
  ['The last train leaves in five minutes.', 'five', ['five', 'in five minutes.']],
  ['See you tomorrow.', 'you', ['you']],
  ['Run!', 'Run', []],
  ['Well, is Mr. Smith here?', 'Well', ['Well']],
  ['Well, is Mr. Smith here?', 'here', ['here', 'is Mr. Smith here?']],
  ['- Are you coming? - No, not today.', 'coming', ['coming', 'Are you coming?']],
  ['- Are you coming? - No, not today.', 'today', ['today', 'not today.', 'No, not today.']],
  ['ANN: Wait. Please wait. BOB: Why?', 'Please', ['Please', 'Please wait.', 'Wait. Please wait.']],
  ['Wait. [door slams] Come back.', 'Come', ['Come', 'Come back.']],
  ['Nobody ever told me the whole story.', 'whole', ['whole', 'the whole story.']],
])('in %j, %j offers %j', (text, word, offers) => {
  expect(runsAround(text, wordsOf(text).indexOf(word)).map((run) => textOfRun(text, run))).toEqual(offers);
});

test.each([
  ['If you miss it,', 'you will walk.', 200, true],
  ['I never thought that', 'I would see you.', 200, true],
  ['I never thought...', '...that you would come.', 200, true],
  ['I never thought...', 'Forget it.', 200, false],
  ['He said "go."', 'So I went.', 200, false],
  ['If you miss it,', 'you will walk.', 5000, false],
  ['If you miss it,', '- Quiet! - Sorry.', 200, false],
  ['If you miss it,', '[door slams]', 200, false],
  ['See you tomorrow', 'Good night', null, false],
  ['If you miss it', 'you will walk', null, true],
])('%j then %j, %j ms later, can be joined: %s', (first, second, gapMs, joins) => {
  const timed = (startMs) =>
    gapMs === null ? { startMs: null, endMs: null } : { startMs, endMs: startMs + 1000 };
  const lines = [
    { textEn: first, ...timed(0) },
    { textEn: second, ...timed(1000 + gapMs) },
  ];
  expect(sentenceFrom(lines, 0)).toHaveLength(joins ? 2 : 1);
});

test("a word has its own loop and takes, which leave the line's best alone and go with the movie", async () => {
  const { session, room, record, scores, database, lines, onShow, files } = await openPractice(
    ['See you tomorrow.'],
    { speed: 0.75 },
  );
  session.practise(session.aroundWord(0).drills[0].scope);
  await wait(600);
  expect(room.heard.slice(-2)).toEqual(['film 950-1450', 'film 950-1450']);

  record(saying(1));
  await wait(5000);
  expect(room.references).toEqual([
    { text: 'See', actor: [{ stress: 1, window: { startMs: 1000, endMs: 1400 } }], playbackRate: 0.75 },
  ]);
  expect([await scores(0, 'See'), await scores(0)]).toEqual([[100], []]);
  expect((await database.lines.find(lines[0].id)).bestScore).toBeNull();

  session.practise(WHOLE_LINE);
  await wait(0);
  expect([onShow().kind, room.heard.at(-1)]).toEqual(['nothing', 'film 850-2350']);

  const [recording] = files.stored.keys();
  expect(await database.looseFiles.list()).toEqual([]);
  await database.movies.remove('m');
  expect(await database.looseFiles.list()).toContain(recording);
});

test('with no film, the voice says the word', async () => {
  const { session, room } = await openPractice(['See you tomorrow.'], { typed: true });
  session.practise(session.aroundWord(2).drills[0].scope);
  await wait(100);
  expect(room.heard.at(-1)).toBe('voice ×1 tomorrow');
});

test("joined lines loop as one and are held against both of the actor's readings", async () => {
  const { session, room, record, scores, state } = await openPractice(['If you miss it,', 'you walk.']);
  session.practise({ lineCount: 2, words: null });
  await wait(100);
  expect([room.heard.at(-1), state().target.actor.length]).toEqual(['film 850-4950', 6]);
  record(saying(6));
  await wait(7000);
  expect(room.references[0].actor.map(({ window }) => window.startMs)).toEqual([
    1000, 1400, 1800, 2200, 4000, 4400,
  ]);
  expect([await scores(0, 'If you miss it, you walk.'), await scores(0), await scores(1)]).toEqual([
    [100],
    [],
    [],
  ]);
});

test('no run of events overlaps sounds, strands the microphone or misplaces a result', async () => {
  const EVENTS = {
    actor: ({ session }) => session.listen('actor'),
    voice: ({ session }) => session.listen('voice'),
    stop: ({ session }) => session.stop(),
    record: ({ session }) => session.toggleRecording(false),
    handsFree: ({ session }) => session.toggleRecording(true),
    gap: ({ change }) => change({ loop: 'gap' }),
    firstLine: ({ openLine }) => openLine(0),
    lastLine: ({ openLine }) => openLine(2),
    word: ({ session }) => session.practise({ lineCount: 1, words: { from: 1, to: 2 } }),
    join: ({ session, state }) =>
      state().target.line.index === 0 && session.practise({ lineCount: 2, words: null }),
    wholeLine: ({ session }) => session.practise(WHOLE_LINE),
    take: ({ session, results }) => results().attempts.forEach(({ id }) => session.playTake(id)),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(EVENTS), 'record'),
    fc.constantFrom(0, 0, 150, 500, 1500, 3000),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), async (steps) => {
      const practice = await openPractice(['If not,', 'then walk.', 'Good night.']);
      const { session, room, onShow, state, database, files } = practice;
      room.speech.push(...Array(60).fill([saying(2, 200)]));
      for (const [event, ms] of steps) {
        EVENTS[event](practice);
        await wait(ms);
        const { score } = onShow();
        if (score) expect(score.words.map(({ expected }) => expected)).toEqual(wordsOf(state().target.text));
      }
      session.stop();
      await wait(100);
      session.stop();
      await wait(1000);

      expect([room.mostAtOnce <= 1, room.sounding.size, room.reserved]).toEqual([true, 0, 0]);
      const stored = await database.sql.getAllAsync(
        'SELECT transcript, unscoredReason, ifnull(part, textEn) AS text FROM attempts JOIN lines ON lines.id = lineId',
      );
      expect(
        stored.filter((row) => row.transcript !== row.text && row.unscoredReason !== 'no-speech'),
      ).toEqual([]);
      expect(files.stored.size).toBe(stored.length);
    }),
    { numRuns: 25, seed: 1 },
  );
}, 60_000);
