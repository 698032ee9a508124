export * from './createReceivedSharesFeature';
export {
  getFixAgeMs,
  getShareStatus,
  isShareUsable,
  type ReceivedShare,
  type ShareStatus,
} from './receivedShare';
export * from './receivedSharesState';
