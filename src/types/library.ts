import type { Score } from './scoring';

export type VideoFormat = 'mp4' | 'mov' | 'mkv';
export type SubtitleFormat = 'srt' | 'vtt' | 'smi' | 'manual';

/** A local calendar day, written YYYY-MM-DD. */
export type Day = string;

export interface Movie {
  id: string;
  title: string;
  /** Relative to app storage, whose own path changes between app updates. */
  videoPath: string | null;
  videoFormat: VideoFormat | null;
  /** The film's length, when its video is playable. */
  durationMs: number | null;
  /** Which of several audio tracks holds the English dialogue, counting from 0. Null when there is no choice. */
  audioTrack: number | null;
  subtitleFormat: SubtitleFormat;
  /** Added to every line's times at playback; stored times stay as parsed. */
  subtitleOffsetMs: number;
  isSample: boolean;
  hasKorean: boolean;
  createdAt: string;
}

/** A line as parsed or typed, before it is stored. */
export interface LineDraft {
  startMs: number | null;
  endMs: number | null;
  textEn: string;
  textKo: string | null;
}

/** A line of new subtitles or edited text. It has an id when it continues a stored line, and keeps its progress. */
export interface RevisedLine extends LineDraft {
  id?: string;
}

export interface Line extends LineDraft {
  id: string;
  movieId: string;
  index: number;
  starred: boolean;
  bestScore: number | null;
}

/** Why a take has no score. Only an 'unavailable' one is worth scoring again. */
export type UnscoredReason = 'no-speech' | 'different-line' | 'unavailable';

export interface Attempt {
  id: string;
  lineId: string;
  /** Null once the learner has deleted their recordings. */
  audioPath: string | null;
  durationMs: number;
  overall: number | null;
  unscoredReason: UnscoredReason | null;
  transcript: string;
  createdAt: string;
}

/** The rule that ended a take: 3 s of silence, or the length limit, which may come in mid-speech. */
export type TakeEnding = 'pause' | 'limit' | 'limit-in-speech';

export interface AttemptDetail extends Attempt {
  /** Null when the learner ended it, or format version 1 stored it. */
  ending: TakeEnding | null;
  score: Score | null;
}

export interface Review {
  lineId: string;
  stage: number;
  nextDue: Day;
  lastReviewed: Day | null;
}

export interface PlayerSettings {
  scope: 'all' | 'starred';
  perLineRepeats: number;
  listRepeats: number;
}

export interface MovieSummary extends Movie {
  lineCount: number;
  dueCount: number;
}

/** Enough to open a line. */
export interface LineAddress {
  movieId: string;
  lineId: string;
}

/** A starred line, as Favourites lists it. */
export interface Favourite extends Review, LineAddress {
  movieTitle: string;
  textEn: string;
}
