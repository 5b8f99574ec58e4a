import { execFileSync } from 'node:child_process';

import { capitalize, range } from 'es-toolkit';

import { tokenise } from '../../../src/engine/recogniser/moonshine/vocabulary';
import type { Dictionary } from '../../../src/engine/recogniser/sounds/dictionary';
import { applyEdit, editsOf } from '../../../src/engine/recogniser/sounds/edits';
import { SCHWA } from '../../../src/engine/recogniser/sounds/phones';
import { FLITE_VOICES } from '../../lib/flite';
import { Random } from '../random';
import type { Stage } from '../stage';
import { FOLDS, type Recording, type TimedPhone } from './manifest';
import { rareWord } from './words';

const JOBS = 8;
const LINES_A_JOB = { synthetic: 110, garbled: 130 };
const GARBLED_WORD_CHANCE = 0.7;
const FLITE_PHONES: Record<string, string> = { PAU: 'SIL', AX: SCHWA, AXR: 'ER' };

/** Speaks with flite, which prints when each phone ends. */
function speak(input: string[], file: string, random: Random): TimedPhone[] {
  const pace = random.chance(0.35) ? [] : ['--setf', `duration_stretch=${random.between(0.8, 1.4)}`];
  const options = ['-voice', random.pick(FLITE_VOICES), ...pace, '-psdur', ...input, '-o', file];
  const timings = execFileSync('flite', options, { encoding: 'utf8' }).toUpperCase();
  return [...timings.matchAll(/(\w+):([\d.]+)/g)].map(([, phone, end]) => ({
    phone: FLITE_PHONES[phone] ?? phone,
    endMs: 1000 * Number(end),
  }));
}

/** A line's phones with learners' faults in most words, so that the phone model cannot lean on the sense. */
function garble(words: string[], dictionary: Dictionary, random: Random): string {
  const phones = words.flatMap((word) => {
    const [listed] = dictionary.soundsOf(word.toLowerCase());
    if (!random.chance(GARBLED_WORD_CHANCE)) return listed;
    const edit = random.pickBy(editsOf(listed), ({ prior }) => prior);
    const stress = edit.expected ? listed[edit.at].slice(edit.expected.length) : '';
    return applyEdit(listed, { ...edit, heard: edit.heard && edit.heard + stress });
  });
  return `pau ${phones.join(' ').replaceAll(SCHWA, 'AX').replaceAll('2', '1').toLowerCase()} pau`;
}

/** Speaks the learners' lines: whole or cut short, with rare words and names, and garbled. */
export const synthesise: Stage<Recording[]> = {
  name: 'synthesise',
  source: __filename,
  jobs: JOBS,
  async run(job, { manifests, dictionary, fileOf }) {
    const lines = manifests.filter(({ ratings }) => ratings).map(({ text }) => text.toLowerCase().split(' '));
    return Object.entries(LINES_A_JOB).flatMap(([corpus, count]) =>
      range(count).map((index): Recording => {
        const id = `${corpus}-${job}-${index}`;
        const random = new Random(id);
        const line = [...random.pick(lines)];
        const start = random.below(line.length);
        const words = random.chance(0.35) ? line.slice(start, start + 1 + random.below(3)) : line;
        if (random.chance(0.35)) {
          const rare = rareWord(dictionary, random);
          const isName = tokenise(rare).length > 2 && random.chance(0.6);
          words[random.below(words.length)] = isName ? capitalize(rare) : rare;
        }
        const text = corpus === 'garbled' ? '' : words.join(' ');
        const audio = fileOf(synthesise, `${id}.wav`);
        const input = text ? ['-t', text] : ['-p', garble(words, dictionary, random)];
        return {
          id,
          corpus,
          fold: index % FOLDS,
          audio,
          text,
          copies: 1,
          phones: speak(input, audio, random),
        };
      }),
    );
  },
};
