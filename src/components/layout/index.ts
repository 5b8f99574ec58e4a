export { Confirmation } from './Confirmation';
export { Group } from './Group';
export { LongList } from './LongList';
export { Page } from './Page';
export { PageTitle } from './PageTitle';
export { Sheet } from './Sheet';
export { TopBar } from './TopBar';
export { useWindowShape } from './useWindowShape';
