import type { WordGuide, WordResult } from '../../types/scoring';
import { transcribe } from './ipa';
import { markSpans, spellPhones } from './letters';
import { joinRuns, type MarkedText } from './marks';
import { mouthTip } from './mouthTips';
import { describeSound, phoneAtFault } from './soundFaults';

/** What a listener heard, and what to do about it. */
export interface Advice {
  heard: string;
  /** Null where nothing true can be said. */
  remedy: string | null;
}

/** What went wrong with a word, surest first. A correct word has nothing. */
export function adviseOnWord({ status, heard, finding }: WordResult): Advice[] {
  if (status === 'correct') return [];
  if (status === 'missing') return [{ heard: 'Not heard', remedy: null }];
  if (status === 'extra') return [{ heard: 'Not in the line', remedy: null }];
  switch (finding?.kind) {
    case 'sounds':
      return finding.sounds.map((sound) => ({
        heard: describeSound(finding.word, sound),
        remedy: mouthTip(finding.word, sound),
      }));
    case 'other-words':
      return [{ heard: `Sounded like “${heard}”`, remedy: null }];
    case 'worded':
      return [{ heard: finding.hint, remedy: null }];
    default:
      return [{ heard: 'Sounded unclear', remedy: 'Listen to it once more, then say it slowly by itself.' }];
  }
}

/** Why a word is mispronounced, in a few words. Null for any other word. */
export function hintFor(word: WordResult): string | null {
  return word.status === 'mispronounced' ? adviseOnWord(word)[0].heard : null;
}

/** A written word with the letters of its wrong sounds marked. */
export function markLetters(written: string, result: WordResult | null): MarkedText {
  const finding = result?.finding;
  if (finding?.kind !== 'sounds') return [{ text: written, marked: false }];
  const spans = spellPhones(written, finding.word);
  return markSpans(written, spans ? finding.sounds.map((sound) => spans[phoneAtFault(sound)]) : []);
}

/** A written word's IPA between slashes, with its wrong sounds marked. Null where its sounds are unknown. */
export function markIpa(guide: WordGuide | null, result: WordResult | null): MarkedText | null {
  const usual = guide?.spoken ?? [];
  let words = usual.map(({ phones }) => transcribe(phones));
  if (result?.finding?.kind === 'sounds') {
    const { word, sounds } = result.finding;
    const marked = transcribe(word.phones, sounds.map(phoneAtFault));
    const places = usual.flatMap(({ spelling }, at) => (spelling === word.spelling ? at : []));
    // It has no one place in "bye-bye", or when "I will" was said for "I'll".
    words = places.length === 1 ? words.map((other, at) => (at === places[0] ? marked : other)) : [marked];
  }
  if (words.length === 0) return null;
  const plain = (text: string): MarkedText[number] => ({ text, marked: false });
  return joinRuns([...words.flatMap((word, at) => [plain(at === 0 ? '/' : ' '), ...word]), plain('/')]);
}
