import { clamp, sumBy } from 'es-toolkit';

import { pairBySound, type Pairing } from '../compare';
import type { Features } from '../judges/judge';
import type { Analysis } from '../analysis';
import { average, squash } from '../maths';
import { type DictatedWord, tokenise } from '../moonshine';
import { alignWords, type PlacedWord, SKIP_COST, STRAY_COST, WORST_FIT } from '../phones/align';
import type { SpokenWord } from '../readings';
import { around, gainBetween, measureFit, type PhoneFit, takeRating, tryBetween } from './fit';

/** A word that is listened for, and what Moonshine expects of it from the text alone. */
export interface ExpectedWord extends SpokenWord {
  prior: number;
}

/** What each model makes of one word. */
export interface WordEvidence extends ExpectedWord {
  /** Moonshine's log-probability of the word. */
  forced: number;
  /** What the dictation holds in its place, and how alike that sounds. */
  dictated: DictatedWord[];
  likeness: number;
  place: PlacedWord | null;
  fit: PhoneFit;
  /** How much worse the take fits without the word, in nats, by the tolerant networks and the native ones. */
  need: number;
  nativeNeed: number;
}

/** The evidence on a run of words. */
export interface Examination {
  words: WordEvidence[];
  pairings: Pairing[];
}

/** The dictated words of a pairing. */
export function dictatedIn({ dictated }: Analysis, { dictatedAt, dictatedCount }: Pairing): DictatedWord[] {
  return dictated.slice(dictatedAt, dictatedAt + dictatedCount);
}

/** Holds a run of words against the take. Unless all `wereSaid`, the alignment leaves out those that do not fit. */
export async function examine(
  analysis: Analysis,
  words: ExpectedWord[],
  wereSaid: boolean,
): Promise<Examination> {
  const { phones, dictionary } = analysis;
  const sounds = words.map((word) => word.sounds);
  const forcedScores = await analysis.forcedScores(words.map(({ spelling }) => spelling));
  const pairings = pairBySound(
    sounds,
    analysis.dictated.map(({ text }) => dictionary.soundsOf(text)),
  );
  // Even words that were said may be left out as a last resort, when the take is too short to hold them.
  const skipCost = wereSaid ? 100 * SKIP_COST : SKIP_COST;
  const { path } = alignWords(phones, sounds, { skipCost, strayCost: STRAY_COST });
  const placed = words.map((word, at) => ({ ...word, place: path[at].place }));

  const pairingOf = pairings.flatMap((pairing) => new Array<Pairing>(pairing.lineCount).fill(pairing));
  const evidence = placed.map((word, at): WordEvidence => {
    const { likeness } = pairingOf[at];
    const dictated = dictatedIn(analysis, pairingOf[at]);
    // A homophone or another spelling ("FBI", "icecream") is as good as the word itself.
    const asDictated = likeness === 1 ? sumBy(dictated, (it) => it.logProbability) : -Infinity;
    const present = tryBetween(phones, around(placed, at), [word.sounds], STRAY_COST);
    const absent = tryBetween(phones, around(placed, at), [], STRAY_COST);
    return {
      ...word,
      forced: Math.max(forcedScores[at], asDictated),
      dictated,
      likeness,
      fit: measureFit(phones, word.place ?? present.places[0]),
      need: present.score - absent.score || 0,
      nativeNeed: gainBetween(analysis.nativePhones, around(placed, at), word.sounds),
    };
  });
  return { words: evidence, pairings };
}

/** How a run of words went as a whole. */
export function overallFeatures({ phones }: Analysis, words: WordEvidence[]): Features {
  return {
    meanForced: average(words, ({ forced }) => squash(forced)),
    meanLikeness: average(words, ({ likeness }) => likeness),
    meanFit: average(words, ({ fit }) => fit.overPhones),
    meanNativeNeed: average(words, ({ nativeNeed }) => squash(nativeNeed)),
    meanBadlySaid: average(words, ({ fit }) => fit.badlySaid),
    pace: average(words, ({ fit }) => fit.logFramesAPhone),
    rating: takeRating(phones),
    logWords: Math.log1p(words.length),
  };
}

/** What the judges of missing words and of pronunciation are told of each word. */
export function wordFeatures(analysis: Analysis, words: WordEvidence[]): Features[] {
  const overall = overallFeatures(analysis, words);
  return words.map((word, at) => {
    const neighbours = [words[at - 1], words[at + 1]].filter(Boolean);
    return {
      ...overall,
      ...word.fit,
      forced: squash(word.forced),
      prior: squash(word.prior),
      likeness: word.likeness,
      isDictated: Number(word.likeness === 1),
      isUndictated: Number(word.dictated.length === 0),
      dictatedForced: squash(sumBy(word.dictated, (it) => it.logProbability)),
      need: squash(word.need),
      nativeNeed: squash(word.nativeNeed),
      nativeNeedAPhone: clamp(word.nativeNeed / word.sounds[0].length, WORST_FIT, -WORST_FIT),
      isUnplaced: Number(!word.place),
      logPhones: Math.log(word.sounds[0].length),
      logTokens: Math.log(tokenise(word.spelling).length),
      isName: Number(word.isName),
      isFirst: Number(at === 0),
      isLast: Number(at === words.length - 1),
      nextForced: squash(words[at + 1]?.forced ?? 0),
      previousForced: squash(words[at - 1]?.forced ?? 0),
      neighbourFit: average(neighbours, ({ fit }) => fit.overPhones),
      neighbourLikeness: average(neighbours, ({ likeness }) => likeness),
      neighboursUnplaced: average(neighbours, ({ place }) => Number(!place)),
    };
  });
}
