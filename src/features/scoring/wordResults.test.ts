import { judgeWords } from '.';
import { cannedWords, pronounce } from '../../../tests/fakes/cannedSpeech';
import { parseWording } from '../wording';

const judge = (text, heard) => judgeWords(parseWording(text), heard, pronounce)[0];

const TH_AS_T = {
  kind: 'sounds',
  word: { spelling: 'three', phones: ['TH', 'R', 'IY1'] },
  sounds: [{ kind: 'swapped', at: 0, expected: 'TH', heard: 'T' }],
};

it.each([
  [{ wrongSounds: TH_AS_T }, { heard: 'three', finding: TH_AS_T }],
  [{ soundedLike: 'seven' }, { heard: 'seven', finding: { kind: 'other-words' } }],
  [
    { text: 'bread', confidence: 0.9 },
    { heard: 'bread', finding: { kind: 'other-words' } },
  ],
  [{}, { heard: 'three', finding: { kind: 'unclear' } }],
])('explains %j', (doubt, result) => {
  expect(judge('three', [{ ...cannedWords('three:0.2')[0], ...doubt }])).toMatchObject(result);
});

it('points into a unit of several words', () => {
  const [thirty, three] = cannedWords('thirty three:0.2');
  expect(judge('33', [thirty, { ...three, wrongSounds: TH_AS_T }])).toMatchObject({
    status: 'mispronounced',
    finding: TH_AS_T,
  });
});
