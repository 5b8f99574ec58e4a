import type { Question } from '../../../src/engine/recogniser/judges/judge';
import type { Example } from './gather';

const feature = ({ features, values }: Example, name: string): number => values[features.indexOf(name)];

const WEIGHTINGS: Partial<Record<Question, (example: Example) => number>> = {
  isThisLine(example) {
    if (example.clip.startsWith('noise')) return 4;
    // A few words give little to go on, and learners say them badly far more often than they say others.
    if (!example.answer || feature(example, 'logLineWords') > Math.log(3)) return 1;
    return example.kind === 'missing' ? 15 : 5;
  },

  // Trials alter words far more often than learners do.
  isWellSaid: ({ kind }) => (kind === 'own' ? 1 : 0.3),

  isWrongSound(example) {
    const { kind, speech, answer } = example;
    // Experts let many accented sounds pass, whereas a native speaker's are surely right.
    if (kind === 'own') return { learner: 1, native: 2, word: 1.6 }[speech];
    if (!answer) return 1;
    // Dictation can be trusted in a sentence, but not of a word alone.
    if (speech !== 'word' && feature(example, 'isDictated')) return 4;
    const isDropped = !example.features.some((name, at) => name.startsWith('heard') && example.values[at]);
    // Fast native speech loses sounds too.
    if (isDropped) return 0.3;
    // Most real faults are the typical ones, though they are a quarter of those that can be made up.
    if (feature(example, 'logPrior') < 0) return kind === 'misread' && speech !== 'word' ? 0.4 : 1;
    const isAddedVowel = feature(example, 'heardVowel') > feature(example, 'expectedVowel');
    return isAddedVowel ? 25 : 3;
  },
};

/** How much an example counts in training. These are chosen, to make the trials' mix more like real practice. */
export const weightOf = (example: Example): number => WEIGHTINGS[example.question]?.(example) ?? 1;
