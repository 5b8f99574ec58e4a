import {
  formatTypedLines,
  isParagraph,
  parseTypedLines,
  splitParagraph,
  titleProblem,
  typedLinesProblem,
} from '.';

const pairs = (lines) => lines.map(({ textEn, textKo }) => [textEn, textKo]);
const problemOf = (text) => typedLinesProblem(parseTypedLines(text));

test('a Korean row is the translation of the row above, and reads back the same', () => {
  const lines = parseTypedLines(
    ` Where is  Tom?\r\n\n${'Tom은 어디 있어?'.normalize('NFD')}\nI love 김치\nFine.\nOK, 알았어\n좋아\n1984`,
  );
  expect(pairs(lines)).toEqual([
    ['Where is Tom?', 'Tom은 어디 있어?'],
    ['I love 김치', null],
    ['Fine.', 'OK, 알았어 좋아'],
    ['1984', null],
  ]);
  expect(parseTypedLines(formatTypedLines(lines))).toEqual(lines);
});

test.each([
  ['nothing', ' \n ', 'Type at least one line.'],
  ['only Korean', '안녕하세요\n반가워요', 'no English words'],
  ['Korean above its English', '안녕하세요\nHello', 'The first row is Korean'],
  ['a 100 KB row', `Hi\n${'word '.repeat(20_000)}`, 'too long for one line. The limit is 1,000 characters.'],
  ['a 100 KB translation', `Hi\n${'가'.repeat(33_000)}`, 'too long for one line'],
  ['too many rows', 'Hi\n'.repeat(20_001), 'too many lines. The limit is 20,000.'],
])('%s is refused', (_, text, problem) => expect(problemOf(text)).toContain(problem));

test('text at the limits is accepted', () => {
  expect(problemOf(`${'a'.repeat(1000)}\n${'Hi\n'.repeat(19_999)}`)).toBeNull();
  expect(titleProblem('a'.repeat(255))).toBeNull();
  expect(titleProblem('a'.repeat(256))).toContain('at most 255');
});

describe('a paragraph', () => {
  const SENTENCES = [
    'Mr. Kim met Dr. J. Lee in the U.S. Embassy at 9 a.m. Monday.',
    '"Is it $5.50?" she asked.',
    '“It is not!”',
    'Well... maybe it was, and so am I.',
    '20 people left',
  ];
  const split = (text) => pairs(parseTypedLines(text).flatMap(splitParagraph));

  test('splits at its sentences, and not at abbreviations', () => {
    expect(split(SENTENCES.join(' '))).toEqual(SENTENCES.map((sentence) => [sentence, null]));
  });

  test('shares out a translation whose sentences pair up, and keeps any other whole', () => {
    const korean = (text) => split(`${SENTENCES.join(' ')}\n${text}`).map(([, textKo]) => textKo);
    expect(korean('하나. 둘? 셋! 넷. 다섯.')).toEqual(['하나.', '둘?', '셋!', '넷.', '다섯.']);
    expect(korean('하나. 둘.')).toEqual([null, null, null, null, '하나. 둘.']);
  });

  test('gains no line from an English word in its translation when it is edited', () => {
    const lines = parseTypedLines(`${SENTENCES.join(' ')}\nOK. 둘? 셋! 넷. 다섯.`).flatMap(splitParagraph);
    expect(parseTypedLines(formatTypedLines(lines))).toEqual(lines);
  });

  test('is neither a short line of two sentences nor one long sentence', () => {
    expect(
      parseTypedLines(`I know. I wish we had more time.\n${'and on '.repeat(40)}`).some(isParagraph),
    ).toBe(false);
  });
});
