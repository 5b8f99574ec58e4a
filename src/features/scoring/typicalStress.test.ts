import { parseWording } from '../wording';
import { typicalStress } from './typicalStress';

function strongWords(text) {
  const wording = parseWording(text);
  const stress = typicalStress(wording);
  return wording.words.flatMap((word, at) => (stress[at] ? word.text : [])).join(' ');
}

it.each([
  ["I'll be back", 'back'],
  ['I do.', 'do'],
  ['Do you know him?', 'know'],
  ['Did it hurt?', 'hurt'],
  ['Do your homework.', 'Do homework'],
  ['I have a dog, and I have been there.', 'have dog there'],
  ["No, I can't, and it's not my fault.", "No can't not fault"],
  ['There is a can on the table.', 'can table'],
  ['I like it like that.', 'like'],
  ["I've been alone for as long as I can remember.", 'alone long remember'],
  ["I'm gonna give it up.", 'give up'],
  ['MAN: [sighs] My mother-in-law’s got $5.50 for someone.', 'mother-in-law’s got $5.50'],
  ['GIVE IT TO US NOW', 'GIVE NOW'],
  ['♪', ''],
])('finds the content words of %s', (text, strong) => {
  expect(strongWords(text)).toBe(strong);
});
