import type { Judges } from '../../src/engine/recogniser/judges/judge';
import { loadPhoneModel } from '../../src/engine/recogniser/phones/phoneModel';
import { parseWording } from '../../src/features/wording';
import { type Clip, readVocabulary } from './clips';
import { hasEncoding, storeEncoding } from './encodings';
import { drawLessons, type Lesson } from './lessons';
import { phoneModelFile } from './phoneModelFile';
import { type PhoneNetwork, trainPhoneNetwork } from './phoneTraining';
import { withListening, type Workshop } from './storedListening';
import { TrialMaker } from './trials';

/** A slow part of the fit, for one fold. Folds run side by side, and leave their results in the cache. */
type Step = (fold: number, clips: Clip[], workshop: Workshop) => Promise<void>;

const encode: Step = async (fold, clips, { moonshine, cache }) => {
  for (const clip of clips) if (clip.fold === fold) await storeEncoding(clip, moonshine, cache);
};

const learnPhones: Step = async (fold, clips, { cache }) => {
  if (cache.has(`network-${fold}`)) return;
  const others = clips.filter((clip) => clip.fold !== fold && hasEncoding(clip, cache));
  cache.write(`network-${fold}`, await trainPhoneNetwork(others, `fold ${fold}`, cache));
};

const gatherLessons: Step = async (fold, clips, workshop) => {
  const { dictionary, cache } = workshop;
  const phoneModel = await loadPhoneModel(phoneModelFile([cache.read<PhoneNetwork>(`network-${fold}`)]));
  const judges = cache.read<Partial<Judges>>(`judges-${fold}`);
  const maker = new TrialMaker(clips, await readVocabulary(), dictionary);
  const lessons: Lesson[] = [];
  for (const clip of clips) {
    const trials = clip.fold === fold && hasEncoding(clip, cache) ? maker.trialsOf(clip) : [];
    if (trials.length === 0) continue;
    await withListening(clip, phoneModel, workshop, async (listening) => {
      for (const trial of trials) {
        const wording = parseWording(maker.textOf(trial));
        if (wording.words.length !== trial.words.length) continue;
        lessons.push(...(await drawLessons(trial, wording, listening, judges)));
      }
    });
  }
  cache.write(`lessons-${fold}`, lessons);
};

/** The steps, by the name that a child process is given. */
export const STEPS = { encode, learnPhones, gatherLessons };
