export { MisfitBanner } from './MisfitBanner';
export { SyncStatus } from './SyncStatus';
export { TimingSheet } from './TimingSheet';
