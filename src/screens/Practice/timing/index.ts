export { SyncStatus } from './SyncStatus';
export { TimingSheet } from './TimingSheet';
export { useOpenLine } from './useOpenLine';
