export { wordColumns, type WordColumn } from './columns';
export { bestBefore, describeChange, describeWord, summariseAttempt, UNSCORED_TITLES } from './descriptions';
export { stressAdvice } from './stressAdvice';
