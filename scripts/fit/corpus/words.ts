import { memoize } from 'es-toolkit';

import type { Dictionary } from '../../../src/engine/recogniser/sounds/dictionary';
import type { Random } from '../random';

/** The dictionary's words of up to nine letters, most of them rare. */
export const vocabularyOf = memoize(
  (dictionary: Dictionary): string[] => dictionary.text.match(/^[a-z]{2,9}(?= )/gm) ?? [],
);

/** A word that no dictionary holds, made of the halves of two that it does. */
function inventName(dictionary: Dictionary, random: Random): string {
  for (;;) {
    const head = /^[^aeiou]*[aeiou]+[^aeiou]/.exec(random.pick(vocabularyOf(dictionary)))?.[0];
    const tail = /[aeiou][a-z]{1,4}$/.exec(random.pick(vocabularyOf(dictionary)))?.[0];
    const name = `${head}${random.chance(0.2) ? random.pick([...'aio']) : tail}`;
    if (head && tail && dictionary.lookUp(name).length === 0) return name;
  }
}

/** An uncommon word, or an invented name. */
export function rareWord(dictionary: Dictionary, random: Random): string {
  return random.chance(0.4) ? inventName(dictionary, random) : random.pick(vocabularyOf(dictionary));
}
