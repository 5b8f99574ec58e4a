import { randomUUID } from 'node:crypto';

import { createPracticeSession, resultOnShow, sentenceFrom } from '../../src/features/practice';
import { createSoundOwner, waitFor } from '../../src/features/sound';
import { findWrittenWords } from '../../src/features/wording/writtenWords';
import { withNotedWrites } from '../../src/services/library';
import { createTakeKeeper } from '../../src/services/takes/takeKeeper';
import { aMovie } from './library';
import { createMemoryFileStore } from './memoryFileStore';
import { openTestDatabase } from './sqlJsDatabase';

/** Every word takes this long, whoever says it. */
export const WORD_MS = 400;
const TICK_MS = 100;
const ENGINE_MS = 200;

/** Calls `tick` with the time so far, until it says true or the signal aborts. */
const everyTick = (signal, tick) =>
  waitFor(signal, (done) => {
    let ms = 0;
    const timer = setInterval(() => tick((ms += TICK_MS)) && done(), TICK_MS);
    return () => clearInterval(timer);
  });

/** 100 ms of a quiet room, or of a voice that swells and fades with each syllable. */
const chunkOf = (speaking, fromMs) =>
  Float32Array.from({ length: 16 * TICK_MS }, (_, at) => {
    const sample = 16 * fromMs + at;
    const loudness = speaking ? 0.02 + 0.08 * Math.abs(Math.sin((Math.PI * sample) / 3200)) : 0.0003;
    return loudness * Math.sin(sample / 8);
  });

const readingOf = ({ textEn, startMs }) =>
  findWrittenWords(textEn).map((_, at) => ({
    stress: at % 2,
    window: { startMs: startMs + WORD_MS * at, endMs: startMs + WORD_MS * (at + 1) },
  }));

/** An engine that hears one word of the text for each `WORD_MS` of voice. */
function judge(samples, text) {
  let spokenMs = 0;
  for (let at = 0; at < samples.length; at += 16 * TICK_MS)
    if (Math.max(...samples.subarray(at, at + 16 * TICK_MS)) > 500) spokenMs += TICK_MS;
  const words = findWrittenWords(text).map(({ text: expected }, at) => {
    const said = WORD_MS * (at + 1) <= spokenMs;
    const window = said ? { startMs: WORD_MS * at, endMs: WORD_MS * (at + 1) } : null;
    return {
      expected,
      heard: said ? expected : null,
      status: said ? 'correct' : 'missing',
      confidence: Number(said),
      window,
      finding: null,
    };
  });
  return {
    outcome: 'scored',
    transcript: text,
    overall: Math.round((100 * words.filter(({ heard }) => heard).length) / words.length),
    words,
    stress: { source: 'typical', match: null, points: [] },
    delivery: null,
  };
}

/** A session with real storage, and a film, voice, microphone and engine that run on the test's fake clock. */
export async function openPractice(texts, { typed = false, ...settings } = {}) {
  const database = await openTestDatabase();
  const files = createMemoryFileStore();
  const keeper = createTakeKeeper(database, withNotedWrites(files, database), randomUUID);
  const drafts = texts.map((textEn, at) => {
    const startMs = 1000 + 3000 * at;
    const times = { startMs, endMs: startMs + WORD_MS * findWrittenWords(textEn).length };
    return { textEn, textKo: null, ...(typed ? { startMs: null, endMs: null } : times) };
  });
  await database.movies.add(aMovie('m'), drafts);
  const lines = await database.lines.list('m');

  /** `speech` holds, for each take to come, the `[fromMs, toMs]` stretches in which the learner speaks. */
  const room = {
    heard: [],
    messages: [],
    references: [],
    speech: [],
    sounding: new Set(),
    mostAtOnce: 0,
    reserved: 0,
  };

  async function sounding(name, signal, tick) {
    room.mostAtOnce = Math.max(room.mostAtOnce, room.sounding.size + 1);
    room.sounding.add(name);
    await everyTick(signal, tick);
    room.sounding.delete(name);
  }

  const devices = {
    sound: createSoundOwner(),
    film: (passAt, onPosition) => async (signal) => {
      for (let index = 0, pass; !signal.aborted && (pass = passAt(index)); index++) {
        room.heard.push(`${pass.silent ? 'silent ' : ''}film ${pass.startMs}-${pass.endMs}`);
        await sounding(
          'film',
          signal,
          (ms) => (onPosition(pass.startMs + ms), pass.startMs + ms >= pass.endMs),
        );
      }
    },
    voice:
      (text, { speed, silent, onWord }) =>
      (signal) => {
        room.heard.push(`${silent ? 'silent ' : ''}voice ×${speed} ${text}`);
        const words = findWrittenWords(text);
        return sounding('voice', signal, (ms) => {
          const word = words[Math.floor(ms / WORD_MS)];
          if (word) onWord(word.start);
          return !word;
        });
      },
    recording: (attemptId) => async (signal) => {
      await keeper.uriOf(attemptId);
      room.heard.push('take');
      await sounding('take', signal, (ms) => ms >= 1000);
    },
    async record(builder, onProgress, signal) {
      const stretches = room.speech.shift() ?? [];
      let take = null;
      await sounding('microphone', signal, (ms) => {
        const speaking = stretches.some(([from, to]) => ms > from && ms <= to);
        onProgress((take = builder.add(chunkOf(speaking, ms - TICK_MS), 16_000)));
        return take.ending;
      });
      return take;
    },
    actorOf: async (line) => (typed ? null : readingOf(line)),
    reserveEngine: () => (room.reserved++, () => room.reserved--),
    async score(samples, reference) {
      room.references.push(reference);
      await new Promise((resolve) => setTimeout(resolve, ENGINE_MS));
      return judge(samples, reference.text);
    },
    newTake: ({ line, part }) => keeper.newTake(line.id, part),
    samplesOf: keeper.samplesOf,
    saveResult: (_, attemptId, result) => database.attempts.saveResult(attemptId, result),
    listAttempts: ({ line, part }) => database.attempts.list(line.id, part),
    findAttempt: database.attempts.find,
    say: (message) => void room.messages.push(message),
    fail: (failure) => void room.messages.push(failure.message ?? failure),
  };

  const placeAt = (index) => ({
    lines: sentenceFrom(lines, index),
    actor: typed ? null : readingOf(lines[index]),
    moveOn: lines[index + 1] ? () => setTimeout(() => change(placeAt(index + 1)), 20) : null,
  });
  let surroundings = {
    ...placeAt(0),
    film: typed ? null : aMovie('m'),
    loop: 'on',
    speed: 1,
    devices,
    ...settings,
  };
  const session = createPracticeSession(surroundings);
  const change = (part) => session.update((surroundings = { ...surroundings, ...part }));
  session.begin();

  return {
    session,
    room,
    devices,
    database,
    files,
    lines,
    change,
    openLine: (index) => change(placeAt(index)),
    state: session.view.current,
    results: () => session.view.current().results,
    onShow: (hideText = false) => resultOnShow(session.view.current().results, hideText),
    /** The scores stored with a line, or a part of it, oldest first. */
    scores: async (index, part) =>
      (await database.attempts.list(lines[index].id, part)).map(({ overall }) => overall).reverse(),
    /** Taps Record, and will speak in these stretches. */
    record(...stretches) {
      room.speech.push(stretches);
      session.toggleRecording(false);
    },
  };
}

/** The stretch of a take in which the learner says this many words. */
export const saying = (words, fromMs = 400) => [fromMs, fromMs + WORD_MS * words];
