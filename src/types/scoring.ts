import type { Delivery, WordProsody } from './delivery';
import type { Finding, Pronunciation } from './sounds';

export type WordStatus = 'correct' | 'mispronounced' | 'missing' | 'extra';

/** 0 is a weak word and 1 a strong one. */
export type Stress = 0 | 1;

/** A stretch of a film or a take, in milliseconds from its start. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** What became of one written word, or of one extra word that the learner added. */
export interface WordResult {
  /** The written word, or null for an extra. */
  expected: string | null;
  /** What was heard in its place, or null when it is missing. */
  heard: string | null;
  status: WordStatus;
  /** How well the expected word was said, from 0 to 1. A half passes. */
  confidence: number;
  /** Where the word lies in the take, when it could be placed. */
  window: TimeRange | null;
  /** Every mispronounced word has one. */
  finding: Finding | null;
}

/** The two dots under one written word. A missing word has no stress of the learner's. */
export interface StressPoint {
  expected: Stress;
  user: Stress | null;
}

export interface StressResult {
  source: 'actor' | 'typical';
  /** A percentage, or null where the line cannot give one. */
  match: number | null;
  points: StressPoint[];
}

export interface Score {
  overall: number;
  /** One for each written word, in order, with extras where they were said. */
  words: WordResult[];
  stress: StressResult;
  /** Null for an attempt of format version 1. */
  delivery: Delivery | null;
}

export type TakeResult =
  | ({ outcome: 'scored'; transcript: string } & Score)
  | { outcome: 'different-line'; transcript: string }
  | { outcome: 'no-speech' };

/** One written word as the actor says it. */
export interface ActorWord {
  stress: Stress;
  window: TimeRange | null;
  /** Absent where the word could not be measured. */
  prosody?: WordProsody;
}

/** What a take is held against. */
export interface Reference {
  text: string;
  /** One for each written word, or null to use the typical pattern. */
  actor: ActorWord[] | null;
  /** The speed at which the learner was listening, if it was slowed. */
  playbackRate?: number;
}

/** What the dictionary and grammar say of one written word, before anyone has said it. */
export interface WordGuide {
  /** Its usual reading, or none where the dictionary lacks the word. */
  spoken: Pronunciation[];
  typicalStress: Stress;
}

/** A line's subtitle, with the neighbours whose speech may reach into its audio. */
export interface CueInContext {
  cue: TimeRange & { text: string };
  before: (TimeRange & { text: string }) | null;
  after: (TimeRange & { text: string }) | null;
}
