import { isVowel, withoutStress } from '../../../src/features/phones';
import { Dictionary } from '../../../src/engine/recogniser/sounds/dictionary';
import { applyEdit, type Edit, editsOf } from '../../../src/engine/recogniser/sounds/edits';
import { isNativeVariant, type WordInContext } from '../../../src/engine/recogniser/sounds/nativeVariants';
import { CONSONANTS, type Phones, VOWELS } from '../../../src/engine/recogniser/sounds/phones';
import type { Random } from '../random';

const KIND_CHANCES = { swapped: 0.6, dropped: 0.12, added: 0.28 };
const OFTEN_DROPPED = 'S Z T D S Z T D L R N K P V W'.split(' ');

/** Phones that would have been due, and the fault that turns them into those that were said. */
export interface Misreading {
  due: Phones;
  edit: Edit;
}

/** The fault by which `due` comes out as the word that was said, unless natives do the same. */
export function explain(due: Phones, said: WordInContext): Misreading[] {
  const spelled = (phones: Phones): string => phones.map(withoutStress).join();
  const edit = editsOf(due).find((it) => spelled(applyEdit(due, it)) === spelled(said.phones));
  return edit && !isNativeVariant(edit, { ...said, phones: due }) ? [{ due, edit }] : [];
}

/** Pretends that a well-said word should have had another sound, which makes a fault of exactly known kind. */
export function inventMisreading(said: WordInContext, random: Random): Misreading | null {
  const { phones } = said;
  const changed = (at: number, count: number, ...added: Phones): Phones => [
    ...phones.slice(0, at),
    ...added,
    ...phones.slice(at + count),
  ];
  const [kind] = random.pickBy(Object.entries(KIND_CHANCES), ([, chance]) => chance);
  const options = phones
    .flatMap((phone, at): Phones[] => {
      if (kind === 'added') return [changed(at, 1)];
      if (kind === 'dropped') return [changed(at + 1, 0, random.pick(OFTEN_DROPPED))];
      return (isVowel(phone) ? VOWELS : CONSONANTS).map((due) => changed(at, 1, due + phone.slice(2)));
    })
    .filter((due) => due.every((phone, at) => phone !== due[at + 1]))
    .flatMap((due) => explain(due, said));
  return options.length > 0 ? random.pickBy(options, ({ edit }) => edit.prior) : null;
}

/** A dictionary in which a few words have other phones. */
export class AlteredDictionary extends Dictionary {
  constructor(
    private readonly base: Dictionary,
    private readonly altered: Map<string, Phones>,
  ) {
    super('');
  }

  override lookUp(word: string): Phones[] {
    const phones = this.altered.get(word);
    return phones ? [phones] : this.base.lookUp(word);
  }
}
