import { packPhones } from '../../features/scoring/sounds';
import { packedLikeness, type Phones } from './sounds/phones';

/** Words of the line and dictated words that stand for each other. Either side may be empty. */
export interface Pairing {
  /** Places in the line; `lineAt` is where they begin, or the gap that unmatched dictation falls in. */
  lineAt: number;
  lineCount: number;
  dictatedAt: number;
  dictatedCount: number;
  likeness: number;
}

/** Besides one for one, a word may stand for several ("ice cream", "icecream") or for none. */
const SHAPES = [
  [1, 1],
  [1, 2],
  [2, 1],
  [1, 3],
  [3, 1],
  [1, 0],
  [0, 1],
];

const LONGEST_RUN = Math.max(...SHAPES.flat());
const MOST_JOINED_PRONUNCIATIONS = 6;

/** The packed pronunciations of every run of words, by where it starts and how many words it has. */
function joinRuns(words: Phones[][]): string[][][] {
  return words.map((_, start) => {
    const runs = [['']];
    for (const tails of words.slice(start, start + LONGEST_RUN)) {
      const joined = runs[runs.length - 1].flatMap((head) => tails.map((tail) => head + packPhones(tail)));
      runs.push(joined.slice(0, MOST_JOINED_PRONUNCIATIONS));
    }
    return runs;
  });
}

function costOf({ lineCount, dictatedCount, likeness: alike }: Pairing): number {
  if (lineCount === 0 || dictatedCount === 0) return 1;
  if (alike === 1) return 0;
  if (lineCount === dictatedCount) return 1.3 - alike;
  return alike < 0.5 ? Infinity : lineCount + dictatedCount - 0.8 - 1.5 * alike;
}

/** Pairs the words of a line with the words of a dictation, in order, by how alike they sound. */
export function pairBySound(line: Phones[][], dictated: Phones[][]): Pairing[] {
  const [lineRuns, dictatedRuns] = [line, dictated].map(joinRuns);
  const width = dictated.length + 1;
  const costs = new Float64Array((line.length + 1) * width).fill(Infinity).fill(0, 0, 1);
  const lastPairings: Pairing[] = [];
  for (let cell = 1; cell < costs.length; cell++) {
    for (const [lineCount, dictatedCount] of SHAPES) {
      const lineAt = Math.floor(cell / width) - lineCount;
      const dictatedAt = (cell % width) - dictatedCount;
      if (lineAt < 0 || dictatedAt < 0) continue;
      const pairing = { lineAt, lineCount, dictatedAt, dictatedCount, likeness: 0 };
      if (lineCount > 0 && dictatedCount > 0) {
        pairing.likeness = packedLikeness(
          lineRuns[lineAt][lineCount],
          dictatedRuns[dictatedAt][dictatedCount],
        );
      }
      const cost = costs[lineAt * width + dictatedAt] + costOf(pairing);
      if (cost < costs[cell]) [costs[cell], lastPairings[cell]] = [cost, pairing];
    }
  }

  const pairings: Pairing[] = [];
  for (let cell = costs.length - 1; cell > 0; cell = pairings[0].lineAt * width + pairings[0].dictatedAt) {
    pairings.unshift(lastPairings[cell]);
  }
  return pairings;
}
