import { range, sumBy } from 'es-toolkit';

import type { Features } from '../judges/judge';
import type { Analysis } from '../analysis';
import { average, squash } from '../maths';
import type { DictatedWord } from '../moonshine';
import { alignWords, LEAST_PAUSE_FRAMES } from '../phones/align';
import type { PhoneScores } from '../phones/phoneScores';
import { editsOf } from '../sounds/edits';
import { gainBetween, measureFit, type Sides, speechFrames, tryBetween } from './fit';
import { dictatedIn, type Examination, overallFeatures } from './words';

/** Stray speech is looked for twice: where it fits a little better than the line, and where it fits far better. */
const STRAY_COSTS = { loose: 1, strict: 2.5 };
/** In frames. A longer one is a hesitation, and an extra. */
const LONGEST_ADDED_SOUND = 12;
/** What an extra sound is called when Moonshine made no word of it. */
const FILLER: DictatedWord = { text: 'uh', logProbability: -10 };
/** The words that most often slip in, and that dictation most often overlooks. */
const LITTLE_WORDS = 'a the to is it in of and i you'.split(' ');

/** The gap before one of the line's words, or after the last. */
export interface Gap {
  /** What was said there, if anything was. A vowel added to the word before is that word's fault. */
  words: string[];
  features: Features;
}

/** Dictated words that may belong in a gap: those that match nothing, or else the near edge of a poor match. */
function findSpareWords(
  analysis: Analysis,
  { pairings }: Examination,
  at: number,
): { unmatched: DictatedWord[]; spare: DictatedWord[] } {
  const unmatched = pairings
    .filter(({ lineAt, lineCount }) => lineAt === at && lineCount === 0)
    .flatMap((pairing) => dictatedIn(analysis, pairing));
  const edges = pairings
    .filter(
      ({ lineAt, lineCount, likeness }) =>
        lineCount > 0 && likeness < 1 && [lineAt, lineAt + lineCount].includes(at),
    )
    .sort((a, b) => b.dictatedCount - a.dictatedCount || a.likeness - b.likeness)
    .flatMap((pairing) => dictatedIn(analysis, pairing).at(pairing.lineAt === at ? 0 : -1) ?? []);
  return { unmatched, spare: unmatched.length > 0 ? unmatched : [edges[0] ?? FILLER] };
}

/** How well a gap aligns as one short sound that runs on from the word before it: "desk-uh", "time-s". */
function addedSoundScore(phones: PhoneScores, sides: Sides): number {
  const word = sides[0].at(-1)?.place;
  if (!word) return -Infinity;
  const endings = editsOf([word.phones[word.phones.length - 1].phone]).flatMap(({ expected, heard }) =>
    !expected && heard ? [[heard]] : [],
  );
  const {
    score,
    places: [sound],
  } = tryBetween(phones, sides, [endings]);
  const runsOn = sound && sound.start - word.end < LEAST_PAUSE_FRAMES;
  return runsOn && sound.end - sound.start <= LONGEST_ADDED_SOUND ? score : -Infinity;
}

/** The evidence that something was added in each gap of a run of words. */
export function examineGaps(analysis: Analysis, examination: Examination): Gap[] {
  const { phones, nativePhones, dictionary } = analysis;
  const littleWords = LITTLE_WORDS.map((word) => dictionary.soundsOf(word)[0]);
  const { words } = examination;
  const overall = overallFeatures(analysis, words);
  const sounds = words.map((word) => word.sounds);
  const [loose, strict] = [STRAY_COSTS.loose, STRAY_COSTS.strict].map((strayCost) => {
    const { strays } = alignWords(phones, sounds, { strayCost });
    return (at: number): number =>
      Math.log1p(sumBy(strays, (stray) => (stray.node === at ? speechFrames(phones, stray).length : 0)));
  });
  // Talk that goes on faintly elsewhere in the take is likely to be what fills a gap too.
  const takeFaint = Math.log1p(
    phones.faint.filter((isFaint, frame) => isFaint && phones.speechFit(frame) === 0).length,
  );

  return range(words.length + 1).map((at) => {
    const { unmatched, spare } = findSpareWords(analysis, examination, at);
    const sides: Sides = [words.slice(0, at), words.slice(at)];
    const spareSounds = spare.map(({ text }) => dictionary.soundsOf(text));
    const filled = tryBetween(phones, sides, spareSounds);
    const empty = tryBetween(phones, sides, []);
    const spareFits = filled.places.map((place) => measureFit(phones, place));
    const spareFrames = filled.places.flatMap((place) =>
      place ? phones.faint.slice(place.start, place.end) : [],
    );
    const [previous, next] = [words.at(at > 0 ? at - 1 : Infinity), words.at(at)];
    const neighbours = [previous, next].flatMap((word) => word ?? []);
    const room = { start: previous?.place?.end ?? 0, end: next?.place?.start ?? phones.frameCount };
    const features = {
      ...overall,
      looseStray: loose(at),
      strictStray: strict(at),
      straysNearby: loose(at - 1) + loose(at + 1),
      speechBetween: Math.log1p(speechFrames(phones, room).length),
      unmatched: Math.min(2, unmatched.length),
      isFiller: Number(spare[0] === FILLER),
      spareForced: average(spare, ({ logProbability }) => squash(logProbability)),
      spareGain: squash(filled.score - empty.score || 0),
      nativeSpareGain: squash(gainBetween(nativePhones, sides, [spareSounds.flatMap(([first]) => first)])),
      littleWordGain: squash(gainBetween(nativePhones, sides, littleWords)),
      spareFit: average(spareFits, (fit) => fit.overPhones),
      spareFaint: average(spareFrames, Number),
      takeFaint,
      sparePace: average(spareFits, (fit) => fit.logFramesAPhone),
      logSparePhones: Math.log(sumBy(spareSounds, ([first]) => first.length)),
      misfit: squash(empty.score),
      nextForced: squash(next?.forced ?? 0),
      nextPrior: squash(next?.prior ?? 0),
      previousForced: squash(previous?.forced ?? 0),
      neighbourLikeness: Math.min(1, ...neighbours.map(({ likeness }) => likeness)),
      neighbourFit: Math.min(0, ...neighbours.map(({ fit }) => fit.overPhones)),
      neighbourFrameFit: Math.min(0, ...neighbours.map(({ fit }) => fit.overFrames)),
      neighbourPace: Math.max(0, ...neighbours.map(({ fit }) => fit.logFramesAPhone)),
      besideName: Number(neighbours.some(({ isName }) => isName)),
      isFirst: Number(!previous),
      isLast: Number(!next),
    };
    const anySpeech = tryBetween(phones, sides, [], STRAY_COSTS.loose);
    const isAddedSound = addedSoundScore(phones, sides) >= Math.max(filled.score, anySpeech.score);
    return { words: isAddedSound ? [] : spare.map(({ text }) => text), features };
  });
}
