import { AbortError, maxBy, union } from 'es-toolkit';

import { confirmMatches, explainMisfit, isPinned, nextWindow, spokenWordCount } from '../../features/timing';
import type { TimeRange } from '../../types/scoring';
import type { Anchor } from '../../types/timing';
import type { TimedFilm } from './TimedFilm';

/** A film's first search must tell a large fault from the wrong file. If it placed nothing, later ones barely try. */
const MOST_WINDOWS = { first: 32, withFit: 8, withoutFit: 2 };
/** Subtitles that belong to a film are matched long before it has said this much. */
const MOST_UNMATCHED_WORDS = 120;
/** A first search stays by its line for this many windows, and then spends every other one elsewhere. */
const WINDOWS_BY_THE_LINE = 6;
/** Steps of this share of the lines spread evenly, however many are taken. */
const GOLDEN_STEP = 0.618;
const ANCHORS_THAT_PROVE_A_TRACK = 2;

async function takeDictation(film: TimedFilm, window: TimeRange, audioTrack: number | null): Promise<void> {
  // A film's sound may end before its picture does.
  const cut = await film.cut(window, audioTrack).catch((error: unknown) => {
    if (error instanceof AbortError) throw error;
  });
  const dictation = cut ? await film.job.recogniser.dictate(cut) : { words: [], isSilent: true };
  film.script.addDictation(audioTrack, window, dictation);
}

/** Only the latest windows count, since chance agreements multiply with the matches. */
function newAnchors({ script, timing, sections }: TimedFilm, audioTrack: number | null): Anchor[] {
  const latest = script.heardOn(audioTrack).slice(-MOST_WINDOWS.first);
  return confirmMatches(
    latest.flatMap(({ matches }) => matches),
    timing.anchors,
    sections,
  );
}

/** Where tags leave other tracks in the running, hears a window on those too, and switches to one that says the subtitles. */
async function tryOtherTracks(film: TimedFilm, window: TimeRange): Promise<void> {
  const proofOf = (audioTrack: number | null): number => newAnchors(film, audioTrack).length;
  const { videoPath, audioTrack } = film.movie;
  if (proofOf(audioTrack) >= ANCHORS_THAT_PROVE_A_TRACK) return;

  const { tracks, candidates } = await film.job.listSoundTracks(videoPath);
  const others = tracks.filter(({ index }) => candidates.includes(index) && index !== audioTrack);
  for (const { index } of others) await takeDictation(film, window, index);
  const best = maxBy(others, ({ index }) => proofOf(index));
  if (!best || proofOf(best.index) < ANCHORS_THAT_PROVE_A_TRACK) return;

  if (best.obstacle) await film.change(() => ({ isTrackChosen: true, misfit: 'unplayable-track' }));
  else await film.switchTrack(best.index);
}

async function learnFromDictation(film: TimedFilm): Promise<void> {
  const anchors = newAnchors(film, film.movie.audioTrack);
  if (anchors.length > 0) await film.learn(anchors);
}

/** Learns from one more window near a line. Gives false when all of them have been heard. */
export async function listenAround(film: TimedFilm, index: number): Promise<boolean> {
  const { cues, heard, movie, timing, sections } = film;
  const window = nextWindow({ cues, sections, durationMs: movie.durationMs }, index, heard);
  if (!window) return false;
  await takeDictation(film, window, movie.audioTrack);
  if (movie.audioTrack !== null && !timing.isTrackChosen && sections.length === 0) {
    await tryOtherTracks(film, window);
  }
  await learnFromDictation(film);
  return true;
}

/** The line around which to take each window. It reads the film as the search changes it. */
function* linesToListenAround(film: TimedFilm, index: number): Generator<number> {
  const isFirst = film.timing.searched.length === 0;
  const most = isFirst ? MOST_WINDOWS.first : MOST_WINDOWS.withoutFit;
  for (let count = 0; count < most && film.sections.length === 0; count++) {
    if (isFirst && spokenWordCount(film.heard) > MOST_UNMATCHED_WORDS) return;
    const isElsewhere = count >= WINDOWS_BY_THE_LINE && count % 2 === 0;
    yield isElsewhere ? Math.floor((((count / 2) * GOLDEN_STEP) % 1) * film.cues.length) : index;
  }
  for (let count = 0; count < MOST_WINDOWS.withFit && film.sections.length > 0; count++) yield index;
}

/**
 * Takes dictation of short windows of a film, and turns what matches the subtitles into anchors, until a line
 * is found or its place is beyond doubt.
 */
export async function searchAround(
  film: TimedFilm,
  index: number,
  isFound: () => Promise<boolean>,
): Promise<void> {
  // The learner may have left an earlier search just as a window came back.
  await learnFromDictation(film);
  for (const around of linesToListenAround(film, index)) {
    if (!(await listenAround(film, around))) break;
    if (!film.isAutomatic) return;
    if ((await isFound()) || isPinned(film.sections, film.cues, index)) break;
  }

  // A file of a few chosen lines leaves most of the speech unmatched, and still belongs.
  const misfit = film.timing.anchors.length === 0 ? explainMisfit(film.heard) : null;
  await film.change((timing) => ({
    searched: union(timing.searched, [index]),
    // The few windows of a later search may all fall in one pause.
    misfit: timing.misfit ?? (misfit === 'silent' && timing.searched.length > 0 ? null : misfit),
  }));
}
