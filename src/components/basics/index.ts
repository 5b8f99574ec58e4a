export { announceOnIos } from './announceOnIos';
export { DoubleTapGuard, TapShield } from './doubleTap';
export { ErrorText } from './ErrorText';
export { Icon, type IconName } from './Icon';
export { Pill } from './Pill';
export { shared } from './surfaces';
export { Tappable, type TappableProps } from './Tappable';
export { Words, type Colour } from './Words';
