import { sumBy } from 'es-toolkit';

import type { Features } from '../judges/judge';
import type { Listening } from '../listening';
import { average, squash } from '../maths';
import { speechFrames } from './fit';
import { overallFeatures, type WordEvidence } from './words';

const gain = (words: WordEvidence[]): number => squash(average(words, ({ weight, prior }) => weight - prior));

/** The evidence that a take is an attempt at this line, from all of its words and those that were not missing. */
export function lineFeatures(listening: Listening, line: WordEvidence[], said: WordEvidence[]): Features {
  const { phones, dictated } = listening;
  const speech = speechFrames(phones).length;
  const covered = sumBy(said, ({ place }) => (place ? speechFrames(phones, place).length : 0));
  const wellFitted = said.filter(({ fit }) => fit.overPhones > -1.5);
  const phonesIn = (words: WordEvidence[]): number => sumBy(words, ({ sounds }) => sounds[0].length);
  return {
    ...overallFeatures(listening, said),
    lineGain: gain(line),
    saidGain: gain(said),
    lineLikeness: average(line, ({ likeness }) => likeness),
    lineFit: average(line, ({ fit }) => fit.overPhones),
    frameFit: average(said, ({ fit }) => fit.overFrames),
    need: squash(sumBy(said, ({ need }) => Math.max(-20, need)) / (1 + covered)),
    logDictatedExactly: Math.log1p(phonesIn(said.filter(({ likeness }) => likeness === 1))),
    logWellFitted: Math.log1p(phonesIn(wellFitted)),
    shareWellFitted: phonesIn(wellFitted) / phonesIn(line),
    shareSaid: said.length / line.length,
    shareOfSpeech: covered / (1 + speech),
    shareNames: average(line, ({ isName }) => Number(isName)),
    logSpeech: Math.log1p(speech),
    logDictatedRatio: Math.log((1 + dictated.length) / (1 + line.length)),
    dictatedWeight: average(dictated, ({ logProbability }) => squash(logProbability)),
  };
}
