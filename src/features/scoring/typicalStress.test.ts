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

it.each([
  ['The last train leaves in five minutes.', 'last train leaves five minutes'],
  ["She's waiting on the platform.", 'waiting platform'],
  ['He comes by train.', 'comes train'],
  ['I ran into her, and we went through the park.', 'ran went park'],
  ['He ran up the stairs.', 'ran stairs'],
  ['Be home by now, or in about an hour.', 'home now hour'],
  ['It was crushed like an egg.', 'crushed egg'],
  ['The test I took on Monday.', 'test took Monday'],
  ['What are you waiting for?', 'waiting'],
  ['Which city do you live in?', 'city live'],
  ['Come in and sit down.', 'Come in sit down'],
  ['Come on in.', 'Come on in'],
  ['Put it on now.', 'Put on now'],
  ['Turn on the light.', 'Turn on light'],
  ["Don't give up on me.", "Don't give up"],
  ["What's going on here?", 'going on here'],
  ["It's in the past.", 'past'],
])('tells prepositions from adverbs and particles in %s', (text, strong) => {
  expect(strongWords(text)).toBe(strong);
});
