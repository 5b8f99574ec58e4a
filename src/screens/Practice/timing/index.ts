export { useOpenLine } from '../../../context/listening';
export { SyncStatus } from './SyncStatus';
export { TimingSheet } from './TimingSheet';
