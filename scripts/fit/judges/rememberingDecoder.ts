import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { openWordDecoder, type WordDecoder } from '../../../src/engine/recogniser/moonshine';
import { type Clip, encode } from '../corpus/encode';
import type { Context } from '../stage';

/** The decoder's answers outlive a change to the phone model or the evidence, so they have their own part of the cache. */
const ANSWERS = { name: `${encode.name}-answers`, source: __filename };

/** Lends a decoder for a clip that works out only what it has never been asked before. */
export async function withRememberingDecoder<Result>(
  clip: Clip,
  { moonshine, fileOf }: Context,
  work: (openDecoder: (encoded: Float32Array) => WordDecoder) => Promise<Result>,
): Promise<Result> {
  const file = fileOf(ANSWERS, `${clip.id}.json`);
  const answers: Record<string, unknown> = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
  const remembering =
    <Question, Answer>(topic: string, ask: (question: Question) => Promise<Answer>) =>
    async (question: Question): Promise<Answer> =>
      (answers[`${topic} ${question}`] ??= await ask(question)) as Answer;

  const result = await work((encoded) => {
    const decoder = openWordDecoder(moonshine, encoded);
    const span = `${encoded.byteOffset}+${encoded.length}`;
    return {
      dictate: remembering(`dictate ${span}`, decoder.dictate),
      forcedScores: remembering(`forced ${span}`, decoder.forcedScores),
      languagePriors: remembering('prior', decoder.languagePriors),
    };
  });
  writeFileSync(file, JSON.stringify(answers));
  return result;
}
