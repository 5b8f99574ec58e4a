import { AbortError, maxBy } from 'es-toolkit';

import {
  confirmMatches,
  createMatcher,
  explainMisfit,
  type HeardWindow,
  isPinned,
  type Match,
  nextWindow,
  spokenWordCount,
} from '../../features/timing';
import type { TimeRange } from '../../types/scoring';
import type { Anchor, Cue } from '../../types/timing';
import type { TimedFilm } from './TimedFilm';

/** What has been heard of one film, by sound track. It outlives a search, so that no window is heard twice. */
export type HeardByTrack = Map<number | null, HeardWindow[]>;

/** The first search of a film must tell a large fault from the wrong file. Later ones only go on from it. */
const MOST_WINDOWS = { first: 32, later: 8 };
/** Subtitles that belong to a film are matched long before it has said this much. */
const MOST_UNMATCHED_WORDS = 120;
/** A first search stays by its line for this many windows, and then spends every other one elsewhere. */
const WINDOWS_BY_THE_LINE = 6;
/** Steps of this share of the lines spread evenly, however many are taken. */
const GOLDEN_STEP = 0.618;
const ANCHORS_THAT_PROVE_A_TRACK = 2;

/** Takes dictation of short windows of a film, and turns what matches the subtitles into anchors. */
export class Search {
  private readonly match: (dictated: Cue[]) => Match[];

  constructor(
    private readonly film: TimedFilm,
    private readonly heardByTrack: HeardByTrack,
  ) {
    this.match = createMatcher(film.cues);
  }

  /** All that has been heard which may be a line's speech. */
  matches(audioTrack = this.film.movie.audioTrack): Match[] {
    return this.heard(audioTrack).flatMap(({ words }) => this.match(words));
  }

  /** Listens until a line is found or its place is beyond doubt, or until that seems hopeless. */
  async around(index: number, isFound: () => Promise<boolean>): Promise<void> {
    const { film } = this;
    const isFirst = film.timing.searched.length === 0;
    let windowsLeft = MOST_WINDOWS.later;
    for (let count = 0; windowsLeft > 0 && film.isAutomatic; count++) {
      const isLost = isFirst && film.sections.length === 0;
      if (isLost && (count === MOST_WINDOWS.first || spokenWordCount(this.heard()) > MOST_UNMATCHED_WORDS))
        break;
      if (!isLost) windowsLeft--;

      const isElsewhere = isLost && count >= WINDOWS_BY_THE_LINE && count % 2 === 0;
      const elsewhere = Math.floor((((count / 2) * GOLDEN_STEP) % 1) * film.cues.length);
      const window = this.nextWindow(isElsewhere ? elsewhere : index);
      if (!window) break;
      await this.listen(window);
      if ((await isFound()) || isPinned(film.sections, film.cues, index)) break;
    }

    const misfit = film.sections.length === 0 ? explainMisfit(this.heard(), this.matches()) : null;
    await film.change((timing) => ({
      searched: [...new Set([...timing.searched, index])],
      misfit: timing.misfit ?? (isFirst || misfit === 'other-film' ? misfit : null),
    }));
  }

  private heard(audioTrack = this.film.movie.audioTrack): HeardWindow[] {
    return this.heardByTrack.get(audioTrack) ?? [];
  }

  private nextWindow(index: number): TimeRange | null {
    const { cues, sections, movie } = this.film;
    return nextWindow({ cues, sections, durationMs: movie.durationMs }, index, this.heard());
  }

  private async listen(window: TimeRange): Promise<void> {
    const { movie, timing, sections } = this.film;
    await this.dictate(window, movie.audioTrack);
    if (movie.audioTrack !== null && !timing.isTrackChosen && sections.length === 0) {
      await this.tryOtherTracks(window);
    }
    const anchors = this.newAnchors();
    if (anchors.length > 0) await this.film.learn(anchors);
  }

  /** Where tags leave several tracks in the running, switches to the one that says the subtitles. */
  private async tryOtherTracks(window: TimeRange): Promise<void> {
    const { job, movie } = this.film;
    if (this.newAnchors().length >= ANCHORS_THAT_PROVE_A_TRACK) return;

    const { tracks, candidates } = await job.listSoundTracks(movie.videoPath);
    const others = tracks.filter(({ index }) => candidates.includes(index) && index !== movie.audioTrack);
    for (const { index } of others) await this.dictate(window, index);
    const best = maxBy(others, ({ index }) => this.newAnchors(index).length);
    if (!best || this.newAnchors(best.index).length < ANCHORS_THAT_PROVE_A_TRACK) return;

    if (!best.obstacle) return this.film.switchTrack(best.index);
    await this.film.change(() => ({ isTrackChosen: true, misfit: 'unplayable-track' }));
  }

  private newAnchors(audioTrack = this.film.movie.audioTrack): Anchor[] {
    return confirmMatches(this.matches(audioTrack), this.film.timing.anchors, this.film.sections);
  }

  private async dictate(window: TimeRange, audioTrack: number | null): Promise<void> {
    // A film's sound may end before its picture does.
    const cut = await this.film.cut(window, audioTrack).catch((error: unknown) => {
      if (error instanceof AbortError) throw error;
    });
    const dictation = cut ? await this.film.job.recogniser.dictate(cut) : { words: [], isSilent: true };
    this.heardByTrack.set(audioTrack, [...this.heard(audioTrack), { ...window, ...dictation }]);
  }
}
