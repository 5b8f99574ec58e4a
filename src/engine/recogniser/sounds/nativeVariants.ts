import { withoutStress } from '../../../features/phones';
import type { Edit } from './edits';
import { type Phones } from './phones';

/** Words that have weak forms in running speech. */
const WEAK_WORDS = new Set(
  `a an the and but or nor as than that at for from of to into on in if it its it's am is are was were be been
   can could do does did had has have must shall should will would he him his her she me we us you your them
   their there some just i i'm i'll i've i'd he's he'd he'll she's she'd she'll we'll we're we've you're you'll
   you've they're they'll there's that's what when with my our so`.split(/\s+/),
);

/**
 * What native speakers also do, as "sounds > sounds / context". The context is a pattern over the phones around the
 * sound, which stands as _ with its stress digit. V is a vowel, C a consonant, # the edge of a word, and | a pause.
 * A * stands for any sound, and 0 for none.
 */
const RULES = [
  '* > * / _0', // An unstressed vowel has no fixed quality
  '* > AH IH / _2',
  'AA AO > AA AO / _', // cot, caught
  'AE > AA / _. (F|S|TH|N T|N S|N D|N CH|M P) ', // bath, as the British say it
  'AO UH UW OW ER IH IY EH EY AE AW > AO UH UW OW ER IH IY EH EY AE AA / _. R ', // Mary, merry; poor, pour
  'ER > AH AO EH UH / _. (# )?R ',
  'AE > EH EY IH / _. (N|M|NG) ', // man
  'AE EH > EY / _. (G|NG) ', // egg
  'IH EH > IH EH / _. (N|M) ', // pin, pen
  'IH > IY EY / _. NG ', // thing
  'IY UW EY OW AH > IH UH EH AO / _. L (#|C) ', // feel, fill
  'T D > T D / (V|R|N|L) _ (# )?(V|HH) ', // A flap: water
  'T D > 0 N / N _ ', // twenty, and
  'T D > 0 / C _ (# )?C ', // next day
  'T > 0 D / _ (# )?C ', // A glottal stop: not now
  'T D > 0 / _ (AH|IH) N ', // button
  'T D > 0 P B K G T D / _ (# )?(P|B|T|D|K|G|M|N|DH|TH|CH|JH) ', // good boy
  'K TH > 0 / C _ (T|S|TH) ', // asked, months
  'TH DH > T 0 / _ (S|Z) ', // clothes
  'P T K > B D G / S _ ', // No breath after s
  'Z V D JH > S F T CH / _ # (P|T|K|F|TH|S|SH|CH|HH) ', // have to
  'Z > S / (B|D|G|V|DH) _ # ', // dogs
  'T D > CH JH / _ (R|# Y) ', // tree, did you
  'S Z > SH ZH 0 / _ (T R|# (Y|SH|CH)) ', // street, miss you
  'Y > 0 CH JH SH ZH / (T|D|S|Z|N) (# )?_ ',
  'S Z > 0 / _ # (S|Z) ', // this side
  'P B M V F > 0 / _ # (P|B|M|V|F) ',
  'K G > 0 / _ # (K|G) ',
  'TH DH > 0 TH DH / _ # (TH|DH) ',
  'N > M NG 0 / _ (# )?(P|B|M|N|K|G|F|V|W) ', // ten men
  'N M NG > 0 / V _ (T|P|K) ', // Only a nasal vowel is left: can't
  'NG > N / IH _ # ', // going
  'DH > N L Z S 0 / (N|L|Z|S) # _ ', // in the
  'DH > D T TH 0 / (T|D) # _ ', // at the
  'R > 0 / V _ (#|C) ', // car, as the British say it
  'L > W / V _ (#|C) ', // milk
  'L > 0 / (AO|OW|AH|UH) _ (# )?C |_ # L ', // all right
  '0 > T D / (N|S|L) _ # C ',
];

/** The same, for words that have weak forms, when other words run on to them. */
const WEAK_FORM_RULES = [
  '* > AH IH UH ER EH / _\\d',
  'AY > AA AE / _',
  'HH W > 0 / [^|] # _ ',
  'T > D / (V|R) # _ ',
  'DH > 0 / _ (EH|AH) M ',
  'T D V > 0 T D F / _ # ',
  'TH DH > TH DH / _',
  'Z > S / _ # ',
];

function parseRule(rule: string): (edit: Edit, surroundings: string) => boolean {
  const [from, to, context] = rule.split(/ [>/] /);
  // V is also a phone, but never stands first in a context's list of them.
  const pattern = new RegExp(
    `(?<![A-Z])(?:${context.replace(/(?<![|A-Z])V\b/g, '[AEIOU].').replace(/\bC\b/g, '[^AEIOU#| ][A-Z]?')})`,
  );
  const [isFrom, isTo] = [from, to].map((list) => {
    const sounds = new Set(list.split(' '));
    return (sound: string | null): boolean => sounds.has('*') || sounds.has(sound ?? '0');
  });
  return ({ expected, heard }, surroundings) => isFrom(expected) && isTo(heard) && pattern.test(surroundings);
}

const ALWAYS = RULES.map(parseRule);
const WITH_WEAK_FORMS = [...ALWAYS, ...WEAK_FORM_RULES.map(parseRule)];

/** A word, with the phones that touch it on either side where there is no pause. */
export interface WordInContext {
  text: string;
  phones: Phones;
  before?: string;
  after?: string;
}

/** Whether native speakers also make this change here, so that it is no fault. */
export function isNativeVariant(edit: Edit, { text, phones, before, after }: WordInContext): boolean {
  const { at, expected, heard } = edit;
  // A sound that merges with its like in the next word cannot be told to be there or not.
  const sound = withoutStress(expected ?? heard ?? '');
  const touching = at === 0 ? before : at >= phones.length - Number(!!expected) ? after : undefined;
  if (!(expected && heard) && touching && withoutStress(touching) === sound) return true;

  const left = [before ?? '|', '#', ...phones.slice(0, at)].map(withoutStress);
  const right = [...phones.slice(expected ? at + 1 : at), '#', after ?? '|'].map(withoutStress);
  const surroundings = `${left.join(' ')} _${expected ? phones[at].slice(expected.length) : ''} ${right.join(' ')} `;
  const isWeak = WEAK_WORDS.has(text) && !!(before ?? after);
  return (isWeak ? WITH_WEAK_FORMS : ALWAYS).some((allows) => allows(edit, surroundings));
}
