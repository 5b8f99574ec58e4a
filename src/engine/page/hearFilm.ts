import type { ActorWord, CueInContext } from '../../types/scoring';
import type { Dictation } from '../../types/timing';
import type { Engine } from '../types';
import { dialogueMixes } from './dialogue';

/** A decoded cut of a film, and the film's time at its first sample. */
export interface DecodedCut {
  channels: Float32Array[];
  startMs: number;
}

/** Studies a line in the first mix of a cut that says it. */
export async function studyCut(
  engine: Pick<Engine, 'studyActor'>,
  { channels, startMs }: DecodedCut,
  context: CueInContext,
): Promise<ActorWord[] | null> {
  for (const samples of dialogueMixes(channels)) {
    const words = await engine.studyActor({ ...context, samples, startMs });
    if (words) return words;
  }
  return null;
}

/** Takes dictation of the first mix of a cut that has words in it. */
export async function dictateCut(
  engine: Pick<Engine, 'dictate'>,
  { channels, startMs }: DecodedCut,
): Promise<Dictation> {
  let isSilent = true;
  for (const samples of dialogueMixes(channels)) {
    const dictation = await engine.dictate({ samples, startMs });
    if (dictation.words.length > 0) return dictation;
    isSilent &&= dictation.isSilent;
  }
  return { words: [], isSilent };
}
