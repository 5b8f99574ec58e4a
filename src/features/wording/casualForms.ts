import { phraseTable, type Phrases } from './phrases';

/** Casual forms that are accepted for their careful forms, and the other way round. */
const BOTH_WAYS: [casual: string, careful: string][] = [
  ['gonna', 'going to'],
  ['wanna', 'want to'],
  ['wanna', 'want a'],
  ['gotta', 'got to'],
  ['gotta', 'got a'],
  ['kinda', 'kind of'],
  ['sorta', 'sort of'],
  ['outta', 'out of'],
  ['lotta', 'lot of'],
  ['oughta', 'ought to'],
  ['lemme', 'let me'],
  ['gimme', 'give me'],
  ['dunno', "don't know"],
  ['gotcha', 'got you'],
  ['coulda', 'could have'],
  ['shoulda', 'should have'],
  ['woulda', 'would have'],
  ['alright', 'all right'],
  ["c'mon", 'come on'],
  ["y'all", 'you all'],
  ["'cause", 'because'],
  ["'em", 'them'],
  ["'til", 'until'],
];

/** Spellings of casual speech. They may be read carefully, but are not offered for careful text. */
const carefulOnly = phraseTable({
  ya: 'you',
  gotta: 'have got to',
  yer: "your, you're",
  cause: 'because',
  cos: "'cause, because",
  "'cos": "'cause, because",
  cuz: "'cause, because",
  em: "'em, them",
  til: 'till, until',
  "'till": 'till, until',
  "'bout": 'about',
  "'round": 'round, around',
  "'tis": 'it is',
  "'twas": 'it was',
  "'n'": 'and',
  "'n": 'and',
  "n'": 'and',
  "'im": 'him',
  "'fraid": 'afraid',
  "'scuse": 'excuse',
  "'kay": 'okay',
  "o'": 'of',
  "ol'": 'old',
  "y'know": 'you know',
  "d'you": 'do you',
  "c'mere": 'come here',
  "could'a": "coulda, could've, could have",
  "should'a": "shoulda, should've, should have",
  "would'a": "woulda, would've, would have",
  coulda: "could've",
  shoulda: "should've",
  woulda: "would've",
  musta: "must've, must have",
  dunno: 'do not know',
  hafta: 'have to',
  tryna: 'trying to',
  betcha: 'bet you',
  dontcha: "don't you",
  whatcha: 'what are you, what you, what do you',
  whaddya: 'what do you, what are you',
  helluva: 'hell of a',
  imma: "i'm gonna, i'm going to",
  tho: 'though',
  thru: 'through',
});

/** An "-ing" that is an ending: "going" and "nothing" have one, "sing" and "thing" do not. */
const ING_ENDING = /^(.*[aeiouy].*in)(g|')$/;

/** The careful forms of a casual word, or none: "gonna" gives "going to". */
export function carefulForms(word: string): Phrases {
  const [, stem, ending] = ING_ENDING.exec(word) ?? [];
  return [
    ...BOTH_WAYS.filter(([casual]) => casual === word).map(([, careful]) => careful),
    ...carefulOnly(word),
    ...(ending === "'" ? [`${stem}g`] : []),
    ...(/^(?:no|some|any|go|do|com|talk|look|gett|try|say|freak|frigg|darl)(?:th)?in$/.test(word)
      ? [`${word}g`]
      : []),
  ];
}

/** The casual forms of one word or two, or none: "going to" gives "gonna". */
export function casualForms(phrase: string): Phrases {
  const [, stem, ending] = ING_ENDING.exec(phrase) ?? [];
  return [
    ...BOTH_WAYS.filter(([, careful]) => careful === phrase).map(([casual]) => casual),
    ...(ending === 'g' && !phrase.includes(' ') ? [`${stem}'`] : []),
  ];
}
