export const TARGETS = ``;
