/** Named measurements of one thing that is to be judged. */
export type Features = Record<string, number>;

/** A network with one hidden layer of rectifiers, as `npm run fit` writes it. */
export interface JudgeWeights {
  features: string[];
  units: { weights: number[]; bias: number; output: number }[];
  bias: number;
}

/** A judge, with the log-odds above which it says yes. */
export interface Judge extends JudgeWeights {
  threshold: number;
}

/** The questions that are each put to a fitted judge. */
export type Question =
  'isMissing' | 'isExtra' | 'isThisLine' | 'isWrongSound' | 'isWrongSoundAlone' | 'isWellSaid';

/** One judge for each question. */
export type Judges = Record<Question, Judge>;

/** The named features, in order. A judge that lacked one would answer no to everything, so that is an error. */
export function valuesOf(features: Features, names: string[]): number[] {
  return names.map((name) => {
    if (!Number.isFinite(features[name])) throw new Error(`The feature "${name}" is ${features[name]}.`);
    return features[name];
  });
}

/** Runs a judge on the values of its features. */
export function logOddsOf(judge: JudgeWeights, values: number[]): number {
  let logOdds = judge.bias;
  for (const { weights, bias, output } of judge.units) {
    const activation = weights.reduce((total, weight, at) => total + weight * values[at], bias);
    logOdds += output * Math.max(0, activation);
  }
  return logOdds;
}

/** A judge's log-odds, less its threshold: above 0 is yes. */
export const ask = (judge: Judge, features: Features): number =>
  logOddsOf(judge, valuesOf(features, judge.features)) - judge.threshold;
