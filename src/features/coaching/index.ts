export { adviseOnDelivery } from './deliveryAdvice';
export type { MarkedText } from './marks';
export { adviseOnWord, hintFor, markIpa, markLetters, type Advice } from './wordAdvice';
