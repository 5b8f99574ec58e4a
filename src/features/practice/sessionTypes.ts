import type { Score, TimeRange } from '../../types/scoring';
import type { Watched } from '../store';
import type { ResultsState } from './results';
import type { AroundWord, Scope, Target } from './target';
import type { PracticeState, Speaker, Surroundings } from './types';

/** All that a screen draws. A new target comes with its results, so its card is laid out only once. */
export interface PracticeView extends PracticeState {
  results: ResultsState;
}

/** One visit to Practice. Screens draw its view and send it these events. */
export interface PracticeSession {
  view: Watched<PracticeView>;
  /** The written word that is being said. It changes too often to be part of `view`. */
  litWord: Watched<number | null>;
  /** One written word of the target, and the other things around it that can be practised. */
  aroundWord(position: number): AroundWord;

  /** Opens the first line. */
  begin(): void;
  /** Follows the screen: to another line, or to new times, settings or devices for this one. */
  update(surroundings: Surroundings): void;
  practise(scope: Scope): void;

  listen(speaker: Speaker): void;
  /** Starts one take or a hands-free run, or ends whichever is running. */
  toggleRecording(handsFree: boolean): void;
  startHandsFree(): void;
  /** Ends a take or a hands-free run, as any control does. A loop goes on. */
  interrupt(): void;
  stop(): void;

  showAttempt(attemptId: string): void;
  scoreAgain(attemptId: string): void;
  playTake(attemptId: string): void;
  /** Plays the target, and then the take. */
  compare(attemptId: string, score: Score): void;
  playWord(word: Target, speaker: Speaker): void;
  playOwnWord(attemptId: string, window: TimeRange): void;
}
