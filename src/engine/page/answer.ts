import { toByteArray } from 'base64-js';
import { proxy, type Remote, transfer } from 'comlink';

import type { CutMessage, EngineAnswers, EngineRequest } from '../../types/engineMessages';
import { decodeCut } from './decodeCut';
import { createFileReader } from './fileReader';
import { type DecodedCut, dictateCut, studyCut } from './hearFilm';
import { toFloatSamples } from './pcm';
import type { EngineWorker } from './worker';

type Handler<Type extends EngineRequest['type']> = (
  worker: Remote<EngineWorker>,
  request: Extract<EngineRequest, { type: Type }>,
) => Promise<EngineAnswers[Type]>;

const start: Handler<'start'> = async (worker, { fileUrls }) => {
  await worker.start(proxy(createFileReader(fileUrls)));
  return null;
};

const scoreTake: Handler<'scoreTake'> = (worker, { int16Base64, reference }) => {
  const samples = toFloatSamples(new Int16Array(toByteArray(int16Base64).buffer));
  return worker.scoreTake(transfer({ samples, ...reference }, [samples.buffer]));
};

const decode = async ({ cutBase64, startMs }: CutMessage): Promise<DecodedCut> => ({
  channels: await decodeCut(toByteArray(cutBase64)),
  startMs,
});

/** Turns a request's text back into audio, and has the worker answer it. */
export async function answer(
  worker: Remote<EngineWorker>,
  request: EngineRequest,
): Promise<EngineAnswers[keyof EngineAnswers]> {
  switch (request.type) {
    case 'start':
      return start(worker, request);
    case 'scoreTake':
      return scoreTake(worker, request);
    case 'guideWords':
      return worker.guideWords(request.text);
    case 'studyActor':
      return studyCut(worker, await decode(request), request.context);
    case 'dictate':
      return dictateCut(worker, await decode(request));
  }
}
