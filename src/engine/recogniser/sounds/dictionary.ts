import { uniq } from 'es-toolkit';

import type { ReadModelFile } from '../../types';
import { MANNERS, type Phones } from './phones';
import { soundOut } from './spelling';

const CLITICS: Record<string, Phones> = {
  "'ll": ['AH0', 'L'],
  "'d": ['D'],
  "'ve": ['AH0', 'V'],
  "'re": ['ER0'],
  "n't": ['AH0', 'N', 'T'],
};

/** "Isn't" and its kin are as often said with no vowel before the n, which the dictionary seldom lists. */
function withSyllabicN(listed: Phones[]): Phones[] {
  const written = listed.map((phones) => phones.join(' '));
  const clipped = written.map((phones) => phones.replace(/AH0 N T$/, 'N T'));
  return uniq([...written, ...clipped]).map((phones) => phones.split(' '));
}

function withFinalS(stem: Phones): Phones {
  const last = stem[stem.length - 1];
  if (MANNERS.Sibilant.includes(last)) return [...stem, 'IH0', 'Z'];
  return [...stem, MANNERS.Voiceless.includes(last) ? 'S' : 'Z'];
}

/** The CMU pronouncing dictionary, searched in place: a table of its 135,000 words would cost 30 MB. */
export class Dictionary {
  /** The file's lines, grouped by their first two characters. */
  private readonly sections = new Map<string, string>();

  constructor(readonly text: string) {
    for (const [section, prefix] of text.matchAll(/\n([a-z'][a-z' (]).*(?:\n\1.*)*/g)) {
      this.sections.set(prefix, (this.sections.get(prefix) ?? '') + section);
    }
  }

  /** The listed pronunciations of a lower-case word; none when it is not listed. */
  lookUp(word: string): Phones[] {
    const found: Phones[] = [];
    for (;;) {
      const heading = found.length === 0 ? `${word} ` : `${word}(${found.length + 1}) `;
      const section = this.sections.get(heading.slice(0, 2)) ?? '';
      const start = section.indexOf(`\n${heading}`);
      if (start < 0) return found;
      const [line] = section.slice(start + 1 + heading.length).split('\n', 1);
      found.push(line.split(' '));
    }
  }

  /** How a word may be said: as listed, or else built from its stem or its spelling. Never empty. */
  soundsOf(word: string): Phones[] {
    const listed = this.lookUp(word);
    if (listed.length > 0) return word.endsWith("n't") ? withSyllabicN(listed) : listed;
    if (word.endsWith("in'")) {
      return this.soundsOf(`${word.slice(0, -1)}g`).map((phones) => [...phones.slice(0, -1), 'N']);
    }
    const ending = Object.keys(CLITICS).find((clitic) => word.endsWith(clitic) && word !== clitic);
    if (ending)
      return this.soundsOf(word.slice(0, -ending.length)).map((stem) => [...stem, ...CLITICS[ending]]);
    const stem = word.replace(/'?s$/, '');
    const hasStem = stem !== word && (word.endsWith("'s") || this.lookUp(stem).length > 0);
    return hasStem ? this.soundsOf(stem).map(withFinalS) : soundOut(word);
  }
}

/** Reads the bundled dictionary. */
export async function loadDictionary(readFile: ReadModelFile): Promise<Dictionary> {
  return new Dictionary(new TextDecoder().decode(await readFile('dictionary.bin')));
}
