import fc from 'fast-check';

import { parseWording } from '.';

/** Whether some path through the line's readings says exactly these words. */
function accepts(text, said) {
  const { words, readings } = parseWording(text);
  const from = (at, rest) =>
    at === words.length
      ? rest === ''
      : readings.some((reading) => {
          const phrase = `${reading.spoken.join(' ')} `;
          return (
            reading.from === at && rest.startsWith(phrase) && from(reading.to, rest.slice(phrase.length))
          );
        });
  return from(0, `${said} `);
}

const usualReading = (text) => {
  const { words, readings } = parseWording(text);
  return words
    .flatMap((_, at) => readings.find(({ from, to }) => from === at && to === at + 1).spoken)
    .join(' ');
};

// A line, its usual reading, and other readings that are accepted.
const KINDS = {
  'labels that may be speech': [
    ['John: Come here.', 'come here', 'john come here'],
    ['Go. Dr. Lee: I will.', 'go i will', 'go doctor lee i will'],
    ['Destination: Mars.', 'mars', 'destination mars'],
  ],
  'OCR faults': [
    ["l'm sorry, l didn't know.", "i'm sorry i didn't know"],
    ['lt wiII be aIright.', 'it will be alright', "it'll be all right"],
    ["You' re late.", "you're late", 'you are late'],
  ],
  contractions: [
    ['I’ll go', "i'll go", 'i will go'],
    ['I will go', 'i will go', "i'll go"],
    ["He's not", "he's not", 'he is not', 'he has not', "he isn't"],
    ["It isn't", "it isn't", "it's not"],
    ["I'd", "i'd", 'i would', 'i had'],
    ["Where'd", "where'd", 'where did'],
    ["John's", "john's", 'john is', 'john has'],
    ['My name is Jo', 'my name is jo', "my name's jo"],
    ["Let's", "let's", 'let us'],
    ["can't", "can't", 'cannot', 'can not'],
    ['will not', 'will not', "won't"],
    ["ain't", "ain't", 'am not', "isn't"],
    ["shouldn't've", "shouldn't've", 'should not have', "shouldn't have"],
  ],
  'casual forms': [
    ["I'm gonna", "i'm gonna", 'i am going to'],
    ['want to', 'want to', 'wanna'],
    ['You gotta', 'you gotta', 'you got to', "you've got to"],
    ["I don't know", "i don't know", 'i dunno'],
    ["'cause", "'cause", 'because'],
    ['get them', 'get them', "get 'em"],
    ["nothin'", "nothin'", 'nothing'],
    ['nothing', 'nothing', "nothin'"],
    ['OK, all right', 'okay all right', 'okay alright'],
  ],
  numbers: [
    ['1984', 'nineteen eighty four', 'one thousand nine hundred and eighty four'],
    ['2005', 'two thousand five', 'two thousand and five', 'twenty oh five'],
    ['100', 'one hundred', 'a hundred'],
    [
      '010-1234-5678',
      'oh one oh one two three four five six seven eight',
      'zero one zero one two three four five six seven eight',
    ],
    ['1,500', 'one thousand five hundred', 'fifteen hundred'],
    ['237', 'two hundred thirty seven', 'two thirty seven', 'two three seven'],
    ['007', 'oh oh seven', 'double oh seven'],
    ['21st', 'twenty first'],
    ['90%', 'ninety percent'],
    ['3.5', 'three point five', 'three and a half'],
    ["'80s", 'eighties'],
    ['1920s', 'nineteen twenties'],
    ['3/4', 'three quarters', 'three fourths'],
    ['24/7', 'twenty four seven'],
    ['3-2', 'three two', 'three to two'],
    ["It's -5°", "it's minus five degrees"],
    ['No. 1', 'number one'],
    ['June 14', 'june fourteenth', 'june the fourteenth', 'june fourteen'],
    ['75 kg', 'seventy five kilograms', 'seventy five kilos'],
    ['Henry VIII', 'henry eight', 'henry the eighth'],
    ['R2-D2', 'r two d two'],
  ],
  'money and times': [
    ['$5.50', 'five dollars and fifty cents', 'five fifty'],
    ['$1', 'one dollar', 'a dollar'],
    ['$0.99', 'ninety nine cents'],
    ['$2 million', 'two million dollars', 'two million'],
    ['$50k', 'fifty thousand dollars', 'fifty grand'],
    ['a £20 note', 'a twenty pounds note', 'a twenty pound note'],
    ['3:05', 'three oh five', 'five past three'],
    ['7:00', 'seven', "seven o'clock"],
    ['11:45pm', 'eleven forty five p m', 'quarter to twelve p m'],
  ],
  'short forms': [
    ['Mr. & Mrs. Lee', 'mister and missus lee'],
    ['Dr. No', 'doctor no'],
    ['St. Louis', 'saint louis'],
    ['Maple St.', 'maple street'],
    ['the FBI', 'the fbi', 'the f b i'],
    ["the NYPD's", "the nypd's", "the n y p d's"],
    ['U.S.A.', 'u s a'],
  ],
  'broken speech': [
    ['ad-lib', 'ad lib', 'adlib'],
    ["I-I-I don't", "i i i don't", "i don't", "i i don't"],
    ['W-what', 'what', 'what what'],
    ['Nooooo', 'no'],
    ['Zoë’s CAFÉ', "zoe's cafe"],
  ],
};

describe.each(Object.entries(KINDS))('%s', (_, cases) => {
  it.each(cases.map(([text, ...ways]) => [text, ways]))('reads %s', (text, ways) => {
    expect(usualReading(text)).toBe(ways[0]);
    expect(ways.filter((said) => !accepts(text, said))).toEqual([]);
  });
});

it.each([
  ['He is', 'he has'],
  ["we'll", 'well'],
  ['So do I. Will you?', "so do i'll you"],
  ['this is', "this's"],
  ['sing', "sin'"],
  ['re-read', 'read'],
  ['GO NOW', 'g o now'],
  ['1984', 'nineteen eighty'],
])('does not read %s as %s', (text, said) => {
  expect(accepts(text, said)).toBe(false);
});

it('gives every word of any text a bounded number of readings in plain letters', () => {
  const unit = fc.constantFrom(
    ...`aAIsk019 .,'-:/$%&@#*½éƷ\u0301`,
    'constructor',
    'st',
    '000000000',
    'ooo',
    ' million',
  );
  const anyText = fc.oneof(fc.string({ unit, maxLength: 16, size: 'max' }), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(anyText, (text) => {
      const { words, readings } = parseWording(text);
      words.forEach((_, at) => {
        const own = readings.filter(({ from, to }) => from === at && to === at + 1);
        expect(own.length).toBeGreaterThan(0);
        expect(own.length).toBeLessThanOrEqual(24);
      });
      expect(
        readings.flatMap(({ spoken }) => spoken).filter((word) => !/^'?[a-z][a-z']*$/.test(word)),
      ).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});
