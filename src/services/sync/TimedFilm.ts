import { AbortError } from 'es-toolkit';

import {
  addAnchors,
  correctionOf,
  filmTimes,
  fitSections,
  type FittedSection,
  type HeardWindow,
  isAutomatic,
} from '../../features/timing';
import type { Movie } from '../../types/library';
import type { TimeRange } from '../../types/scoring';
import type { Anchor, Cue, Timing } from '../../types/timing';
import type { TimingChange } from '../database/timingStore';
import type { AudioCut } from '../recogniserHost/types';
import { Script } from './Script';
import type { PlayableMovie, SyncNeeds } from './types';

/** One piece of work on a film. With a `signal` it is background work, which gives way to takes. */
export interface Job extends SyncNeeds {
  signal: AbortSignal | null;
  onChange(): void;
}

const isPlayable = (movie: Movie | null): movie is PlayableMovie =>
  !!movie?.videoPath && movie.durationMs !== null && movie.videoFormat !== 'mkv';

/** A film and all that is known of its timing, for the length of one job. Changes are stored at once. */
export class TimedFilm {
  private fit: FittedSection[] | undefined;

  private constructor(
    readonly job: Job,
    public movie: PlayableMovie,
    readonly script: Script,
    public timing: Timing,
  ) {}

  /** Null for a movie with nothing to listen to. The last job's script is used again if it still holds. */
  static async load(job: Job, movieId: string, last: Script | undefined): Promise<TimedFilm | null> {
    const { movies, lines, timings } = job.database;
    const movie = await movies.find(movieId);
    if (!isPlayable(movie)) return null;

    const timing = await timings.find(movieId);
    const engineVersion = job.recogniser.version;
    // Replacing a file forgets the timing, and its version with it.
    const isCurrent = timing.engineVersion === engineVersion;
    const script =
      isCurrent && last?.movieId === movieId ? last : new Script(movieId, await lines.list(movieId));
    const film = new TimedFilm(job, movie, script, timing);
    if (!isCurrent) await film.change(() => ({ engineVersion, misfit: null, searched: [] }));
    return film;
  }

  get cues(): Cue[] {
    return this.script.cues;
  }

  /** The best guess, for choosing where to listen. Only `timing.correction` is sure enough to move lines. */
  get sections(): FittedSection[] {
    return (this.fit ??= fitSections(this.timing.anchors, this.cues));
  }

  /** What has been heard on the chosen sound track. */
  get heard(): HeardWindow[] {
    return this.script.heardOn(this.movie.audioTrack);
  }

  /** Nothing is known yet of whether the subtitles are in step. The sample's are. */
  get isUnchecked(): boolean {
    const { heard, movie, timing } = this;
    return !movie.isSample && [heard, timing.anchors, timing.searched].every(({ length }) => length === 0);
  }

  get isAutomatic(): boolean {
    return isAutomatic(this.movie, this.timing);
  }

  /** Whether listening may move this line. */
  isMovable(index: number): boolean {
    return this.isAutomatic && !(this.script.lines[index].id in this.timing.nudged);
  }

  /** The times that a line loops on now. */
  timesOf(index: number): TimeRange {
    return filmTimes(this.script.lines[index], this.movie.subtitleOffsetMs, this.timing);
  }

  /** Cuts some of the film for the engine, which is free for it when this resolves. */
  async cut(range: TimeRange, audioTrack = this.movie.audioTrack): Promise<AudioCut> {
    const cut = await this.job.cutAudio(this.movie.videoPath, range, audioTrack);
    if (this.job.signal) await this.job.recogniser.whenFree();
    this.throwIfAborted();
    return cut;
  }

  async change(change: TimingChange): Promise<void> {
    // The learner has left, and may be about to replace the files that this was found from.
    this.throwIfAborted();
    this.timing = await this.job.database.timings.change(this.movie.id, change);
    this.job.onChange();
  }

  /** Fits the correction again with more anchors, unless the learner has taken over in the meantime. */
  async learn(added: Anchor[], mended: Timing['mended'] = {}): Promise<void> {
    const movie = await this.job.database.movies.find(this.movie.id);
    if (isPlayable(movie)) this.movie = movie;
    await this.change((timing) => {
      if (timing.engineVersion === null) throw new AbortError('A file was replaced during the study.');
      if (!isAutomatic(this.movie, timing)) return {};
      const anchors = addAnchors(timing.anchors, added);
      this.fit = fitSections(anchors, this.cues);
      return {
        anchors,
        correction: correctionOf(this.sections),
        mended: { ...timing.mended, ...mended },
        misfit: this.sections.length > 0 ? null : timing.misfit,
      };
    });
  }

  async switchTrack(audioTrack: number): Promise<void> {
    await this.job.database.timings.chooseTrack(this.movie.id, audioTrack);
    this.movie = { ...this.movie, audioTrack };
    await this.change(() => ({}));
  }

  private throwIfAborted(): void {
    if (this.job.signal?.aborted) throw new AbortError();
  }
}
