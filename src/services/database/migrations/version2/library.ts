export const LIBRARY = ``;
