/** The rate, in hertz, of every stored take and of all audio that the recogniser hears. */
export const SAMPLE_RATE = 16_000;
