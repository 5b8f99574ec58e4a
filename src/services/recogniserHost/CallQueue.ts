import type { EngineAnswers, EngineRequest } from '../../types/engineMessages';
import { type EnginePage, RefusedError } from './EnginePage';
import type { PageSlot } from './PageSlot';

const TRIES = 2;
const URGENCY: Record<EngineRequest['type'], number> = {
  dictate: 0,
  studyActor: 1,
  guideWords: 2,
  scoreTake: 3,
  start: 4,
};

interface Call {
  request: EngineRequest;
  triesLeft: number;
  resolve(value: never): void;
  reject(error: unknown): void;
}

/** Passes calls to the page one at a time, opening a new page whenever there is none. */
export class CallQueue {
  private calls: Call[] = [];
  private isWorking = false;

  constructor(
    private readonly slot: PageSlot,
    private readonly onIdle: () => void,
  ) {}

  get isIdle(): boolean {
    return !this.isWorking;
  }

  /** Resolves with the page's answer. If the engine fails, the call is tried once more on a new page. */
  add<Request extends EngineRequest>(request: Request): Promise<EngineAnswers[Request['type']]> {
    return new Promise((resolve, reject) => {
      this.calls.push({ request, triesLeft: TRIES, resolve, reject });
      this.wake();
    });
  }

  /** Opens a page if there is none, even with no call waiting, and works until no call is left. */
  wake(): void {
    if (!this.isWorking) void this.work();
  }

  private async work(): Promise<void> {
    this.isWorking = true;
    do {
      const page = this.slot.current();
      if (!page) await this.slot.open().catch((error: unknown) => this.chargeTry(this.calls, error));
      else if (this.calls.length > 0) await this.serve(page, this.mostUrgent());
    } while (this.calls.length > 0);
    this.isWorking = false;
    this.onIdle();
  }

  /** Of equally urgent calls the newest goes first, since that is the one the learner is waiting for. */
  private mostUrgent(): Call {
    return this.calls.reduce((best, call) =>
      URGENCY[call.request.type] >= URGENCY[best.request.type] ? call : best,
    );
  }

  private async serve(page: EnginePage, call: Call): Promise<void> {
    try {
      call.resolve((await page.ask(call.request)) as never);
      this.remove(call);
    } catch (error) {
      if (error instanceof RefusedError) this.giveUp(call, error);
      else this.chargeTry([call], error);
    }
  }

  private chargeTry(calls: Call[], error: unknown): void {
    for (const call of calls) {
      call.triesLeft -= 1;
      if (call.triesLeft === 0) this.giveUp(call, error);
    }
  }

  private giveUp(call: Call, error: unknown): void {
    call.reject(error);
    this.remove(call);
  }

  private remove(call: Call): void {
    this.calls = this.calls.filter((other) => other !== call);
  }
}
