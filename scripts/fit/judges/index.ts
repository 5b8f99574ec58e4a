import type { JudgeWeights, Question } from '../../../src/engine/recogniser/judges/judge';
import type { Stage } from '../stage';
import { gather } from './gather';
import { chooseThreshold, OPERATING_POINTS, summarise } from './operatingPoints';
import { crossValidate } from './training';

const QUESTIONS = Object.keys(OPERATING_POINTS) as Question[];

/** A judge whose log-odds are above 0 at its operating point, and how it did in cross-validation. */
export interface FittedJudge {
  question: Question;
  judge: JudgeWeights;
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
    const examples = context
      .resultsOf(gather)
      .flat()
      .filter((example) => example.question === question);
    const { judge, scored } = await crossValidate(examples);
    const threshold = chooseThreshold(scored, point);
    return {
      question,
      judge: { ...judge, bias: judge.bias - threshold },
      saysYes: summarise(scored, threshold),
    };
  },
};
