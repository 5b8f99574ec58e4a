import type { Question } from '../../../src/engine/recogniser/judges/judge';
import type { Example } from './gather';

const feature = ({ features, values }: Example, name: string): number => values[features.indexOf(name)];

const WEIGHTINGS: Partial<Record<Question, (example: Example) => number>> = {
  isThisLine(example) {
    if (example.clip.startsWith('noise')) return 4;
    // A learner who drills one word says it wrongly far more often than they say another.
    return example.answer && feature(example, 'logLineWords') === 0 ? 8 : 1;
  },

  // Trials alter words far more often than learners do.
  isWellSaid: ({ kind }) => (kind === 'own' ? 1 : 0.3),

  isWrongSound(example) {
    const { kind, speech, answer } = example;
    // Experts let many accented sounds pass, whereas a native speaker's are surely right.
    if (kind === 'own') return { learner: 0.5, native: 2.5, word: 1 }[speech];
    if (!answer) return 1;
    // Most real faults are the typical ones, though they are a quarter of those that can be made up.
    if (feature(example, 'logPrior') < 0) return kind === 'misread' && speech !== 'word' ? 0.4 : 1;
    const isAddedVowel = feature(example, 'heardVowel') > feature(example, 'expectedVowel');
    return isAddedVowel ? 10 : 3;
  },
};

/** How much an example counts in training. These are chosen, to make the trials' mix more like real practice. */
export const weightOf = (example: Example): number => WEIGHTINGS[example.question]?.(example) ?? 1;
