import { deburr, groupBy, minBy, range } from 'es-toolkit';

import { withoutStress } from '../phones';
import type { Pronunciation } from '../../types/sounds';
import type { Span } from '../wording/unspoken';
import { GRAPHEMES } from './graphemes';
import { joinRuns, type MarkedText } from './marks';

interface Alignment {
  cost: number;
  /** One for each phone. */
  spans: Span[];
}

/** Each phone having letters of its own is the likeliest reading, and a silent e the next. */
const COSTS = { silentE: 1, sharedLetters: 0.9, silentLetter: 2 };
/** Past three silent letters, what looks like a fit is chance. */
const HIGHEST_COST = 6;

const BY_FIRST_PHONE = groupBy(GRAPHEMES, ({ phones }) => phones[0]);

/** The letters that spell each phone, or null where the spelling does not account for the phones. */
function alignLetters(letters: string, phones: string[]): Span[] | null {
  const ended = `${letters}$`;
  // The cheapest alignment of the letters from one place on with the phones from another.
  const best = range(letters.length + 1).map((): (Alignment | undefined)[] => []);
  best[letters.length][phones.length] = { cost: 0, spans: [] };

  for (let start = letters.length - 1; start >= 0; start--) {
    for (let at = 0; at <= phones.length; at++) {
      const choices = (BY_FIRST_PHONE[phones[at]] ?? []).flatMap((grapheme): Alignment[] => {
        const fits =
          ended.startsWith(grapheme.letters, start) &&
          grapheme.phones.every((phone, offset) => phone === phones[at + offset]);
        const end = Math.min(start + grapheme.letters.length, letters.length);
        const rest = fits && best[end][at + grapheme.phones.length];
        if (!rest) return [];
        const cost = rest.cost + (grapheme.phones.length > 1 ? COSTS.sharedLetters : 0);
        return [{ cost, spans: [...grapheme.phones.map(() => ({ start, end })), ...rest.spans] }];
      });
      const afterSilence = best[start + 1][at];
      if (afterSilence) {
        const cost = afterSilence.cost + (letters[start] === 'e' ? COSTS.silentE : COSTS.silentLetter);
        choices.push({ ...afterSilence, cost });
      }
      best[start][at] = minBy(choices, ({ cost }) => cost);
    }
  }
  const whole = best[0][0];
  return whole && whole.cost <= HIGHEST_COST ? whole.spans : null;
}

const plainLetters = (text: string): string =>
  deburr(text)
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** Where each letter of a spoken word stands in the written one: all of it, or just one of its hyphened parts. */
function locate(letters: string, written: string): number[] | null {
  const parts = Array.from(written.matchAll(/[^-‐‑]+/g), (match) => ({ text: match[0], start: match.index }));
  const candidates = plainLetters(written) === letters ? [{ text: written, start: 0 }] : parts;
  const found = candidates.filter(({ text }) => plainLetters(text) === letters);
  if (found.length !== 1) return null;
  const [{ text, start }] = found;
  return text.split('').flatMap((character, at) => Array.from(plainLetters(character), () => start + at));
}

/** The stretch of a written word that spells each phone of a spoken one, or null where that is unsure, as in "33". */
export function spellPhones(written: string, { spelling, phones }: Pronunciation): Span[] | null {
  const letters = plainLetters(spelling);
  const places = locate(letters, written);
  const spans = places && alignLetters(letters, phones.map(withoutStress));
  return spans && spans.map(({ start, end }) => ({ start: places[start], end: places[end - 1] + 1 }));
}

/** A written word with the given stretches marked. */
export function markSpans(written: string, spans: Span[]): MarkedText {
  return joinRuns(
    // An accent that is a character of its own stays with its letter.
    Array.from(written.matchAll(/.[\u0300-\u036f]*/g), ({ 0: text, index }) => ({
      text,
      marked: spans.some(({ start, end }) => index >= start && index < end),
    })),
  );
}
