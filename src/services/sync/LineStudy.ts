import { compact, minBy, orderBy, pick } from 'es-toolkit';

import {
  lengthOf,
  linePlayRange,
  loopHolds,
  middleOf,
  padRange,
  shiftRange,
} from '../../features/looping/ranges';
import { agreesWith, isPinned, likelyPlaces, mendEdges, shiftAt, wholeSpeech } from '../../features/timing';
import type { ActorWord, CueInContext, TimeRange } from '../../types/scoring';
import type { Anchor, Cue } from '../../types/timing';
import type { ActorReading, ReadingSource } from '../database/actorReadingStore';
import { searchAround } from './search';
import type { TimedFilm } from './TimedFilm';

/** Room for a subtitle that is a little early or late, and for its neighbours' words. */
const CLIP_MARGIN_MS = 1500;
/** The engine looks this far beyond a cue, so times that differ by less give the same answer. */
const SAME_PLACE_MS = 300;
/** A shorter line can be heard in music, or in another line's speech. */
const LEAST_WORDS_OF_ANCHOR = 3;
/** A line's own words, heard this near its time, need no other line to bear them out. */
const NEARBY_MS = 5000;

const distanceMs = (a: TimeRange, b: TimeRange): number =>
  Math.max(Math.abs(a.startMs - b.startMs), Math.abs(a.endMs - b.endMs));

const placedCount = (words: ActorWord[] | null): number => words?.filter(({ window }) => window).length ?? 0;

/** Looks for one line's words in its film, and keeps what it finds. */
export class LineStudy {
  words: ActorWord[] | null = null;
  private isSettled = false;
  private readonly looks: Pick<ActorReading, 'times' | 'words'>[] = [];

  private constructor(
    private readonly film: TimedFilm,
    private readonly index: number,
    private source: ReadingSource,
  ) {}

  /** Looks at the line's present times, unless a stored reading has. */
  static async begin(film: TimedFilm, index: number): Promise<LineStudy> {
    const { job, movie, script, cues } = film;
    const source = {
      engineVersion: job.recogniser.version,
      audioTrack: movie.audioTrack,
      text: cues[index].text,
    };
    const study = new LineStudy(film, index, source);
    const stored = await job.database.actorReadings.find(script.lines[index].id, source);
    if (stored && distanceMs(stored.times, film.timesOf(index)) < SAME_PLACE_MS) {
      study.looks.push(stored);
      return Object.assign(study, { words: stored.words, isSettled: stored.isSettled });
    }
    study.words = await study.look(film.timesOf(index));
    await study.keep(study.isCertain);
    return study;
  }

  /** Whether there is doubt where the line is, which a search could settle. */
  get needsSearch(): boolean {
    return !this.isSettled && this.film.isMovable(this.index);
  }

  /** Searches the film for the line, and keeps the outcome for good. */
  async settle(): Promise<void> {
    if (!(await this.lookAgain())) await searchAround(this.film, this.index, () => this.lookAgain());
    await this.keep(true);
  }

  /** Null unless enough words were placed to tie the subtitles to the film. */
  private get anchor(): Anchor | null {
    const { film, index, words } = this;
    if (!words || placedCount(words) < LEAST_WORDS_OF_ANCHOR) return null;
    return { index, cue: pick(film.cues[index], ['startMs', 'endMs']), speech: wholeSpeech(words) };
  }

  /** Whether other lines bear out where this one was found. Neighbouring lines often share most of their words. */
  private get isCertain(): boolean {
    const { anchor, film, index, words } = this;
    if (!words || film.sections.length === 0) return false;
    return anchor ? agreesWith(film.sections, anchor) : isPinned(film.sections, film.cues, index);
  }

  /** Looks wherever a search now suggests: where the fit puts the line, or at dictation that matches it. */
  private async lookAgain(): Promise<boolean> {
    const { film, index } = this;
    if (this.source.audioTrack !== film.movie.audioTrack) {
      this.source = { ...this.source, audioTrack: film.movie.audioTrack };
      this.looks.length = 0;
    }

    const [expected, ...others] = likelyPlaces(film.sections, film.cues, index);
    const nearby = film.heard
      .flatMap(({ matches }) => matches)
      .filter((match) => match.index === index && distanceMs(match.speech, expected) < NEARBY_MS);
    const own =
      film.timing.anchors.find((anchor) => anchor.index === index) ??
      minBy(nearby, ({ speech }) => distanceMs(speech, expected));
    for (const times of compact([expected, own?.speech, ...others])) {
      this.words = await this.look(times);
      if (this.words) break;
    }
    return this.isCertain;
  }

  /** Stores the reading, with the edges and the anchor that follow from it. */
  private async keep(isSettled: boolean): Promise<void> {
    const { anchor, film, index, words } = this;
    const { id } = film.script.lines[index];
    if (words && isSettled && (anchor || film.sections.length > 0) && film.isMovable(index)) {
      const cue = film.cues[index];
      const context = { ...this.contextAt(wholeSpeech(words)), cue };
      await film.learn(compact([anchor]), {
        [id]: mendEdges(words, context, shiftAt(film.sections, cue.startMs)),
      });
    }
    this.isSettled = isSettled && film.isMovable(index);
    const reading = { words, times: film.timesOf(index), isSettled: this.isSettled };
    await film.job.database.actorReadings.save(id, this.source, reading);
  }

  private async look(times: TimeRange): Promise<ActorWord[] | null> {
    const earlier = this.looks.find((look) => distanceMs(look.times, times) < SAME_PLACE_MS);
    if (earlier) return earlier.words;

    let words = await this.studyAt(times);
    // Speech that spills out of the times may have been heard only in part.
    if (words && !loopHolds(times, wholeSpeech(words), 0)) {
      const readings = compact([words, await this.studyAt(wholeSpeech(words))]);
      [words] = orderBy(readings, [placedCount, (it) => lengthOf(wholeSpeech(it))], ['desc']);
    }
    this.looks.push({ times, words });
    return words;
  }

  private async studyAt(times: TimeRange): Promise<ActorWord[] | null> {
    const { film } = this;
    if (!linePlayRange(times, film.movie)) return null;
    const cut = await film.cut(padRange(times, CLIP_MARGIN_MS, film.movie.durationMs));
    return film.job.recogniser.studyActor(cut, this.contextAt(times));
  }

  /** The line at these times. Neighbours that have not been found themselves move with it. */
  private contextAt({ startMs, endMs }: TimeRange): CueInContext {
    const { cues, timing } = this.film;
    const own = cues[this.index];
    const neighbour = (index: number, shiftMs: number): Cue | null => {
      // Where voices overlap, dictation can put a neighbour on the wrong side of the line.
      const isInOrder = ({ speech }: Anchor): boolean =>
        Math.sign(middleOf(speech) - middleOf({ startMs, endMs })) === index - this.index;
      const anchor = timing.anchors.find((it) => it.index === index && isInOrder(it));
      return cues[index] ? { ...cues[index], ...(anchor?.speech ?? shiftRange(cues[index], shiftMs)) } : null;
    };
    return {
      cue: { startMs, endMs, text: own.text },
      before: neighbour(this.index - 1, startMs - own.startMs),
      after: neighbour(this.index + 1, Math.max(startMs - own.startMs, endMs - own.endMs)),
    };
  }
}
