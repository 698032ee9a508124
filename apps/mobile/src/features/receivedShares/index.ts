export * from './createReceivedSharesFeature';
export {
  createReceivedShare,
  getFixAgeMs,
  getShareStatus,
  isShareUsable,
  type ReceivedShare,
  type ShareStatus,
} from './receivedShare';
export * from './receivedSharesState';
