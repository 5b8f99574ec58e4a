import { clamp, groupBy, mean, sumBy, uniqBy } from 'es-toolkit';

import { isVowel } from '../../../features/phones';
import type { Analysis } from '../analysis';
import type { Features } from '../judges/judge';
import { average, squash } from '../maths';
import { type PlacedWord, WORST_FIT } from '../phones/align';
import { SLACK_FRAMES } from '../phones/likelihood';
import { MARKED, type PhoneScores, type Span } from '../phones/phoneScores';
import { applyEdit } from '../sounds/edits';
import { identityFeatures, likeness, mannerFeatures, type Phones } from '../sounds/phones';
import { around, meanOutput, phoneTrack, takeRating, tryBetween } from './fit';
import { likelihoodInRoom, oddsOf, type Rival, roomAround, searchRivals } from './rivals';
import type { WordEvidence } from './words';

/** How many of a word's sounds are put to the judge. */
const SUSPECTS_A_WORD = 3;
/** The odds, in nats, that stand for having no rival at all. */
const NO_RIVAL = -12;

/** A sound that may have been wrong. */
export interface SuspectSound extends Rival {
  /** The chance that it went wrong in just this way, if it did at all. */
  certainty: number;
  /** The dictation has the very word that this makes: "lice" for "rice". */
  isDictated: boolean;
  features: Features;
}

/** How one word fares against native speakers' sounds. */
export interface SoundEvidence {
  suspects: SuspectSound[];
  /** How much better the dictated words fit its frames than its own phones do, in nats. */
  dictatedContrast: number;
  features: Features;
}

/** The frames of the edited sound. A dropped one has none, so the two on either side of its place serve. */
function framesOf({ edit }: Rival, { phones, start, end }: PlacedWord): Span {
  if (edit.heard) return phones[edit.at];
  const boundary = phones.at(edit.at)?.start ?? end;
  return { start: Math.max(start, boundary - 1), end: Math.min(end, boundary + 1) };
}

/** The native network reports a phone in a frame or two, somewhere about its span. */
function peakOf(scores: PhoneScores, phone: string, { start, end }: Span): number {
  const reach = {
    start: Math.max(0, start - SLACK_FRAMES),
    end: Math.min(scores.frameCount, end + SLACK_FRAMES),
  };
  return Math.max(...phoneTrack(scores, phone, reach));
}

/** The likeliest of the ways in which one sound may have gone wrong, and its share of their odds. */
function likeliestOf(rivals: Rival[]): { rival: Rival; certainty: number } {
  // The network is overconfident about sounds that lie between English ones, so the prior counts twice.
  const chanceOf = (rival: Rival): number => Math.exp(oddsOf(rival) - oddsOf(rivals[0])) * rival.edit.prior;
  const ways = uniqBy(rivals, ({ edit }) => edit.heard).sort((a, b) => chanceOf(b) - chanceOf(a));
  return { rival: ways[0], certainty: chanceOf(ways[0]) / sumBy(ways, chanceOf) };
}

function kindFeatures({ edit, phones }: Rival): Features {
  const { at, expected, heard, prior } = edit;
  const next = phones.at(expected ? at + 1 : at);
  return {
    ...mannerFeatures('expected', expected),
    ...mannerFeatures('heard', heard),
    ...identityFeatures('expected', expected),
    ...identityFeatures('heard', heard),
    logPrior: Math.log(prior),
    isInitial: Number(at === 0),
    isFinal: Number(!next),
    isBeforeStress: Number(!!next?.endsWith('1')),
    logPhones: Math.log(phones.length),
  };
}

