const BALLAST_COUNT = 8;
/** 32 MB, in WebAssembly pages. */
const BALLAST = { initial: 512, maximum: 512 };

/**
 * Prompts a garbage collection. WebKit waits until a heap has about doubled, and counts the models as heap,
 * so it would sit on hundreds of megabytes of spent tensors. These memories count towards that limit too,
 * but are never touched, so the system gives them no pages.
 */
export function nudgeCollector(): void {
  try {
    for (let made = 0; made < BALLAST_COUNT; made++) new WebAssembly.Memory(BALLAST);
  } catch {
    // Out of address space. A browser says so only after it has collected all that it can.
  }
}
