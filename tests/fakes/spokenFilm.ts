import { randomLcg } from 'd3-random';

import { createSync } from '../../src/services/sync';
import { withFilmTimes } from '../../src/features/timing';
import { aMovie } from './library';
import { openTestDatabase } from './sqlJsDatabase';

const WORD_MS = 300;
const LOOKS_BEYOND_CUE_MS = 400;

/** A screenplay of scenes and long pauses, with each line's speech and a well-timed cue round it. */
export function screenplay(lineCount, seed = 0.1) {
  const random = randomLcg(seed);
  const between = (least, most) => Math.floor(least + random() * (most - least));
  let atMs = 40_000;
  return Array.from({ length: lineCount }, (_, index) => {
    // Cubing makes some words common, so that lines share runs by chance as real ones do.
    const words = Array.from(
      { length: index % 5 === 4 ? 1 : between(4, 10) },
      () => `w${Math.floor(random() ** 3 * 300)}`,
    );
    const speech = { startMs: atMs, endMs: atMs + words.length * WORD_MS };
    atMs = speech.endMs + (index % 8 === 7 ? between(5000, 40_000) : between(900, 1600));
    const cue = { startMs: speech.startMs - between(-100, 300), endMs: speech.endMs + between(0, 600) };
    return { text: words.join(' '), speech, cue };
  });
}

function wordsOf({ text, speech }) {
  const words = text.split(' ');
  const eachMs = (speech.endMs - speech.startMs) / words.length;
  const timeOf = (at) => Math.round(speech.startMs + at * eachMs);
  return words.map((word, at) => ({ text: word, startMs: timeOf(at), endMs: timeOf(at + 1) }));
}

/**
 * The app's listener on a real database, with a recogniser that hears the screenplay on each of `tracks`. It
 * mishears every sixth word of a dictation, and all of a line that is marked `isDrowned`.
 */
export async function importSpokenFilm({
  tracks,
  subtitles = tracks[0],
  retime = (ms) => ms,
  movie = {},
  obstacles = [],
}) {
  const database = await openTestDatabase();
  const durationMs = Math.max(...[...tracks.flat(), ...subtitles].map(({ speech }) => speech.endMs)) + 60_000;
  const drafts = subtitles.map(({ text, cue }, index) => ({
    startMs: Math.round(retime(cue.startMs, index)),
    endMs: Math.round(retime(cue.endMs, index)),
    textEn: text,
    textKo: null,
  }));
  await database.movies.add(
    aMovie('a', { durationMs, audioTrack: tracks.length > 1 ? 0 : null, ...movie }),
    drafts,
  );
  const lines = await database.lines.list('a');

  const calls = { dictate: 0, studyActor: 0 };
  const audible = ({ track }) => tracks[track ?? 0].filter(({ isDrowned }) => !isDrowned);
  const recogniser = {
    version: '1',
    whenFree: async () => {},
    async dictate(cut) {
      calls.dictate++;
      const words = audible(cut)
        .filter(({ speech }) => speech.endMs > cut.startMs && speech.startMs < cut.endMs)
        .flatMap(wordsOf)
        .filter(({ startMs, endMs }) => startMs >= cut.startMs && endMs <= cut.endMs)
        .map((word, at) => (at % 6 === 5 ? { ...word, text: 'misheard' } : word));
      return { words, isSilent: tracks[cut.track ?? 0].length === 0 };
    },
    async studyActor(cut, { cue }) {
      calls.studyActor++;
      const said = audible(cut).find(
        ({ text, speech }) =>
          text === cue.text &&
          Math.max(cue.startMs - speech.startMs, speech.endMs - cue.endMs) < LOOKS_BEYOND_CUE_MS,
      );
      return said
        ? wordsOf(said).map(({ startMs, endMs }) => ({ stress: 0, window: { startMs, endMs } }))
        : null;
    },
  };
  const launch = () =>
    createSync({
      database,
      recogniser,
      cutAudio: async (_, range, track) => ({ ...range, track }),
      listSoundTracks: async () => ({
        tracks: tracks.map((_, index) => ({ index, obstacle: obstacles[index] ?? null })),
        candidates: [...tracks.keys()],
      }),
    });

  const film = {
    database,
    recogniser,
    lines,
    calls,
    sync: launch(),
    relaunch: () => void (film.sync = launch()),
    timing: () => database.timings.find('a'),
    filmLines: async () =>
      withFilmTimes(lines, (await database.movies.find('a')).subtitleOffsetMs, await film.timing()),
    survey: () => film.sync.survey('a', new AbortController().signal),
    /** Gives the actor's words. */
    async open(index, signal = new AbortController().signal) {
      let words;
      await film.sync.putInStep(lines[index], signal, (found) => (words = found));
      return words;
    },
  };
  return film;
}
