export const TIMING = ``;
