import type { Attempt, AttemptDetail, Line, Movie } from '../../types/library';
import type { ActorWord, Reference, TakeResult, TimeRange } from '../../types/scoring';
import type { Pass } from '../looping';
import type { Take, TakeBuilder } from '../recording';
import type { Sound, SoundOwner } from '../sound';
import type { Scope, Target } from './target';

/** The two ways to hear a target. */
export type Speaker = 'actor' | 'voice';

/** With 'gap', each pass is followed by a silent one in which to say it. */
export const LOOP_MODES = ['on', 'gap', 'off'] as const;
export type LoopMode = (typeof LOOP_MODES)[number];

export const SPEEDS = [1, 0.75, 0.5];

/** Something played once, on request. */
export type Replay =
  { of: 'take'; attemptId: string } | { of: 'comparison' } | { of: 'word'; by: Speaker | 'you' };

/** What the session is doing. */
export type Phase =
  | { name: 'ready' }
  | { name: 'listening'; speaker: Speaker; inGap: boolean }
  | { name: 'replaying'; replay: Replay }
  /** Record was tapped, and the microphone is not live yet. */
  | { name: 'opening' }
  | { name: 'denied' }
  | { name: 'recording'; take: TakeBuilder }
  | { name: 'scoring' }
  | { name: 'result' };

export interface PracticeState {
  phase: Phase;
  scope: Scope;
  target: Target;
  /** How many times this target has been heard since it was opened. */
  passes: number;
  /** Which try of a hands-free run this is, from 1. Null when none is running. */
  handsFreeTry: number | null;
}

/** A take's place in storage. Each save replaces the one before. */
export interface TakeSlot {
  attemptId: string;
  save(take: Take): Promise<void>;
}

/** Everything that the session works, apart from the screen. */
export interface Devices {
  sound: SoundOwner;
  film(passAt: (index: number) => Pass | null, onPosition: (ms: number) => void): Sound;
  voice(text: string, options: { speed: number; silent: boolean; onWord(charIndex: number): void }): Sound;
  /** Plays a stored take, or a part of it. */
  recording(attemptId: string, range: TimeRange | null): Sound;
  /** Resolves to null when it was stopped before any sound arrived. */
  record(
    builder: TakeBuilder,
    onProgress: (take: Take) => void,
    signal: AbortSignal,
  ): Promise<Take | 'denied' | null>;

  /** Never rejects: null means that the typical pattern serves. */
  actorOf(line: Line): Promise<ActorWord[] | null>;
  /** Keeps background work off the engine until the returned function is called. */
  reserveEngine(): () => void;
  score(samples: Int16Array, reference: Reference): Promise<TakeResult>;

  newTake(target: Target): TakeSlot;
  samplesOf(attemptId: string): Promise<Int16Array>;
  saveResult(target: Target, attemptId: string, result: TakeResult): Promise<void>;
  /** Newest first. */
  listAttempts(target: Target): Promise<Attempt[]>;
  findAttempt(attemptId: string): Promise<AttemptDetail | null>;

  say(message: string): void;
  fail(failure: unknown): void;
}

/** What the screen gives the session, again whenever any of it changes. */
export interface Surroundings {
  /** The open line, then those that its sentence runs on into. */
  lines: Line[];
  /** The actor's reading of the open line, once it is known. */
  actor: ActorWord[] | null;
  /** Null when there is none to play. */
  film: Movie | null;
  loop: LoopMode;
  speed: number;
  /** Opens the next line for a hands-free run. Null where the run should end. */
  moveOn: (() => void) | null;
  /** The line opens with a hands-free run, as after a verdict has interrupted one. */
  opensHandsFree: boolean;
  devices: Devices;
}

/** What one activity sees of the session. Once the signal has aborted, what it reports is ignored. */
export interface Turn {
  signal: AbortSignal;
  /** These are read afresh, since a setting or the line's times can change in mid-loop. */
  surroundings(): Surroundings;
  state(): PracticeState;
  report(change: Partial<Pick<PracticeState, 'phase' | 'passes' | 'handsFreeTry'>>): void;
  /** Marks the written word that is being said. */
  light(position: number | null): void;
}
