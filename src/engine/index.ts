import { createScorer, typicalStress } from '../features/scoring';
import { parseWording } from '../features/wording';
import { studyActor } from './actor';
import { createRecogniser } from './recogniser';
import { dictateClip } from './sync/dictateClip';
import type { Engine, ReadModelFile } from './types';

/** Loads the models and joins the recogniser to the Scorer. `collectGarbage` is called now and then in a long take. */
export async function createEngine(readFile: ReadModelFile, collectGarbage?: () => void): Promise<Engine> {
  const recogniser = await createRecogniser(readFile, collectGarbage);
  const scorer = createScorer(recogniser.pronounce);
  return {
    async scoreTake({ samples, text, actor, playbackRate }) {
      const wording = parseWording(text);
      // Whatever was said, it was not a line that has nothing to say.
      if (wording.words.length === 0) return { outcome: 'different-line', transcript: '' };
      const recognition = await recogniser.recognise(samples, wording);
      if (recognition.outcome !== 'heard') return recognition;
      const score = scorer.score({ wording, heard: recognition.words, samples, actor, playbackRate });
      return { outcome: 'scored', transcript: recognition.transcript, ...score };
    },
    guideWords(text) {
      const wording = parseWording(text);
      return typicalStress(wording).map((stress, at) => {
        const usual = wording.readings.find(({ from, to }) => from === at && to === at + 1)?.spoken ?? [];
        const spoken = usual.flatMap((word) => recogniser.lookUp(word) ?? []);
        return { spoken: spoken.length === usual.length ? spoken : [], typicalStress: stress };
      });
    },
    studyActor: (clip) => studyActor(recogniser, clip),
    dictate: (clip) => dictateClip(recogniser, clip),
  };
}
