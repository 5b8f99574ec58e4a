import { createHash } from 'node:crypto';

import { bisect, cumsum } from 'd3-array';
import { randomLcg } from 'd3-random';
import { sortBy } from 'es-toolkit';

/** Seeded chance, so that every run of the fit makes the same choices. */
export class Random {
  readonly next: () => number;

  constructor(seed: string) {
    const hash = createHash('sha256').update(seed).digest();
    this.next = randomLcg(hash.readUInt32LE() / 2 ** 32);
  }

  between(low: number, high: number): number {
    return low + this.next() * (high - low);
  }

  /** A whole number from 0 up to, but not including, `count`. */
  below(count: number): number {
    return Math.floor(this.next() * count);
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  /** Picks an item with a chance in proportion to its weight. */
  pickBy<Item>(items: readonly Item[], weightOf: (item: Item) => number): Item {
    const totals = cumsum(items, weightOf);
    return items[bisect(totals, this.next() * totals[items.length - 1])];
  }

  shuffled<Item>(items: readonly Item[]): Item[] {
    return sortBy(
      items.map((item) => ({ item, rank: this.next() })),
      ['rank'],
    ).map(({ item }) => item);
  }
}
