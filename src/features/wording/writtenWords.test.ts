import fc from 'fast-check';

import { findWrittenWords, speakableText, splitUnspoken } from './writtenWords';

const wordsOf = (text) => findWrittenWords(text).map((word) => word.text);

describe('findWrittenWords', () => {
  it.each([
    ["I'll be back.", "I'll|be|back"],
    ['Wait—no... really?No - fine--go', 'Wait|no|really|No|fine|go'],
    ['An ad-lib for $5.50 at 3:05, or 1,000.', 'An|ad-lib|for|$5.50|at|3:05|or|1,000'],
    ["'Cause we're goin' in the mid-'90s", "'Cause|we're|goin'|in|the|mid-'90s"],
    ["'Come in,' said 'Martin'.", 'Come|in|said|Martin'],
    ['The U.S. at 5 p.m., Mr. Lee', 'The|U.S.|at|5|p.m.|Mr|Lee'],
    ['Smith & Sons and/or AT&T', 'Smith|&|Sons|and|or|AT&T'],
    ['It’s -5° in Zoë’s café', 'It’s|-5°|in|Zoë’s|café'],
    ['a .45...2 of them', 'a|.45|2|of|them'],
    ['Say 안녕 now', 'Say|now'],
  ])('splits %s', (text, expected) => {
    expect(wordsOf(text).join('|')).toBe(expected);
  });
});

describe('speakableText', () => {
  it.each([
    ['[door slams] Who is it?', 'Who is it?'],
    ['Well (sighs), fine.', 'Well, fine.'],
    ['♪ We were young ♪', 'We were young'],
    ['- Hi. - Hello.', 'Hi. Hello.'],
    ['-Why? -MAN 2: Because.', 'Why? Because.'],
    ['DR. McCOY (ON RADIO): Come in.', 'Come in.'],
    ['>> GUARD #2: Stop!', 'Stop!'],
    ['*sighs* I *really* do.', 'I *really* do.'],
    ['NO. JOHN: Yes.', 'NO. Yes.'],
    ['John: Come here.', 'Come here.'],
    ['- Dr. Lee: Why? - Old man (on radio): Because.', 'Why? Because.'],
    ['Guard 2: Stop! Mary-Jane: No.', 'Stop! No.'],
    ['JOHN: GET DOWN!', 'GET DOWN!'],
    ['저는 Minsu 입니다', 'Minsu'],
    ['Go! [tyres screeching,', 'Go!'],
  ])('leaves what nobody speaks out of %s', (text, expected) => {
    expect(speakableText(text)).toBe(expected);
  });

  it.each([
    'Remember: never run.',
    'Rule 1: Never run.',
    'One thing: never run.',
    'I told Mr. Smith: never run.',
    'Repeat:',
    'Read John 3:16 again.',
    'LISTEN TO ME: RUN!',
    'I said NO: never.',
    'AT 3:05 WE GO',
    "He's in - in a mood",
  ])('keeps all of %s', (text) => expect(speakableText(text)).toBe(text));

  it.each(['', '   ', '[thunder]', '♪ ♪', '- (sighs) - ...', '?!', '안녕하세요'])(
    'has nothing to say for "%s"',
    (text) => {
      expect(speakableText(text)).toBe('');
    },
  );
});

describe('splitUnspoken', () => {
  it('marks cues, labels and dashes', () => {
    expect(splitUnspoken('- MAN: Run! [gunshot]')).toEqual([
      { text: '- MAN:', spoken: false },
      { text: ' Run! ', spoken: true },
      { text: '[gunshot]', spoken: false },
    ]);
  });

  it('gives any text back whole, with its words in order and in place', () => {
    const unit = fc.constantFrom(...`aI5 .'-:[](♪*$é`, 'MAN', 'in', 'em', 'n');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
        expect(splitUnspoken(text).reduce((whole, piece) => whole + piece.text, '')).toBe(text);
        findWrittenWords(text).forEach((word, index, words) => {
          expect(text.slice(word.start, word.end)).toBe(word.text);
          expect(word.start).toBeGreaterThanOrEqual(words[index - 1]?.end ?? 0);
        });
      }),
      { numRuns: 2000 },
    );
  });
});
