import type { Judge, Question } from '../../../src/engine/recogniser/judges/judge';
import type { Stage } from '../stage';
import { gather } from './gather';
import { chooseThreshold, OPERATING_POINTS, summarise } from './operatingPoints';
import { crossValidate } from './training';

const QUESTIONS = Object.keys(OPERATING_POINTS) as Question[];

/** A judge, and how it did in cross-validation. */
export interface FittedJudge {
  question: Question;
  judge: Judge;
  saysYes: ReturnType<typeof summarise>;
}

/** Fits the judge of each question. */
export const fitJudges: Stage<FittedJudge> = {
  name: 'judges',
  source: __filename,
  jobs: QUESTIONS.length,
  async run(job, context) {
    const question = QUESTIONS[job];
    const point = OPERATING_POINTS[question];
    // The two judges of sounds learn from the same examples, differently weighted.
    const asked = question === 'isWrongSoundAlone' ? 'isWrongSound' : question;
    const examples = context
      .resultsOf(gather)
      .flat()
      .filter((example) => example.question === asked)
      .map((example) => ({ ...example, question }));
    const { judge, scored } = await crossValidate(examples);
    const threshold = chooseThreshold(scored, point);
    return {
      question,
      judge: { ...judge, threshold },
      saysYes: summarise(scored, threshold),
    };
  },
};
