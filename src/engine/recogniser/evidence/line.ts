import { sumBy } from 'es-toolkit';

import type { Features } from '../judges/judge';
import type { Analysis } from '../analysis';
import { average, squash } from '../maths';
import { likelihoodIn } from '../phones/likelihood';
import { speechFrames } from './fit';
import { examine, overallFeatures, type WordEvidence } from './words';

const gain = (words: WordEvidence[]): number => squash(average(words, ({ forced, prior }) => forced - prior));

/** The evidence that a take is an attempt at this line. */
export async function lineFeatures(analysis: Analysis, line: WordEvidence[]): Promise<Features> {
  const placed = line.filter(({ place }) => place);
  const said = placed.length < line.length ? (await examine(analysis, placed, true)).words : line;
  const { phones, nativePhones, dictated, dictionary } = analysis;
  const likelihood = likelihoodIn(nativePhones, { start: 0, end: phones.frameCount });
  const nativeFit = likelihood(line.flatMap(({ sounds }) => sounds[0]));
  const dictatedPhones = dictated.flatMap(({ text }) => dictionary.soundsOf(text)[0]);
  const speech = speechFrames(phones).length;
  const covered = sumBy(said, ({ place }) => (place ? speechFrames(phones, place).length : 0));
  const wellFitted = said.filter(({ fit }) => fit.overPhones > -1.5);
  const phonesIn = (words: WordEvidence[]): number => sumBy(words, ({ sounds }) => sounds[0].length);
  return {
    ...overallFeatures(analysis, said),
    lineGain: gain(line),
    saidGain: gain(said),
    lineLikeness: average(line, ({ likeness }) => likeness),
    lineFit: average(line, ({ fit }) => fit.overPhones),
    frameFit: average(said, ({ fit }) => fit.overFrames),
    need: squash(sumBy(said, ({ need }) => Math.max(-20, need)) / (1 + covered)),
    lineNativeNeed: average(line, ({ nativeNeed }) => squash(nativeNeed)),
    nativeFit: squash(nativeFit / phonesIn(line)),
    dictatedContrast: squash(likelihood(dictatedPhones) - nativeFit || 0),
    logDictatedExactly: Math.log1p(phonesIn(said.filter(({ likeness }) => likeness === 1))),
    logWellFitted: Math.log1p(phonesIn(wellFitted)),
    shareWellFitted: phonesIn(wellFitted) / phonesIn(line),
    shareSaid: said.length / line.length,
    shareOfSpeech: covered / (1 + speech),
    shareNames: average(line, ({ isName }) => Number(isName)),
    logLineWords: Math.log(line.length),
    logSpeech: Math.log1p(speech),
    logDictatedRatio: Math.log((1 + dictated.length) / (1 + line.length)),
    dictatedForced: average(dictated, ({ logProbability }) => squash(logProbability)),
  };
}
