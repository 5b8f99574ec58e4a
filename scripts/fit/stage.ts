import type { Moonshine } from '../../src/engine/recogniser/moonshine';
import type { Dictionary } from '../../src/engine/recogniser/sounds/dictionary';
import type { Recording } from './corpus/manifest';

/** What every stage of the fit works with. */
export interface Context {
  manifests: Recording[];
  moonshine: Moonshine;
  dictionary: Dictionary;
  /** What each job of an earlier stage gave. */
  resultsOf<Result>(stage: Stage<Result>): Result[];
  /** The path of a file in a stage's own part of the cache. */
  fileOf(stage: Pick<Stage<unknown>, 'name' | 'source'>, name: string): string;
}

/** A slow part of the fit. Its jobs run side by side, and their results are cached. */
export interface Stage<Result> {
  name: string;
  /** The file whose code, with all that it imports, keys the cache. */
  source: string;
  jobs: number;
  run(job: number, context: Context): Promise<Result>;
}
