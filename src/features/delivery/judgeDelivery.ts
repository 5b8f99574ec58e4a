import { median } from 'd3-array';
import { round, uniqBy } from 'es-toolkit';

import type { Delivery, PitchContour } from '../../types/delivery';
import { endingFaults } from './ending';
import { flatFaults } from './flatness';
import { littleWordFaults, stressFaults } from './stress';
import { measurePace, paceFaults, pauseFaults } from './timing';
import type { DeliveredWord, Fault, SharedWord, Speaker } from './types';

/** Nobody can mend more than this in one go. */
const MOST_TIPS = 2;

const isNoticed = ({ audibility }: Fault): boolean => audibility >= 1;

/** A part of a line may lie high or low in the actor's voice, while a take is measured from its own middle. */
function centreActor(words: DeliveredWord[]): DeliveredWord[] {
  const pitched = words.filter(({ user, actor }) => user?.pitch.length && actor?.pitch.length);
  const middleOf = (speaker: Speaker): number => median(pitched.flatMap((word) => word[speaker]!.pitch)) ?? 0;
  const shift = middleOf('user') - middleOf('actor');
  return words.map(({ actor, ...word }) => ({
    ...word,
    actor: actor && { ...actor, pitch: actor.pitch.map((point) => round(point + shift, 1)) },
  }));
}

function voiceFaultsAgainstActor(words: SharedWord[]): Fault[] {
  const contoursOf = (speaker: Speaker): PitchContour[] => words.map((word) => word[speaker].pitch);
  const tune = [...flatFaults(contoursOf('user'), contoursOf('actor')), ...endingFaults(words)];
  // Another tune moves the pitch of every word, so their stress can be judged only once it is right.
  return tune.some(isNoticed) ? tune : stressFaults(words);
}

function voiceFaultsAlone(words: DeliveredWord[]): Fault[] {
  const contours = words.map(({ user }) => user?.pitch ?? []);
  return [...flatFaults(contours, null), ...littleWordFaults(words)];
}

/** Holds a take's stress, melody and timing against the actor's, or against any speaker's where there is none. */
export function judgeDelivery(line: DeliveredWord[], playbackRate = 1): Delivery {
  const words = centreActor(line);
  const shared = words.flatMap(({ user, actor, ...word }, at): SharedWord[] =>
    user && actor ? [{ ...word, user, actor, at }] : [],
  );
  const melody = words.map(({ actor, user }) => ({ actor: actor?.pitch ?? [], user: user?.pitch ?? [] }));
  const pace = measurePace(shared);
  const faults = [
    ...(shared.length > 0 ? voiceFaultsAgainstActor(shared) : voiceFaultsAlone(words)),
    ...pauseFaults(words, playbackRate),
    ...paceFaults(shared, playbackRate),
  ];
  const tips = faults
    .filter(isNoticed)
    .sort((a, b) => b.audibility - a.audibility)
    .map(({ tip }) => tip);
  return { pace: pace && round(pace, 2), tips: uniqBy(tips, ({ kind }) => kind).slice(0, MOST_TIPS), melody };
}
