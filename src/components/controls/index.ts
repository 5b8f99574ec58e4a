export { Button } from './Button';
export { Field } from './Field';
export { IconButton } from './IconButton';
export { MenuRow } from './MenuRow';
export { SearchField } from './SearchField';
export { Segments } from './Segments';
export { Stepper } from './Stepper';
