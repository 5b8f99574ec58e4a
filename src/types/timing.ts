import type { TimeRange } from './scoring';

/** A subtitle's text and times. */
export interface Cue extends TimeRange {
  text: string;
}

/** What a few seconds of film say. Each word is in lower case, with its times in the film. */
export interface Dictation {
  words: Cue[];
  isSilent: boolean;
}

/** A line whose speech has been found, which ties the subtitles' clock to the film's. */
export interface Anchor {
  index: number;
  /** As parsed. */
  cue: TimeRange;
  speech: TimeRange;
}

/** A run of subtitles with no jump in it. One that starts at t belongs `shiftMs + drift * t` later. */
export interface Section {
  fromMs: number;
  shiftMs: number;
  drift: number;
}

/** Why no line can be found in the film. */
export type Misfit = 'other-film' | 'silent' | 'unplayable-track';

/** All that is kept beside a movie's parsed times. */
export interface Timing {
  /** In the order of their lines. */
  anchors: Anchor[];
  /** Empty while the subtitles are taken to be in step. */
  correction: Section[];
  /** By line id, the times of each line whose speech has been studied. */
  mended: Record<string, TimeRange>;
  /** By line id, the times that the learner set, less the movie's offset. */
  nudged: Record<string, TimeRange>;
  /** The learner turned down `correction` and `mended`. */
  isUndone: boolean;
  /** Enough of the film has been heard to tell an offset from drift or jumps. */
  isDiagnosed: boolean;
  isAnnounced: boolean;
  /** Listening or the learner has settled the sound track. */
  isTrackChosen: boolean;
  misfit: Misfit | null;
  /** The indexes of the lines around which the film has been searched. */
  searched: number[];
  /** The engine that `misfit` and `searched` come from. Another may hear what it could not. */
  engineVersion: string | null;
}

/** What the learner has set by hand, which can outlast a replaced file where what listening found cannot. */
export interface Adjustments extends Pick<Timing, 'nudged' | 'isUndone' | 'isTrackChosen'> {
  offsetMs: number;
}
