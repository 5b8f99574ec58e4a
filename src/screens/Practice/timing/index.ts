export { SyncStatus } from './SyncStatus';
export { TimingSheet } from './TimingSheet';
