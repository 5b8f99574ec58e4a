import { mean, uniq, uniqBy } from 'es-toolkit';

import type { Features } from '../judges/judge';
import type { Listening, WeighText } from '../listening';
import { squash } from '../maths';
import { type PlacedWord, STRAY_COST } from '../phones/align';
import { isAudible } from '../sounds/context';
import { isVowel, likeness } from '../sounds/phones';
import { type Rival, rivalsOf, spellRival, SWAP_RULES, type SwapRule } from '../sounds/swaps';
import { around, measureFit, phoneTrack, tryBetween } from './fit';
import type { WordEvidence } from './words';

/** A rival is worth Moonshine's time only if its phones fit nearly as well as the word's, in nats. */
const LEAST_CONTRAST = -3;
const WORDS_A_SUSPECT = 3;
const LEAST_PAUSE_FRAMES = 4;
const FAMILIES = uniq(SWAP_RULES.map(({ family }) => family));

/** A swap that may have been made in the word at `at`. */
export interface SuspectedSwap {
  at: number;
  soundedLike: string;
  rule: SwapRule;
  features: Features;
}

interface Suspect {
  at: number;
  rival: Rival;
  place: PlacedWord;
  /** How much better the take aligns with the rival than with the word. */
  contrast: number;
}

/** The first phone of the next word, unless a pause comes between. */
function phoneAfter(words: WordEvidence[], at: number): string | undefined {
  const [place, next] = [words[at].place, words[at + 1]?.place];
  return place && next && next.start - place.end < LEAST_PAUSE_FRAMES ? next.phones[0].phone : undefined;
}

function findSuspects({ phones, dictionary }: Listening, words: WordEvidence[]): Suspect[] {
  const suspects = words.flatMap((word, at) => {
    if (word.isName || word.written === null || !word.place) return [];
    const rivals = word.sounds.flatMap((sounds) =>
      rivalsOf(word.text, sounds, dictionary).filter((rival) =>
        isAudible(rival, sounds, phoneAfter(words, at)),
      ),
    );
    const own = tryBetween(phones, around(words, at), [word.sounds], STRAY_COST);
    return rivals.flatMap((rival) => {
      const { score, places } = tryBetween(phones, around(words, at), [[rival.phones]], STRAY_COST);
      const contrast = score - own.score;
      return places[0] && contrast > LEAST_CONTRAST ? { at, rival, place: places[0], contrast } : [];
    });
  });
  suspects.sort((a, b) => b.contrast - a.contrast);
  return uniqBy(suspects, ({ at, rival }) => `${at} ${rival.respelled}`).slice(
    0,
    1 + Math.ceil(words.length / WORDS_A_SUSPECT),
  );
}

/** How the swapped sound's own frames fit the sound that was made, and the one that was due. */
function soundFeatures({ phones }: Listening, { rival, place }: Suspect): Features {
  if (!rival.rule.phones) return { madeFit: 0, dueFit: 0, duePeak: 0, logSoundFrames: 0 };
  const span = place.phones[rival.at];
  const [due, made] = rival.rule.phones.map((phone) => phoneTrack(phones, phone, span));
  return {
    madeFit: mean(made),
    dueFit: mean(due),
    duePeak: Math.max(...due),
    logSoundFrames: Math.log(made.length),
  };
}

/** The evidence for each swap that the phone model finds plausible. */
export async function examineRivals(listening: Listening, words: WordEvidence[]): Promise<SuspectedSwap[]> {
  const { phones, dictionary } = listening;
  const swaps: SuspectedSwap[] = [];
  for (const suspect of findSuspects(listening, words)) {
    const { at, rival, place, contrast } = suspect;
    const word = words[at];
    const soundedLike = spellRival(rival, dictionary);
    const text = [...words.slice(0, at).map(({ spelling }) => spelling), soundedLike];
    const weighRival = async (weigh: WeighText): Promise<number> => (await weigh(text))[at];
    const weight = await weighRival(listening.weigh);
    const dictatedSounds = word.dictated.flatMap((it) => dictionary.soundsOf(it.text));
    const following = rival.phones[rival.at + 1] ?? phoneAfter(words, at);
    const features = {
      ...Object.fromEntries(FAMILIES.map((family) => [family, Number(family === rival.rule.family)])),
      ...soundFeatures(listening, suspect),
      isInitial: Number(rival.at === 0),
      isBeforeConsonant: Number(following !== undefined && !isVowel(following)),
      contrast: squash(contrast),
      weightContrast: squash(weight - word.weight),
      rivalWeight: squash(weight),
      rivalPrior: squash(await weighRival(listening.expect)),
      weight: squash(word.weight),
      prior: squash(word.prior),
      likeness: word.likeness,
      rivalLikeness: Math.max(0, likeness([rival.phones], dictatedSounds)),
      rivalFit: measureFit(phones, place).overPhones,
      worstPhone: word.fit.worstPhone,
      logPhones: Math.log(rival.phones.length),
      pace: word.fit.logFramesAPhone,
    };
    swaps.push({ at, soundedLike, rule: rival.rule, features });
  }
  return swaps;
}
