export { adviseOnDelivery } from './deliveryAdvice';
export type { MarkedText } from './marks';
export { isTypicalFault } from './mouthTips';
export { adviseOnWord, hintFor, markIpa, markLetters, type Advice } from './wordAdvice';
