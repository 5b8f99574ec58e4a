import { locateEngineFiles } from './engineFiles';
import { EnginePage } from './EnginePage';

/** Holds the page that the view should show, if any. It is a store for `useSyncExternalStore`. */
export class PageSlot {
  private page: EnginePage | null = null;
  private readonly listeners = new Set<() => void>();

  readonly current = (): EnginePage | null => this.page;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Loads a new page and starts its engine. A page that fails, now or later, leaves the slot by itself. */
  async open(): Promise<void> {
    const { pageUrl, fileUrls } = await locateEngineFiles().catch((cause: unknown) => {
      throw new Error('The recogniser’s files could not be unpacked. The device may be full.', { cause });
    });
    const page = new EnginePage(pageUrl, () => this.show(null));
    this.show(page);
    await page.start(fileUrls);
  }

  /** Unloads the page, which gives all of the engine's memory back. */
  close(): void {
    this.page?.fail('The recogniser was closed.');
  }

  private show(page: EnginePage | null): void {
    this.page = page;
    this.listeners.forEach((listener) => listener());
  }
}
