import nlp from 'compromise/two';

import type { Stress } from '../../types/scoring';
import { plainSpelling, type Wording } from '../wording';

/** A written word, as the tagger saw it in its sentence. */
interface TaggedWord {
  word: string;
  tags: Set<string>;
  /** Punctuation or the line's end follows it. */
  endsClause: boolean;
}

const FUNCTION_TAGS = [
  'Pronoun',
  'Determiner',
  'Preposition',
  'Conjunction',
  'QuestionWord',
  'Modal',
  'Auxiliary',
  'There',
];
const NEGATIVE = /^(?:no|not|never|cannot|none|nothing|nobody|neither)$|n't$/;
const BE = /^(?:be|am|is|are|was|were|been|being)$/;
const DO_OR_HAVE = /^(?:do|does|did|have|has|had)$/;
const SUBJECT = /^(?:i|you|he|she|we|they)$/;
/** Function words that the tagger files among nouns, verbs or adjectives. */
const ALWAYS_WEAK =
  /^(?:(?:some|any|every)(?:one|body|thing)|my|your|his|her|its|our|their|let's|gonna|gotta|outta|'?em|'cause|ya|y'all|a|an|the|to|of|as|than|&)$/;

function tagWords({ text, words }: Wording): TaggedWord[] {
  const spellings = words.map((word) => plainSpelling(word.text));
  const isShouted = !spellings.some((word) => /[a-z]/.test(word));
  // The tagger splits words its own way, so it gets a copy of the line in which each word's place is known.
  let sentence = '';
  const places = words.map(({ end }, index) => {
    const start = sentence.length;
    const mark =
      /[.,;:!?…–—-]/.exec(text.slice(end, words[index + 1]?.start))?.[0].replace(/[…–—-]/, ',') ?? '';
    sentence += `${isShouted ? spellings[index].toLowerCase() : spellings[index]}${mark} `;
    return { start, end: sentence.length, endsClause: mark !== '' || index === words.length - 1 };
  });

  let position = 0;
  const terms = nlp(sentence)
    .termList()
    .map((term) => {
      const start = position + term.pre.length;
      position = start + term.text.length + term.post.length;
      return { start, text: term.text, tags: term.tags };
    });
  return places.map(({ start, end, endsClause }, index) => ({
    word: spellings[index].toLowerCase(),
    tags:
      terms.find((term) => term.text !== '' && term.start >= start && term.start < end)?.tags ?? new Set(),
    endsClause,
  }));
}

/** "Do" and "have" are main verbs in "I do" and "I have a dog", but not in "do you" or "I have not". */
function isMainVerb({ tags, endsClause }: TaggedWord, previous?: TaggedWord, next?: TaggedWord): boolean {
  if (endsClause || !next) return true;
  if (tags.has('Auxiliary') || /^(?:not|to|been|got)$/.test(next.word)) return false;
  const opensQuestion = !previous || previous.endsClause || previous.tags.has('QuestionWord');
  return !(SUBJECT.test(next.word) || (opensQuestion && next.tags.has('Noun') && next.word !== 'it'));
}

function isContentWord(tagged: TaggedWord, previous?: TaggedWord, next?: TaggedWord): boolean {
  const { word, tags } = tagged;
  if (NEGATIVE.test(word)) return true;
  if (word.includes('-') && !tags.has('Pronoun')) return true;
  if (BE.test(word) || ALWAYS_WEAK.test(word.replace(/'(?:s|ll|d)$/, '')) || ALWAYS_WEAK.test(word))
    return false;
  if (DO_OR_HAVE.test(word)) return isMainVerb(tagged, previous, next);
  return !FUNCTION_TAGS.some((tag) => tags.has(tag));
}

/** Marks nouns, main verbs, adjectives, adverbs and negatives as strong, and function words as weak. */
export function typicalStress(wording: Wording): Stress[] {
  return tagWords(wording).map((word, index, all) =>
    isContentWord(word, all[index - 1], all[index + 1]) ? 1 : 0,
  );
}
