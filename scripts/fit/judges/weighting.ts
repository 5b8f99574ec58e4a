import { countBy } from 'es-toolkit';

import type { Question } from '../../../src/engine/recogniser/judges/judge';
import type { Example } from './gather';

type Weighting = (example: Example) => number;

/** What all the made-up cases of one of the commonest faults count for together. */
const COMMONEST_FAULT_WEIGHT = 900;
/** Keeps a fault of which there are only a few cases from resting on them. */
const SMOOTHING_CASES = 20;

const feature = ({ features, values }: Example, name: string): number => values[features.indexOf(name)];
const priorOf = (example: Example): number => Math.exp(feature(example, 'logPrior'));

/** A suspect's fault, as in "expectedTH heardS". A vowel at a word's end is counted apart from one inside it. */
const faultOf = ({ kind, features, values }: Example): string =>
  kind === 'vowel'
    ? kind
    : features.filter((name, at) => values[at] && /^(expected|heard)[A-Z]+$/.test(name)).join(' ');

/** Learners are the hard cases, and a trial with one wrong sound says little about which words were said. */
const presence: Weighting = ({ speech, kind }) =>
  (speech === 'learner' ? 2 : 1) * (kind === 'misread' || kind === 'near' ? 0.3 : 1);

const thisLine: Weighting = (example) => {
  if (example.clip.startsWith('noise')) return 4;
  // A few words give little to go on, and learners say them badly far more often than they say others.
  const isShort = example.answer && feature(example, 'logLineWords') <= Math.log(3);
  return presence(example) * (isShort ? (example.kind === 'missing' ? 15 : 5) : 1);
};

/** Trials alter words far more often than learners do, and a lone word's near miss is left to the judge of sounds. */
const wellSaid: Weighting = ({ kind, speech }) => (kind === 'own' ? 1 : speech === 'word' ? 0.05 : 0.3);

/** Faults are made up as often as their sounds occur. This counts each as often as Korean learners make it. */
function wrongSound(examples: Example[]): Weighting {
  const cases = countBy(
    examples.filter(({ answer, kind, speech }) => answer && kind !== 'own' && speech !== 'word'),
    faultOf,
  );
  return (example) => {
    const { kind, speech, answer } = example;
    if (speech === 'word') return 0.2;
    // Experts let many accented sounds pass, whereas a native speaker's are surely right.
    if (kind === 'own') return answer ? 4 : speech === 'native' ? 3 : 1;
    if (!answer) return 0.5;
    const isAddedVowel = feature(example, 'heardVowel') > feature(example, 'expectedVowel');
    const total = COMMONEST_FAULT_WEIGHT * priorOf(example) ** 2 * (isAddedVowel ? 3 : 1);
    // However unusual the fault, dictation can be trusted in a sentence.
    const least = feature(example, 'isDictated') ? 4 : 0.15;
    return Math.max(least, total / (cases[faultOf(example)] + SMOOTHING_CASES));
  };
}

/** A word that is drilled alone is held to every sound. */
const wrongSoundAlone: Weighting = (example) => {
  const { kind, speech, answer } = example;
  const share = speech === 'word' ? 1 : 0.3;
  if (!answer) return share * (kind === 'own' ? 2 : 0.5);
  const isVowelSwap = feature(example, 'heardVowel') && feature(example, 'expectedVowel');
  // Native accents differ most in their vowels, so only the pairs that Korean merges count for much.
  const vowelWeight = priorOf(example) > 0.4 ? 12 : 0.05;
  const otherWeight = priorOf(example) > 0.1 ? 1 : 0.4;
  return share * (kind === 'near' ? 2 : 1) * (isVowelSwap ? vowelWeight : otherWeight);
};

const WEIGHTINGS: Record<Question, (examples: Example[]) => Weighting> = {
  isThisLine: () => thisLine,
  isMissing: () => presence,
  isExtra: () => presence,
  isWellSaid: () => wellSaid,
  isWrongSound: wrongSound,
  isWrongSoundAlone: () => wrongSoundAlone,
};

/** How much each example counts in training. These are chosen, to make the trials' mix more like real practice. */
export const weightsOf = (examples: Example[]): number[] =>
  examples.map(WEIGHTINGS[examples[0].question](examples));
