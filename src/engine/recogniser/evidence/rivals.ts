import { maxBy } from 'es-toolkit';

import { withoutStress } from '../../../features/phones';
import { LEAST_PAUSE_FRAMES, type PlacedWord } from '../phones/align';
import { type Likelihood, likelihoodIn } from '../phones/likelihood';
import type { PhoneScores, Span } from '../phones/phoneScores';
import { applyEdit, type Edit, editsOf } from '../sounds/edits';
import { isNativeVariant, type WordInContext } from '../sounds/nativeVariants';
import { type Phones } from '../sounds/phones';

/** Room for an added vowel, in a pause or at the end of the take. */
const REACH_FRAMES = 12;
/** A rival that fits this much worse than the word itself, in nats, is not worth a second look. */
const HOPELESS = -6;

/** A word that has been found in a take. */
export interface FoundWord {
  text: string;
  sounds: Phones[];
  place: PlacedWord | null;
}

/** The frames that a word may take up, with the neighbours' phones that bound them. */
export interface Room {
  span: Span;
  before: Phones;
  after: Phones;
  /** The phones that run on to the word, with no pause between. */
  touching: Pick<WordInContext, 'before' | 'after'>;
}

/** A word's pronunciation with one sound wrong. */
export interface Rival {
  phones: Phones;
  edit: Edit;
  /** How much likelier the take is with it than with any native way to say that sound, in nats. */
  contrast: number;
}

/** The room around a word that lies at `place` among the others. */
export function roomAround(place: PlacedWord, words: FoundWord[], frameCount: number): Room {
  const others = words.flatMap((word) => (word.place === place ? [] : (word.place?.phones ?? [])));
  const before = others.filter(({ end }) => end <= place.start && end > place.start - REACH_FRAMES).slice(-2);
  const after = others
    .filter(({ start }) => start >= place.end && start < place.end + REACH_FRAMES)
    .slice(0, 2);
  return {
    span: {
      start: before.at(0)?.start ?? Math.max(0, place.start - LEAST_PAUSE_FRAMES),
      end: after.at(-1)?.end ?? Math.min(frameCount, place.end + REACH_FRAMES),
    },
    before: before.map(({ phone }) => phone),
    after: after.map(({ phone }) => phone),
    touching: {
      before: before.findLast(({ end }) => place.start - end < LEAST_PAUSE_FRAMES)?.phone,
      after: after.find(({ start }) => start - place.end < LEAST_PAUSE_FRAMES)?.phone,
    },
  };
}

/** Scores pronunciations in a word's room. */
export function likelihoodInRoom(scores: PhoneScores, { span, before, after }: Room): Likelihood {
  const likelihood = likelihoodIn(scores, span);
  return (phones) => likelihood([...before, ...phones, ...after]);
}

/** The log-odds of a rival, before any judge has seen it. */
export const oddsOf = ({ contrast, edit }: Rival): number => contrast + Math.log(edit.prior);

/** Tries every wrong sound in a word, and gives those that could have been made, likeliest first. */
export function searchRivals({ text, sounds }: FoundWord, room: Room, likelihood: Likelihood): Rival[] {
  const listed = new Set(sounds.map((phones) => phones.map(withoutStress).join()));
  const own = Math.max(...sounds.map(likelihood));
  const tried = sounds.flatMap((phones) =>
    editsOf(phones).flatMap((edit) => {
      const edited = applyEdit(phones, edit);
      const gain = likelihood(edited) - own;
      if (!(gain > HOPELESS && gain < Infinity)) return [];
      const isNative =
        listed.has(edited.map(withoutStress).join()) ||
        isNativeVariant(edit, { text, phones, ...room.touching });
      return { phones, edit, gain, isNative };
    }),
  );
  return tried
    .filter(({ isNative }) => !isNative)
    .map(({ phones, edit, gain }): Rival => {
      const excuses = tried.filter(
        (other) => other.isNative && other.edit.at === edit.at && !other.edit.expected === !edit.expected,
      );
      return { phones, edit, contrast: gain - Math.max(0, maxBy(excuses, (other) => other.gain)?.gain ?? 0) };
    })
    .sort((a, b) => oddsOf(b) - oddsOf(a));
}