function examineWord(analysis: Analysis, words: WordEvidence[], at: number): SoundEvidence {
  const { phones, nativePhones, dictionary } = analysis;
  const word = words[at];
  const placeOf = (sounds: Phones[]): PlacedWord | null =>
    word.place && tryBetween(phones, around(words, at), [sounds]).places[0];
  const peaks = word.place?.phones.map((span) => peakOf(nativePhones, span.phone, span)) ?? [WORST_FIT];
  const summarise = (suspects: SuspectSound[], fit: number, dictatedContrast: number): SoundEvidence => ({
    suspects,
    dictatedContrast,
    features: {
      nativeFit: squash(fit),
      nativePhones: mean(peaks),
      nativeWorstPhone: Math.min(...peaks),
      firstRival: squash(suspects[0] ? oddsOf(suspects[0]) : NO_RIVAL),
      secondRival: squash(suspects[1] ? oddsOf(suspects[1]) : NO_RIVAL),
      tolerantRival: Math.max(squash(NO_RIVAL), ...suspects.map(({ features }) => features.tolerantContrast)),
      dictatedContrast: squash(dictatedContrast),
    },
  });
  const isSoundedOut = word.isName && dictionary.lookUp(word.text).length === 0;
  if (!word.place || isSoundedOut || word.written === null) return summarise([], 0, 0);

  const room = roomAround(word.place, words, phones.frameCount);
  const [native, tolerant] = [nativePhones, phones].map((scores) => likelihoodInRoom(scores, room));
  const [ownNative, ownTolerant] = [native, tolerant].map((likelihood) =>
    Math.max(...word.sounds.map(likelihood)),
  );
  const dictatedSounds =
    word.likeness < 1 && word.dictated.length > 0
      ? [word.dictated.flatMap(({ text }) => dictionary.soundsOf(text)[0])]
      : [];
  // A name's vowels have no one right way to be said, so only the commonest faults of its consonants count.
  const rivals = searchRivals(word, room, native).filter(
    ({ edit }) => !word.isName || (edit.prior === 1 && !isVowel(edit.expected ?? '')),
  );
  const slots = Object.values(groupBy(rivals, ({ edit }) => `${edit.at} ${!edit.expected}`));
  const suspects = slots.slice(0, SUSPECTS_A_WORD).flatMap((slot): SuspectSound[] => {
    const { rival, certainty } = likeliestOf(slot);
    const { expected, heard } = rival.edit;
    const edited = applyEdit(rival.phones, rival.edit);
    const place = placeOf([edited]);
    if (!place) return [];
    const span = framesOf(rival, place);
    const isDictated = likeness([edited], dictatedSounds) === 1;
    const features = {
      ...kindFeatures(rival),
      contrast: squash(rival.contrast),
      odds: clamp(oddsOf(rival), NO_RIVAL, -NO_RIVAL),
      certainty,
      behindFirst: squash(oddsOf(slots[0][0]) - oddsOf(rival)),
      tolerantContrast: squash(tolerant(edited) - ownTolerant),
      expectedPeak: expected ? peakOf(nativePhones, rival.phones[rival.edit.at], span) : 0,
      heardPeak: heard ? peakOf(nativePhones, heard, span) : 0,
      logFrames: Math.log(span.end - span.start),
      marked: meanOutput(phones, MARKED, span),
      rivalFit: squash(native(edited)),
      pace: word.fit.logFramesAPhone,
      isDictated: Number(isDictated),
      isAfterPause: Number(!room.touching.before),
      isBeforePause: Number(!room.touching.after),
    };
    return [{ ...rival, certainty, isDictated, features }];
  });
  return summarise(
    suspects,
    ownNative,
    average(dictatedSounds, (sounds) => native(sounds) - ownNative || 0),
  );
}

/** Holds each word's sounds against their rivals. */
export function examineSounds(analysis: Analysis, words: WordEvidence[]): SoundEvidence[] {
  const evidence = words.map((_, at) => examineWord(analysis, words, at));
  const overall = {
    meanNativeFit: average(evidence, ({ features }) => features.nativePhones),
    rating: takeRating(analysis.phones),
    isAlone: Number(words.length === 1),
  };
  for (const { features } of [...evidence, ...evidence.flatMap(({ suspects }) => suspects)]) {
    Object.assign(features, overall);
  }
  return evidence;
}
