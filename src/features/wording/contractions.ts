import { phraseTable, type Phrases } from './phrases';

const QUESTION_WORD = /^(?:what|where|when|who|why|how)$/;
const SUBJECT = /^(?:i|you|he|she|it|we|they|that|there|here|what|where|when|who|why|how)$/;
const TAKES_NOT = /^(?:is|are|was|were|do|does|did|has|have|had|could|should|would|must|might|need)$/;
const TAKES_HAVE = /^(?:i|you|we|they|who|what|could|should|would|must|might)$/;
/** "This is" and "was is" have no shorter form. */
const ENDS_IN_HISS = /(?:[szx]|[cs]h|[cgsz]e)$/;

const irregularLongForms = phraseTable({
  "won't": 'will not',
  "can't": 'cannot, can not',
  cannot: "can't, can not",
  "shan't": 'shall not',
  "let's": 'let us',
  "ain't": "isn't, aren't, am not, is not, are not, hasn't, haven't, has not, have not",
});

const irregularShortForms = phraseTable({
  'will not': "won't",
  'can not': "can't, cannot",
  'shall not': "shan't",
  'let us': "let's",
  'i am': "i'm",
  'i shall': "i'll",
  'we shall': "we'll",
});

const wordsForEnding = phraseTable({
  "n't": 'not',
  "'ll": 'will',
  "'re": 'are',
  "'ve": 'have',
  "'m": 'am',
  "'d": 'would, had',
  "'s": 'is, has',
});
const wordsAfterQuestionWord = phraseTable({ "'d": 'did', "'s": 'does' });

/** The long forms of a contraction, or none: "he's" gives "he is" and "he has". */
export function expandContraction(word: string): Phrases {
  const irregular = irregularLongForms(word);
  if (irregular.length > 0) return irregular;
  const [, host, ending] = /^(.*[a-z])(n't|'ll|'re|'ve|'m|'d|'s)$/.exec(word) ?? [];
  if (!host || (ending === "'m" && host !== 'i')) return [];

  const verbs = [
    ...wordsForEnding(ending),
    ...(QUESTION_WORD.test(host) ? wordsAfterQuestionWord(ending) : []),
  ];
  if (ending === "'ll" && /^(?:i|we)$/.test(host)) verbs.push('shall');
  return [host, ...expandContraction(host)].flatMap((form) => verbs.map((verb) => `${form} ${verb}`));
}

/** The contractions of two words, or none: "will" and "not" give "won't". */
export function contract(first: string, second: string): Phrases {
  const irregular = irregularShortForms(`${first} ${second}`);
  if (irregular.length > 0) return irregular;
  const onlyIf = (allowed: boolean, ending: string): Phrases => (allowed ? [first + ending] : []);
  switch (second) {
    case 'not':
      return onlyIf(TAKES_NOT.test(first), "n't");
    case 'will':
      return onlyIf(SUBJECT.test(first), "'ll");
    case 'are':
      return onlyIf(/^(?:you|we|they|who|what|there)$/.test(first), "'re");
    case 'have':
      return onlyIf(TAKES_HAVE.test(first), "'ve");
    case 'would':
    case 'had':
      return onlyIf(SUBJECT.test(first), "'d");
    case 'did':
      return onlyIf(QUESTION_WORD.test(first), "'d");
    case 'is':
    case 'has':
      return onlyIf(!ENDS_IN_HISS.test(first) && !first.includes("'"), "'s");
    default:
      return [];
  }
}
