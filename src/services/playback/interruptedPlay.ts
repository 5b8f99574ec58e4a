// Only browsers reject a play() that a pause interrupts: see the web twin.
export {};
