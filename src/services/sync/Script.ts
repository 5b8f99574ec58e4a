import { once } from 'es-toolkit';

import { createMatcher, cueOf, type HeardWindow } from '../../features/timing';
import type { Line } from '../../types/library';
import type { TimeRange } from '../../types/scoring';
import type { Cue, Dictation } from '../../types/timing';

/** A movie's lines, and the dictation that has been held against them. It outlives a job, so nothing is heard twice. */
export class Script {
  /** As parsed. */
  readonly cues: Cue[];
  private readonly heardByTrack = new Map<number | null, HeardWindow[]>();
  // A well-timed file may never need it.
  private readonly matcher = once(() => createMatcher(this.cues));

  constructor(
    readonly movieId: string,
    readonly lines: Line[],
  ) {
    this.cues = lines.map(cueOf);
  }

  indexOf(lineId: string): number {
    return this.lines.findIndex(({ id }) => id === lineId);
  }

  heardOn(audioTrack: number | null): HeardWindow[] {
    return this.heardByTrack.get(audioTrack) ?? [];
  }

  addDictation(audioTrack: number | null, window: TimeRange, dictation: Dictation): void {
    const heard = { ...window, ...dictation, matches: this.matcher()(dictation.words) };
    this.heardByTrack.set(audioTrack, [...this.heardOn(audioTrack), heard]);
  }
}
