import { withoutStress } from '../../features/phones';
import type { ReadModelFile, Recogniser } from '../types';
import judges from './judges/weights.json';
import { loadMoonshine, openWordDecoder } from './moonshine';
import { loadPhoneModel } from './phones/phoneModel';
import { dictate, type Models, recognise } from './recognise';
import { loadDictionary } from './sounds/dictionary';

/** Loads the speech models. The same code runs in Node and in the engine page's worker. */
export async function createRecogniser(
  readFile: ReadModelFile,
  collectGarbage?: () => void,
): Promise<Recogniser> {
  const moonshine = await loadMoonshine(readFile, collectGarbage);
  const phoneModel = await loadPhoneModel(await readFile('phone_model.onnx'));
  const dictionary = await loadDictionary(readFile);
  const models: Models = {
    moonshine,
    phoneModel,
    dictionary,
    judges,
    collectGarbage,
    openDecoder: (encoded) => openWordDecoder(moonshine, encoded),
  };
  return {
    recognise: (samples, wording) => recognise(samples, 'take', wording, models),
    locate: (samples, wording) => recognise(samples, 'film', wording, models),
    dictate: (samples) => dictate(samples, models),
    lookUp(spelling) {
      const phones = dictionary.lookUp(spelling).at(0);
      return phones ? { spelling, phones } : null;
    },
    pronounce: (word) => dictionary.soundsOf(word).map((phones) => phones.map(withoutStress).join(' ')),
  };
}
