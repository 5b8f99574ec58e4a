import { range, sum } from 'es-toolkit';

import { isVowel } from '../../../features/phones';
import { average } from '../maths';
import { alignWords, type PlacedWord, WORST_FIT } from '../phones/align';
import { likelihoodIn } from '../phones/likelihood';
import { BADLY_SAID, MARKED, type PhoneScores, type Span, TAKE_RATING } from '../phones/phoneScores';
import { classOf, type Phones, SILENCE } from '../sounds/phones';

/** How well the frames of a word bear out its phones. Log-probabilities, so 0 is best. */
export interface PhoneFit {
  overFrames: number;
  /** Each phone judged by its best frame, which forgives loose boundaries. */
  overPhones: number;
  worstPhone: number;
  vowels: number;
  /** The phone model's own log-odds that the word was badly said. */
  badlySaid: number;
  /** Its log-odds that experts would mark the word's worst sound. */
  marked: number;
  logFramesAPhone: number;
}

const NO_FIT: PhoneFit = {
  overFrames: WORST_FIT,
  overPhones: WORST_FIT,
  worstPhone: WORST_FIT,
  vowels: WORST_FIT,
  badlySaid: 0,
  marked: 0,
  logFramesAPhone: 0,
};

/** A phone's log-probability in each frame of a span. */
export function phoneTrack(scores: PhoneScores, phone: string, { start, end }: Span): number[] {
  return range(start, end).map((frame) => Math.max(WORST_FIT, scores.logProbability(frame, classOf(phone))));
}

/** The mean of one of the phone model's outputs over a span. */
export function meanOutput(scores: PhoneScores, output: number, { start, end }: Span): number {
  return average(range(start, end), (frame) => scores.output(frame, output));
}

/** Measures a word where it was placed. */
export function measureFit(scores: PhoneScores, place: PlacedWord | null): PhoneFit {
  if (!place) return NO_FIT;
  const frames = range(place.start, place.end);
  const tracks = place.phones.map((span) => phoneTrack(scores, span.phone, span));
  const peaks = tracks.map((track) => Math.max(...track));
  const vowelTracks = tracks.filter((_, at) => isVowel(place.phones[at].phone));
  return {
    overFrames: sum(tracks.flat()) / frames.length,
    overPhones: sum(peaks) / peaks.length,
    worstPhone: Math.min(...peaks),
    vowels: average(vowelTracks.flat(), (value) => value),
    badlySaid: meanOutput(scores, BADLY_SAID, place),
    marked: Math.max(...place.phones.map((span) => meanOutput(scores, MARKED, span))),
    logFramesAPhone: Math.log(frames.length / peaks.length),
  };
}

/** The frames of a span, or of the whole take, in which the nearest voice is likely to be speaking. */
export function speechFrames(
  scores: PhoneScores,
  span: Span = { start: 0, end: scores.frameCount },
): number[] {
  return range(span.start, span.end).filter(
    (frame) => !scores.faint[frame] && scores.logProbability(frame, SILENCE) < -Math.LN2,
  );
}

/** The phone model's own rating of a whole take, as log-odds. */
export function takeRating(scores: PhoneScores): number {
  return average(speechFrames(scores), (frame) => scores.output(frame, TAKE_RATING));
}

/** A word with its pronunciations and, if it was found, its place. */
interface Neighbour {
  sounds: Phones[];
  place: PlacedWord | null;
}

/** The words before and after some place in a line. */
export type Sides = [Neighbour[], Neighbour[]];

/** The nearest placed word on each side, if there is one, and the frames from the first to the second. */
function nearest([before, after]: Sides, frameCount: number): [...Sides, Span] {
  const previous = before.filter(({ place }) => place).slice(-1);
  const next = after.filter(({ place }) => place).slice(0, 1);
  return [previous, next, { start: previous[0]?.place?.start ?? 0, end: next[0]?.place?.end ?? frameCount }];
}

/** How much likelier the frames between two words are with one of some pronunciations than with nothing, in nats. */
export function gainBetween(scores: PhoneScores, sides: Sides, sounds: Phones[]): number {
  const [previous, next, span] = nearest(sides, scores.frameCount);
  const [before, after] = [previous, next].map(
    ([word]) => word?.place?.phones.map(({ phone }) => phone) ?? [],
  );
  const likelihood = likelihoodIn(scores, span);
  const [empty, ...filled] = [[], ...sounds].map((phones) => likelihood([...before, ...phones, ...after]));
  return Math.max(...filled) - empty || 0;
}

/** Aligns some words in the room between the nearest placed words, which may give way. */
export function tryBetween(
  scores: PhoneScores,
  sides: Sides,
  words: Phones[][],
  strayCost?: number,
): { score: number; places: (PlacedWord | null)[] } {
  const [previous, next, span] = nearest(sides, scores.frameCount);
  const sounds = [...previous.map((word) => word.sounds), ...words, ...next.map((word) => word.sounds)];
  const { score, path } = alignWords(scores, sounds, { span, strayCost });
  return { score, places: words.map((_, at) => path[previous.length + at]?.place ?? null) };
}

/** The words on either side of the one at `at`. */
export function around<Word>(words: Word[], at: number): [Word[], Word[]] {
  return [words.slice(0, at), words.slice(at + 1)];
}
