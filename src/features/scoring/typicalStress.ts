import type { Stress } from '../../types/scoring';
import type { Wording } from '../wording/types';
import { canBePreposition, isPreposition } from './prepositions';
import { tagWords, type TaggedWord } from './tagging';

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
const DO_OR_HAVE = /^(?:do|does|did|have|has|had)$/;
const SUBJECT = /^(?:i|you|he|she|we|they)$/;
const ARTICLE = /^(?:a|an|the|my|your|our|their)$/;
const INDEFINITE_PRONOUN = /^(?:some|any|every)(?:one|body|thing)$/;
const CASUAL_MODAL = /^(?:could|should|would|must)'?a$/;

/** Function words that the tagger sometimes files among nouns, verbs or adjectives. */
const ALWAYS_WEAK = new Set(
  `be am is are was were been being a an the as than & his her its mine yours hers ours theirs
  let's gonna gotta outta 'em 'cause ya y'all`.split(/\s+/),
);

const hasTag = (word: TaggedWord | undefined, ...tags: string[]): boolean =>
  tags.some((tag) => word?.tags.has(tag));

/** "Do" and "have" are main verbs in "I do" and "I have a dog", but not in "do you" or "I have not". */
function isMainVerb(verb: TaggedWord, previous?: TaggedWord, next?: TaggedWord): boolean {
  if (!next) return true;
  if (hasTag(verb, 'Auxiliary') || SUBJECT.test(next.word) || /^(?:not|to|been|got)$/.test(next.word))
    return false;
  if (verb.inQuestion && (!previous || hasTag(previous, 'QuestionWord', 'Conjunction'))) return false;
  return !hasTag(next, 'Verb');
}

/** "Like" is a preposition in "crushed like an egg", and a verb in "I did like it". */
const leadsToComparison = (word?: TaggedWord): boolean =>
  hasTag(word, 'PastTense', 'Gerund', 'Adjective') && !DO_OR_HAVE.test(word?.word ?? '');

/** `previous` and `next` are the word's neighbours within its clause. */
function isContentWord(tagged: TaggedWord, previous?: TaggedWord, next?: TaggedWord): boolean {
  const { word } = tagged;
  if (NEGATIVE.test(word)) return true;
  if (ALWAYS_WEAK.has(word) || ARTICLE.test(word) || CASUAL_MODAL.test(word)) return false;
  if (INDEFINITE_PRONOUN.test(word.replace(/'.*/, ''))) return false;
  if (DO_OR_HAVE.test(word)) return isMainVerb(tagged, previous, next);
  // The tagger takes all of "as long as" for a preposition, "a can" for a modal and "in-law" for its first part.
  if (previous?.word === 'as' && next?.word === 'as') return true;
  const followsArticle = ARTICLE.test(previous?.word ?? '');
  if (hasTag(tagged, 'Modal') && followsArticle) return true;
  if (word.includes('-') && !hasTag(tagged, 'Pronoun')) return true;
  if (canBePreposition(word)) return followsArticle || !isPreposition(tagged, previous, next);
  if (word === 'like' && leadsToComparison(previous)) return false;
  return !hasTag(tagged, ...FUNCTION_TAGS);
}

/** Marks nouns, main verbs, adjectives, adverbs and negatives as strong, and function words as weak. */
export function typicalStress(wording: Wording): Stress[] {
  const words = tagWords(wording);
  return words.map((word, index) => {
    const previous = words[index - 1]?.endsClause ? undefined : words[index - 1];
    const next = word.endsClause ? undefined : words[index + 1];
    return isContentWord(word, previous, next) ? 1 : 0;
  });
}
