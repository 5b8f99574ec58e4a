export { Banner } from './Banner';
export { EmptyState } from './EmptyState';
export { FailurePage } from './FailurePage';
export { ToastView } from './ToastView';
