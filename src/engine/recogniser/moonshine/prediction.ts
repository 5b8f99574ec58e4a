import { caseVariants, END_TOKEN, TOKEN_KINDS, TokenKind } from './vocabulary';

/** Tokens this far below the best, in nats, add nothing that matters to a sum. */
const NEGLIGIBLE = 14;
const FLOOR = 1e-7;

/** The decoder's view of which token comes next. */
export class Prediction {
  /** The likeliest token that is allowed here. */
  readonly best: number = END_TOKEN;
  private readonly top: number = -Infinity;
  private readonly massOfKind = [FLOOR, FLOOR, FLOOR, FLOOR];

  /** A text may not open with its end or with punctuation: the model gives up too easily on learners. */
  constructor(
    private readonly logits: Float32Array,
    private readonly opensText: boolean,
  ) {
    const kinds = TOKEN_KINDS;
    const firstBarredKind = opensText ? TokenKind.Punctuation : TokenKind.Banned;
    let top = -Infinity;
    for (let token = 0; token < logits.length; token++) {
      if (logits[token] > top && kinds[token] < firstBarredKind) {
        top = logits[token];
        this.best = token;
      }
    }
    const least = top - NEGLIGIBLE;
    for (let token = 0; token < logits.length; token++) {
      if (logits[token] > least && kinds[token] < firstBarredKind) {
        this.massOfKind[kinds[token]] += Math.exp(logits[token] - top);
      }
    }
    this.top = top;
  }

  /** The log-probability of a token in any letter case. A word's first token competes only with other words. */
  logProbability(token: number): number {
    let mass = 1e-12;
    for (const variant of caseVariants(token)) mass += Math.exp(this.logits[variant] - this.top);
    const startsWord = TOKEN_KINDS[token] === TokenKind.WordStart && !this.opensText;
    return Math.min(
      0,
      Math.log(mass / (startsWord ? this.massOfKind[TokenKind.WordStart] : this.allowedMass)),
    );
  }

  /** The log-probability that the word so far is complete. */
  get wordEnds(): number {
    return Math.log(1 - this.massOfKind[TokenKind.Continuation] / this.allowedMass);
  }

  /** The log-probability that punctuation or the end of the text comes next. */
  get phraseEnds(): number {
    return Math.log(this.massOfKind[TokenKind.Punctuation] / this.allowedMass);
  }

  private get allowedMass(): number {
    const [continuation, wordStart, punctuation] = this.massOfKind;
    return continuation + wordStart + punctuation;
  }
}
