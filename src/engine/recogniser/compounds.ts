import type { DictatedWord } from './moonshine';

const COMPOUND =
  /^(to (day|morrow|night)|(any|every|some) (one|body|thing|where)|(my|your|him|her|it|our|them) sel(f|ves)|good bye)$/;

/** Moonshine spells some words in two, as old books do: "to day", "any one". Each is one word, and one extra. */
export function joinCompounds(dictated: DictatedWord[]): DictatedWord[] {
  return dictated.reduce<DictatedWord[]>((words, word) => {
    const last = words.at(-1);
    if (!last || !COMPOUND.test(`${last.text} ${word.text}`)) return [...words, word];
    const logProbability = last.logProbability + word.logProbability;
    return [...words.slice(0, -1), { text: last.text + word.text, logProbability }];
  }, []);
}
