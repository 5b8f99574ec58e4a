import type { ReadModelFile, Recogniser } from '../types';
import judges from './judges/weights.json';
import { loadMoonshine } from './moonshine';
import { loadPhoneModel } from './phones/phoneModel';
import { dictate, type Models, recognise } from './recognise';
import { loadDictionary } from './sounds/dictionary';

/** Loads the speech models. The same code runs in Node and in the engine page's worker. */
export async function createRecogniser(readFile: ReadModelFile): Promise<Recogniser> {
  const models: Models = {
    moonshine: await loadMoonshine(readFile),
    phoneModel: await loadPhoneModel(await readFile('phone_model.onnx')),
    dictionary: await loadDictionary(readFile),
    judges,
  };
  return {
    recognise: (samples, wording) => recognise(samples, wording, models),
    locate: (samples, wording) => recognise(samples, wording, models),
    dictate: (samples) => dictate(samples, models),
    lookUp: (spelling) =>
      models.dictionary.lookUp(spelling).length > 0
        ? { spelling, phones: models.dictionary.soundsOf(spelling)[0] }
        : null,
    pronounce: (word) => models.dictionary.soundsOf(word).map((phones) => phones.join(' ')),
  };
}
