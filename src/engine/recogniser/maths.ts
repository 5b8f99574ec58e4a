import { mean } from 'es-toolkit';

/** The mean of one measure over some items, or 0 when there are none. */
export function average<Item>(items: readonly Item[], measure: (item: Item) => number): number {
  return items.length === 0 ? 0 : mean(items.map(measure));
}

/** Turns log-odds into a probability. */
export function sigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

/** Shrinks a score in nats towards 0, keeping its sign, so that no outlier can rule a judge. */
export function squash(nats: number): number {
  return Math.sign(nats) * Math.log1p(Math.min(Math.abs(nats), 200));
}
