/** Named measurements of one thing that is to be judged. */
export type Features = Record<string, number>;

/** A network with one hidden layer of rectifiers, as `npm run fit` writes it. */
export interface JudgeWeights {
  features: string[];
  units: { weights: number[]; bias: number; output: number }[];
  bias: number;
}

/** The questions that are each put to a fitted judge. */
export type Question = 'isMissing' | 'isExtra' | 'isThisLine' | 'isSwapped' | 'isWellSaid';

/** One judge for each question. */
export type Judges = Record<Question, JudgeWeights>;

/** A judge's answer as log-odds: above 0 is yes. */
export function ask(judge: JudgeWeights, features: Features): number {
  const values = judge.features.map((name) => features[name]);
  let logOdds = judge.bias;
  for (const { weights, bias, output } of judge.units) {
    const activation = weights.reduce((total, weight, at) => total + weight * values[at], bias);
    logOdds += output * Math.max(0, activation);
  }
  return logOdds;
}
