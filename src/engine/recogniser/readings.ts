import { capitalize, sortBy } from 'es-toolkit';

import type { Reading, Wording } from '../../features/wording/types';
import type { Analysis } from './analysis';
import { tokenise } from './moonshine';
import { alignLattice, type Arc, type PlacedWord, SKIP_COST, STRAY_COST } from './phones/align';
import type { Dictionary } from './sounds/dictionary';
import type { Phones } from './sounds/phones';
import { soundOut } from './sounds/spelling';

/** In nats: how much a reading gains by being the usual one, and by being what Moonshine took down. */
const USUAL_BONUS = 2;
const DICTATED_BONUS = 6;
/** A longer reading has more phones to bend to the audio, so each of its words is charged this. */
const WORD_COST = 1;

const CAPITALISED = /^\p{Lu}.*\p{Ll}/u;
const WRITTEN_TITLE = /^(mister|mrs?|ms|dr|st|prof|sgt|lt|capt|col|gen|rev)\.?$/i;
/** Moonshine writes these titles short, however they are said. */
const TITLES: Record<string, string> = { mister: 'Mr.', missus: 'Mrs.', misses: 'Mrs.', doctor: 'Dr.' };

/** One word that is listened for. */
export interface SpokenWord {
  text: string;
  /** As Moonshine would write it. */
  spelling: string;
  sounds: Phones[];
  /** A name or an unlisted word: neither its spelling nor its sounds can be relied on. */
  isName: boolean;
  /** The first written word that it stands for, or null for a word that is not the line's. */
  written: number | null;
}

/** Whether a written word has a capital that neither opens a sentence nor is part of a shout. */
function hasOwnCapital({ text, words }: Wording, at: number): boolean {
  const opensSentence = at === 0 || /[.!?]/.test(text.slice(words[at - 1].end, words[at].start));
  const followsTitle = at > 0 && WRITTEN_TITLE.test(words[at - 1].text);
  return CAPITALISED.test(words[at].text) && (!opensSentence || followsTitle);
}

function describeReading(wording: Wording, { from, spoken }: Reading, dictionary: Dictionary): SpokenWord[] {
  const written = wording.words[from].text;
  return spoken.map((text, at): SpokenWord => {
    const isCapitalised = /^i\b/.test(text) || (at === 0 && (from === 0 || CAPITALISED.test(written)));
    const title = WRITTEN_TITLE.test(written) ? TITLES[text] : undefined;
    const spelling = title ?? (isCapitalised ? capitalize(text) : text);
    const stem = text.replace(/'(s|d|ll|ve|re)$/, '').replace(/in'$/, 'ing');
    const isListed = [text, stem].some((form) => dictionary.lookUp(form).length > 0);
    const isRareName =
      at === 0 && !title && hasOwnCapital(wording, from) && tokenise(capitalize(stem)).length > 1;
    const isName = isRareName || !isListed;
    const sounds = [...dictionary.soundsOf(text), ...(isRareName && isListed ? soundOut(text) : [])];
    return { text, spelling, sounds, isName, written: from };
  });
}

/** The words of the line, each in the reading whose sounds fit the take best. */
export function chooseReadings(
  { phones, dictated, dictionary }: Pick<Analysis, 'phones' | 'dictated' | 'dictionary'>,
  wording: Wording,
): (SpokenWord & { place: PlacedWord | null })[] {
  const transcript = ` ${dictated.map(({ text }) => text).join(' ')} `;
  // Readings of several words need nodes of their own between those of the written words.
  let nodeCount = wording.words.length + 1;
  const arcs: (Arc & { word: SpokenWord })[] = [];
  for (const reading of sortBy(wording.readings, ['from'])) {
    const words = describeReading(wording, reading, dictionary);
    const isUsual =
      reading === wording.readings.find(({ from, to }) => from === reading.from && to === from + 1);
    const isDictated = transcript.includes(` ${reading.spoken.join(' ')} `);
    const bonus = (isUsual ? USUAL_BONUS : 0) + (isDictated ? DICTATED_BONUS : 0);
    let from = reading.from;
    words.forEach((word, at) => {
      const to = at === words.length - 1 ? reading.to : nodeCount++;
      const skipCost = isUsual ? SKIP_COST / words.length + WORD_COST : undefined;
      arcs.push({
        from,
        to,
        word,
        sounds: word.sounds,
        skipCost,
        bonus: (bonus * (reading.to - reading.from)) / words.length - WORD_COST,
      });
      from = to;
    });
  }
  const { path } = alignLattice(phones, arcs, wording.words.length, { strayCost: STRAY_COST });
  return path.map(({ arc, place }) => ({ ...arcs[arc].word, place }));
}
