import { capitalize } from 'es-toolkit';

import type { Listening, WeighText } from '../../src/engine/recogniser/listening';
import {
  type Decoding,
  type DictatedWord,
  force,
  FRAME_MS,
  type Moonshine,
  transcribe,
} from '../../src/engine/recogniser/moonshine';
import type { PhoneModel } from '../../src/engine/recogniser/phones/phoneModel';
import type { Dictionary } from '../../src/engine/recogniser/sounds/dictionary';
import type { Cache } from './cache';
import type { Clip } from './clips';
import { readEncoding } from './encodings';

/** What the fit works with. */
export interface Workshop {
  moonshine: Moonshine;
  dictionary: Dictionary;
  cache: Cache;
}

interface Answers {
  dictated?: DictatedWord[];
  weights: Record<string, number[]>;
  priors: Record<string, number[]>;
}

/** Listens to a clip as the app does, but asks the decoder only what it has never been asked before. */
export async function withListening<Result>(
  clip: Clip,
  phoneModel: PhoneModel,
  { moonshine, dictionary, cache }: Workshop,
  work: (listening: Listening) => Promise<Result>,
): Promise<Result> {
  const name = `${clip.id}.answers`;
  const answers: Answers = cache.has(name) ? cache.read(name) : { weights: {}, priors: {} };
  const encoding = readEncoding(clip, cache);
  const phones = await phoneModel(encoding);
  const decoding = await moonshine.decode(encoding);
  const remembering =
    (known: Answers['weights'], source: Decoding): WeighText =>
    async (spellings) =>
      (known[`:${spellings.join(' ')}`] ??= await force(source, spellings));

  answers.dictated ??= await transcribe(
    decoding,
    (phones.frameCount * FRAME_MS) / 1000,
    capitalize(clip.words.join(' ')),
  );
  const weigh = remembering(answers.weights, decoding);
  const expect = remembering(answers.priors, moonshine.imagine());
  const result = await work({ dictated: answers.dictated, phones, weigh, expect, dictionary });
  cache.write(name, answers);
  return result;
}
