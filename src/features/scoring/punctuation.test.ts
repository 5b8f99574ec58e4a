import { parseWording } from '../wording';
import { punctuationAfter } from './punctuation';

it.each([
  ['Mr. J. Smith, go.', ['', '', ',', '.']],
  ['I was... there...? What!?', ['', ',', '?', '?']],
  ['- So am I. - Well - no', ['', '', '.', ',', '']],
])('reads the marks of %s', (text, marks) => {
  expect(punctuationAfter(parseWording(text))).toEqual(marks);
});
