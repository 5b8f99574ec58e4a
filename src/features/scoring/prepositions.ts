// The tagger takes any verb and preposition that can be a phrasal verb for one ("leaves in five minutes"),
// and misses a particle that stands apart ("let me in"), so these words go by their place in the clause.
import type { TaggedWord } from './tagging';

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

const ONLY_PREPOSITIONS = setOf(
  `about after against amid among at beside between despite during for from into of onto per till to toward
  towards until unto upon via with within without`,
);
/** With no object, these are adverbs: "come in", "it's over". */
const ALSO_ADVERBS = setOf(
  `aboard above across along around before behind below beneath beyond by down in inside near off on out
  outside over past round since through throughout under underneath up`,
);
/** What follows a word that has no object: "let me in, please". */
const AFTER_AN_ADVERB = setOf(
  `and but or if when while because again already anyway later now please soon today tomorrow tonight
  yesterday yet`,
);
/** These prepositions can begin another's object: "in about an hour". */
const ROUGHLY = setOf('about around between over under');
/** These verbs need an object, so a word that comes before it is their particle: "turn on the light". */
const NEEDS_OBJECT =
  /^(?:bring|brought|fill|find|found|g[ai]ve|giving|pick|put|putting|shut|switch|take|taking|took|turn)(?:e?s|ed|ing|n)?$/;
/** These words' preposition stays one when its object has gone ahead: "the house I live in". */
const NEEDS_PREPOSITION =
  /^(?:bas|believ|count|depend|focus|insist|interest|liv|rel[iy]|work)(?:e|e?s|ed|ing)?$/;

/** Whether a word can be a preposition. */
export function canBePreposition(word: string): boolean {
  return ONLY_PREPOSITIONS.has(word) || ALSO_ADVERBS.has(word);
}

function hasObject({ word, tags }: TaggedWord, next?: TaggedWord): boolean {
  if (!next) return false;
  // "It's cold in here", but "what's going on here".
  if (/^t?here$/.test(next.word)) return !tags.has('Particle');
  if (AFTER_AN_ADVERB.has(next.word))
    return /^(?:by|before|since)$/.test(word) && !next.tags.has('Conjunction');
  return !canBePreposition(next.word) || ROUGHLY.has(next.word);
}

/** Whether a word that can be a preposition is one between these neighbours in its clause. */
export function isPreposition(tagged: TaggedWord, previous?: TaggedWord, next?: TaggedWord): boolean {
  const before = previous?.word ?? '';
  if (ONLY_PREPOSITIONS.has(tagged.word)) return true;
  if (/^[io]n$/.test(tagged.word) && NEEDS_PREPOSITION.test(before)) return true;
  if (tagged.tags.has('Particle') && NEEDS_OBJECT.test(before) && !next?.tags.has('Date')) return false;
  return hasObject(tagged, next);
}
