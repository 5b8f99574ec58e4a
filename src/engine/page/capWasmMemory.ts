const PAGE_BYTES = 65_536;
const MAX_PAGES = (512 * 2 ** 20) / PAGE_BYTES;

/**
 * Limits each WebAssembly memory made from now on to 512 MB. ONNX Runtime asks for a shared one of up to
 * 4 GB, which must be reserved whole, and iPhones refuse that. Past the limit a call fails with an error.
 */
export function capWasmMemory(): void {
  WebAssembly.Memory = new Proxy(WebAssembly.Memory, {
    construct: (Memory, [limits]: [WebAssembly.MemoryDescriptor]) =>
      new Memory({ ...limits, maximum: Math.min(limits.maximum ?? MAX_PAGES, MAX_PAGES) }),
  });
}
