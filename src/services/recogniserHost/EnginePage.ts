import type { EngineAnswers, EngineRequest, PageMessage } from '../../types/engineMessages';
import { startForegroundTimer } from './foregroundTimer';

/** How long the page may stay silent. A 30 s take needs about 5 s on a laptop, and a cheap phone is slower. */
export const ANSWER_TIMEOUT_MS = 60_000;

/** The page turned a request down because of its audio, so trying again would not help. */
export class RefusedError extends Error {}

interface Waiter {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

let pagesMade = 0;

/** One life of the engine page, from its loading to its first failure. It takes one request at a time. */
export class EnginePage {
  /** Differs for each page, so that React gives each a web view of its own. */
  readonly key = ++pagesMade;
  private send: (json: string) => void = () => {};
  private waiter: Waiter | null = null;
  private hasLoaded = false;
  private failure: Error | null = null;

  constructor(
    readonly url: string,
    private readonly onFailure: () => void,
  ) {}

  /** For the view: how to reach the page. */
  connect(send: (json: string) => void): void {
    this.send = send;
  }

  /** For the view: the page said this. */
  receive(json: string): void {
    const message: PageMessage = JSON.parse(json);
    if (message.type === 'failed') this.fail(message.cause, message.detail);
    else if (message.type === 'refused') this.waiter?.reject(new RefusedError(message.cause));
    else if (message.type === 'answer') this.waiter?.resolve(message.value);
    // A second load means that the browser reloaded the page, which has lost its engine.
    else if (this.hasLoaded) this.fail('The recogniser was reloaded while it was working.');
    else this.markLoaded();
  }

  /** Ends this page for good, with a cause that a learner can read. */
  fail(cause: string, detail?: string): void {
    if (this.failure) return;
    this.failure = new Error(cause, { cause: detail });
    this.waiter?.reject(this.failure);
    this.onFailure();
  }

  /** Waits for the view to load the page, then starts the engine in it. */
  async start(fileUrls: Record<string, string>): Promise<void> {
    if (!this.hasLoaded) await this.nextMessage('The recogniser did not load.');
    await this.ask({ type: 'start', fileUrls });
  }

  async ask<Request extends EngineRequest>(request: Request): Promise<EngineAnswers[Request['type']]> {
    if (this.failure) throw this.failure;
    const answer = this.nextMessage('The recogniser took too long to answer.');
    this.send(JSON.stringify(request));
    return answer as Promise<EngineAnswers[Request['type']]>;
  }

  private markLoaded(): void {
    this.hasLoaded = true;
    this.waiter?.resolve(undefined);
  }

  private nextMessage(timeoutCause: string): Promise<unknown> {
    const cancelTimer = startForegroundTimer(ANSWER_TIMEOUT_MS, () => this.fail(timeoutCause));
    return new Promise((resolve, reject) => {
      this.waiter = { resolve, reject };
    }).finally(() => {
      cancelTimer();
      this.waiter = null;
    });
  }
}
