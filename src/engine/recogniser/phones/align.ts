import { classOf, type Phones } from '../sounds/phones';
import type { PhoneScores, Span } from './phoneScores';

/** One frame can count only so much against a phone, so that a badly said word still finds its place. */
export const WORST_FIT = -8;
/** The usual cost, in nats, of leaving a word out. */
export const SKIP_COST = 4;
/** The usual cost of each frame of speech that belongs to no word. */
export const STRAY_COST = 3;
/** Words that lie closer than this run on to each other. */
export const LEAST_PAUSE_FRAMES = 4;
/** Speech that belongs to no word is charged this once, so that it is not used for one stray frame. */
const STRAY_SPEECH_ENTRY = 3;

/** A word that may be said between two nodes of a lattice. Paths start at node 0. */
export interface Arc {
  from: number;
  to: number;
  sounds: Phones[];
  /** Added to the score of any path through this word. */
  bonus?: number;
  /** What it costs to leave the word out. It must be said when there is none. */
  skipCost?: number;
}

/** Where a word was said, phone by phone. */
export interface PlacedWord extends Span {
  phones: (Span & { phone: string })[];
}

/** The best way through a lattice. */
export interface Alignment {
  /** The summed fit of every frame, less costs; -Infinity when the words cannot fit in the frames. */
  score: number;
  /** The arcs taken, by their index, with no place for one that was left out. */
  path: { arc: number; place: PlacedWord | null }[];
  /** Stretches of speech that belong to no word, by the node that they fall on. */
  strays: (Span & { node: number })[];
}

/** Limits on an alignment. */
export interface AlignOptions {
  span?: Span;
  /** The cost of each frame of speech that belongs to no word. None is allowed when it is not given. */
  strayCost?: number;
}

/** The newest event on a path, and a link to the one before. */
interface Trail {
  kind: 'word' | 'phone' | 'skip' | 'pause' | 'stray';
  frame: number;
  /** The arc, or the node of a pause or a stray. */
  index: number;
  phone: string;
  before: Trail | null;
}

/** The best path so far that ends at one node, or in one phone. */
class Token {
  score = -Infinity;
  trail: Trail | null = null;

  /** Takes over another token's path if that is better, and says whether it did. */
  adopt(from: Token, bonus = 0): boolean {
    if (from.score + bonus <= this.score) return false;
    this.score = from.score + bonus;
    this.trail = from.trail;
    return true;
  }

  mark(kind: Trail['kind'], frame: number, index: number, phone = ''): void {
    this.trail = { kind, frame, index, phone, before: this.trail };
  }
}

function retrace(last: Token, end: number): Alignment {
  const alignment: Alignment = { score: last.score, path: [], strays: [] };
  let phones: PlacedWord['phones'] = [];
  for (let trail = last.trail; trail; end = trail.frame, trail = trail.before) {
    const { kind, frame: start, index, phone } = trail;
    if (kind === 'stray') alignment.strays.unshift({ node: index, start, end });
    if (kind === 'skip') alignment.path.unshift({ arc: index, place: null });
    if (kind === 'phone' || kind === 'word') phones.unshift({ phone, start, end });
    if (kind === 'word') {
      alignment.path.unshift({ arc: index, place: { start, end: phones[phones.length - 1].end, phones } });
      phones = [];
    }
  }
  return alignment;
}

/** Finds the path to `lastNode` that fits the frames best, by Viterbi token passing. Arcs come in spoken order. */
export function alignLattice(
  scores: PhoneScores,
  arcs: Arc[],
  lastNode: number,
  options: AlignOptions,
): Alignment {
  const { span = { start: 0, end: scores.frameCount }, strayCost = Infinity } = options;
  const nodes = Array.from({ length: Math.max(0, ...arcs.map(({ to }) => to)) + 1 }, () => ({
    reached: new Token(),
    pause: new Token(),
    stray: new Token(),
  }));
  const chains = arcs.flatMap((arc, index) =>
    arc.sounds.map((phones) => ({
      arc,
      index,
      phones,
      classes: phones.map(classOf),
      tokens: phones.map(() => new Token()),
    })),
  );
  const skips = arcs.flatMap(({ from, to, skipCost }, index) =>
    skipCost === undefined ? [] : { from, to, skipCost, index },
  );
  const skipWords = (frame: number): void => {
    for (const { from, to, skipCost, index } of skips) {
      if (nodes[to].reached.adopt(nodes[from].reached, -skipCost))
        nodes[to].reached.mark('skip', frame, index);
    }
  };

  nodes[0].reached.score = 0;
  skipWords(span.start);
  for (let frame = span.start; frame < span.end; frame++) {
    for (const { arc, index, phones, classes, tokens } of chains) {
      for (let at = tokens.length - 1; at >= 0; at--) {
        const token = tokens[at];
        const moved = at > 0 ? token.adopt(tokens[at - 1]) : token.adopt(nodes[arc.from].reached, arc.bonus);
        if (moved) token.mark(at > 0 ? 'phone' : 'word', frame, index, phones[at]);
        token.score += Math.max(WORST_FIT, scores.fit(frame, classes[at]));
      }
    }
    nodes.forEach(({ reached, pause, stray }, node) => {
      if (pause.adopt(reached)) pause.mark('pause', frame, node);
      if (stray.adopt(reached, -STRAY_SPEECH_ENTRY)) stray.mark('stray', frame, node);
      pause.score += Math.max(WORST_FIT, scores.pauseFit(frame));
      stray.score += scores.speechFit(frame) - strayCost;
      reached.score = -Infinity;
      reached.adopt(pause);
      reached.adopt(stray);
    });
    for (const { arc, tokens } of chains) nodes[arc.to].reached.adopt(tokens[tokens.length - 1]);
    skipWords(frame + 1);
  }
  const { reached } = nodes[lastNode];
  return reached.score > -Infinity ? retrace(reached, span.end) : { score: -Infinity, path: [], strays: [] };
}

/** Aligns words that are said in one fixed order, each in any of its pronunciations. */
export function alignWords(
  scores: PhoneScores,
  words: Phones[][],
  options: AlignOptions & Pick<Arc, 'skipCost'> = {},
): Alignment {
  const arcs = words.map((sounds, at) => ({ from: at, to: at + 1, sounds, skipCost: options.skipCost }));
  return alignLattice(scores, arcs, words.length, options);
}
