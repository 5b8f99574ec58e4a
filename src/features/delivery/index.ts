export { judgeDelivery } from './judgeDelivery';
export { measureProsody } from './prosody';
