import { range, sortBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import type { Line, LineDraft, RevisedLine } from '../../types/library';
import { plainWords } from '../search';
import { speakableText } from '../wording/writtenWords';

/** A line with up to this share of its letters changed has only been corrected. */
const CORRECTION_SHARE = 0.3;
/** How many lines from its expected place a line is looked for, unless its text alone tells it apart. */
const REACH = 10;

/** The position of each old line among the new ones, where it has been found. */
type Places = (number | undefined)[];

const lettersOf = ({ textEn }: LineDraft): string => plainWords(speakableText(textEn) || textEn).join('');

function changedShare(a: string, b: string): number {
  if (a === b) return 0;
  const longer = Math.max(a.length, b.length);
  // The difference in length is a floor, which spares most comparisons.
  return Math.abs(a.length - b.length) > CORRECTION_SHARE * longer ? 1 : distance(a, b) / longer;
}

function positionsByText(texts: string[], isFree: (position: number) => boolean): Map<string, number[]> {
  const positions = new Map(texts.map((text): [string, number[]] => [text, []]));
  texts.forEach((text, position) => isFree(position) && positions.get(text)?.push(position));
  return positions;
}

/** For each old line, how far the nearest line found on one side of it has moved. */
function shiftsOfNeighbours(places: Places, order: number[], shiftAtEdge: number): number[] {
  const shifts: number[] = [];
  let shift = shiftAtEdge;
  for (const from of order) {
    shift = (places[from] ?? from + shift) - from;
    shifts[from] = shift;
  }
  return shifts;
}

/** As in a patience diff, texts that occur once are paired first, and guide the search for the rest. */
function findPlaces(before: string[], after: string[]): Places {
  const places: Places = before.map(() => undefined);
  const taken = new Set<number>();

  function pair(from: number, to: number | undefined): void {
    if (to === undefined || taken.has(to) || places[from] !== undefined) return;
    places[from] = to;
    taken.add(to);
  }

  function pairInOrder(mostRepeats: number): void {
    const candidates = positionsByText(after, (to) => !taken.has(to));
    for (const [text, froms] of positionsByText(before, (from) => places[from] === undefined)) {
      const tos = candidates.get(text) ?? [];
      if (Math.max(froms.length, tos.length) <= mostRepeats) froms.forEach((from, at) => pair(from, tos[at]));
    }
  }

  function pairNearby(mostChanged: number): void {
    const order = range(before.length);
    const above = shiftsOfNeighbours(places, order, 0);
    const below = shiftsOfNeighbours(places, [...order].reverse(), after.length - before.length);
    const candidates: { from: number; to: number; changed: number; away: number; doubt: number }[] = [];
    for (const from of order.filter((position) => places[position] === undefined)) {
      const doubt = Math.abs(above[from] - below[from]);
      for (const shift of new Set([above[from], below[from]])) {
        for (let step = -REACH; step <= REACH; step++) {
          const to = from + shift + step;
          if (after[to] === undefined || taken.has(to) || (mostChanged === 0 && before[from] !== after[to]))
            continue;
          const changed = changedShare(before[from], after[to]);
          if (changed <= mostChanged) candidates.push({ from, to, changed, away: Math.abs(step), doubt });
        }
      }
    }
    for (const { from, to } of sortBy(candidates, ['changed', 'away', 'doubt'])) pair(from, to);
  }

  pairInOrder(1);
  pairNearby(0);
  pairInOrder(Infinity);
  pairNearby(CORRECTION_SHARE);
  return places;
}

/** Gives each new line the old one that it continues: one with the same words, or words only corrected. */
export function reviseLines(lines: Line[], drafts: LineDraft[]): RevisedLine[] {
  const places = findPlaces(lines.map(lettersOf), drafts.map(lettersOf));
  const continued = new Map(places.map((to, from) => [to, lines[from]]));
  return drafts.map((draft, position) => {
    const old = continued.get(position);
    // A subtitle's Korean may have come from a second file. A typed line's is all in its text.
    const typed = draft.startMs === null;
    return { ...draft, id: old?.id, textKo: draft.textKo ?? (old && !typed ? old.textKo : null) };
  });
}
