export const REVIEW = ``;
