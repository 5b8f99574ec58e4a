import type { ActorWord, CueInContext, Reference, TakeResult, WordGuide } from './scoring';
import type { Dictation } from './timing';

/** A few seconds of a film's audio, still compressed, and where they start in the film. */
export interface CutMessage {
  cutBase64: string;
  startMs: number;
}

/** What the app asks of the engine page, as JSON. It asks one thing at a time, and `start` first. */
export type EngineRequest =
  | { type: 'start'; fileUrls: Record<string, string> }
  | { type: 'scoreTake'; int16Base64: string; reference: Reference }
  | { type: 'guideWords'; text: string }
  | ({ type: 'studyActor'; context: CueInContext } & CutMessage)
  | ({ type: 'dictate' } & CutMessage);

/** The answer to each kind of request. */
export interface EngineAnswers {
  start: null;
  scoreTake: TakeResult;
  guideWords: WordGuide[];
  studyActor: ActorWord[] | null;
  dictate: Dictation;
}

/** What the engine page tells the app, as JSON. */
export type PageMessage =
  | { type: 'loaded' }
  | { type: 'answer'; value: EngineAnswers[keyof EngineAnswers] }
  /** The request's audio is at fault. The engine is well, and asking again would not help. */
  | { type: 'refused'; cause: string }
  /** The engine is at fault, and cannot be trusted until the page is loaded again. `detail` is for developers. */
  | { type: 'failed'; cause: string; detail?: string };

/** The page's global function, through which a phone's web view passes it a request. */
export const PAGE_INBOX = 'receiveFromApp';

/** A script that passes a request to the page. Quoted again, it is one string literal, whatever text it holds. */
export const inboxScript = (json: string): string => `${PAGE_INBOX}(${JSON.stringify(json)});true`;
