import fc from 'fast-check';

import { createScorer } from '.';
import { cannedAudio, cannedWords, pronounce } from '../../../tests/fakes/cannedSpeech';
import { parseWording } from '../wording';

function score(text, said, { levels = [], actorStress = null } = {}) {
  const heard = typeof said === 'string' ? cannedWords(said) : said;
  return createScorer(pronounce).score({
    wording: parseWording(text),
    heard,
    samples: cannedAudio(levels),
    actor: actorStress && actorStress.map((stress) => ({ stress, window: null })),
  });
}

const MARKS = { correct: '', mispronounced: '~', missing: '-', extra: '+' };
const marked = ({ words }) =>
  words.map((word) => MARKS[word.status] + (word.expected ?? word.heard)).join(' ');

describe('words', () => {
  it.each([
    ["I'll be back", 'i will be back', "I'll be back", 100],
    ["I'll be back", 'be back', "-I'll be back", 67],
    ['I will be back', "i'll be back", 'I will be back', 100],
    ["I'll be back", 'i be back', "~I'll be back", 83],
    ["I'll be back", 'i would be back', "~I'll be back", 83],
    ['I will be back', 'i be back', 'I -will be back', 75],
    ['I will be back', 'we be back', '-I ~will be back', 63],
    ["I'll be back", 'i will:0.49 be back:0.5', "~I'll be back", 83],
    ["I'll be back", "um i'll be be back", "+um I'll be +be back", 75],
    ["I'll be back", 'i um will be back', "I'll +um be back", 86],
    ["I'll be back", '', "-I'll -be -back", 0],
    ['[sighs] MAN: In 1984', 'in nineteen eighty four', 'In 1984', 100],
    ['In 1984', 'in nineteen eighty five', 'In ~1984', 75],
    ['I know', 'i no', 'I know', 100],
    ['Turn right', 'turn light', 'Turn ~right', 75],
    ['He walked', 'he walk', 'He ~walked', 75],
    ["We'll see", 'well see', "~We'll see", 75],
    ['You are', 'you or', 'You ~are', 75],
    ['He is gone', 'he has gone', 'He ~is gone', 83],
  ])('%s said as "%s" is %s', (text, said, statuses, overall) => {
    const result = score(text, said);
    expect([marked(result), result.overall]).toEqual([statuses, overall]);
  });

  it.each([
    ['most exact matches', 'come here', 'here now', '-come here +now'],
    ['the closest sound', 'go right', 'light', '-go ~right'],
    ['the earliest position', 'go go go', 'go', 'go -go -go'],
  ])('breaks a tie by %s', (_, text, said, statuses) => {
    expect(marked(score(text, said))).toBe(statuses);
  });

  it('gives a unit its lowest confidence and the time of all its heard words', () => {
    expect(score("I'll go", 'i:0.8 will:0.6 go').words[0]).toEqual({
      expected: "I'll",
      heard: 'i will',
      status: 'correct',
      confidence: 0.6,
      window: { startMs: 0, endMs: 800 },
      finding: null,
    });
  });

  it('shares one heard word between the written words that it joins', () => {
    expect(score('I will', "i'll").words.map(({ window }) => window)).toEqual([
      { startMs: 0, endMs: 80 },
      { startMs: 80, endMs: 400 },
    ]);
  });

  it('has low confidence in a substituted word and none in a missing one', () => {
    const [missing, substituted] = score('go right', 'light:0.75').words;
    expect([missing.confidence, substituted.confidence]).toEqual([0, 0.25]);
  });

  it('scores a line with no words without failing', () => {
    expect(score('[thunder]', 'hello')).toMatchObject({ overall: 0, stress: { match: null, points: [] } });
  });

  it('accounts for every written word once, whatever is heard', () => {
    const words = (...choices) => fc.array(fc.constantFrom(...choices)).map((list) => list.join(' '));
    const lines = words('I', 'will', "I'll", 'not', '100', 'gonna', '[sighs]');
    const takes = words('i', 'will', "i'll", "won't", 'a', 'hundred:0.2', 'going', 'to');
    fc.assert(
      fc.property(lines, takes, (text, said) => {
        const result = score(text, said);
        const written = parseWording(text).words.map((word) => word.text);
        expect(result.words.flatMap(({ expected }) => expected ?? [])).toEqual(written);
        expect(result.stress.points).toHaveLength(written.length);
        expect(
          result.words.every(({ status, finding }) => (status === 'mispronounced') === (finding !== null)),
        ).toBe(true);
        expect(result.overall >= 0 && result.overall <= 100).toBe(true);
      }),
    );
  });
});

describe('stress', () => {
  const row = ({ stress }, name) => stress.points.map((point) => point[name] ?? '-').join('');
  const LINE = 'The dog ate my lunch';
  const SAID = 'the dog ate my lunch';

  it('marks the loudest 40% strong, and matches them over the smaller count', () => {
    const result = score(LINE, SAID, { levels: [0.1, 0.5, 0.2, 0.1, 0.4] });
    expect([row(result, 'expected'), row(result, 'user')]).toEqual(['01101', '01001']);
    expect(result.stress).toMatchObject({ source: 'typical', match: 100 });
  });

  it('leaves the overall score alone', () => {
    const result = score(LINE, SAID, { levels: [0.5, 0.1, 0.1, 0.5, 0.1] });
    expect([result.stress.match, result.overall]).toEqual([0, 100]);
  });

  it('uses the actor’s pattern when it has one dot a word', () => {
    const levels = [0.1, 0.5, 0.2, 0.1, 0.4];
    expect(score(LINE, SAID, { levels, actorStress: [0, 1, 0, 1, 0] }).stress).toMatchObject({
      source: 'actor',
      match: 50,
    });
    expect(score(LINE, SAID, { levels, actorStress: [0, 1] }).stress.source).toBe('typical');
  });

  it('leaves missing words and extras out of the 40% and the match', () => {
    const result = score(LINE, 'um the dog my', { levels: [0.9, 0.1, 0.5, 0.2] });
    expect(result.stress.points).toHaveLength(5);
    expect(row(score(LINE, 'the dog my', { levels: [0.1, 0.5, 0.2] }), 'user')).toBe('01-0-');
    expect([row(result, 'user'), result.stress.match]).toEqual(['01-0-', 100]);
  });

  it.each([
    ['one word', 'Run', 'run', '1'],
    ['a line of strong words', 'Run fast', 'run fast', '10'],
    ['a line of weak words', 'It is', 'it is', '10'],
  ])('gives dots and no percentage for %s', (_, text, said, user) => {
    const result = score(text, said, { levels: [0.5, 0.1] });
    expect([row(result, 'user'), result.stress.match]).toEqual([user, null]);
  });
});
