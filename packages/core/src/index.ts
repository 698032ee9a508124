export * from './clock';
export { formatCoordinates } from './format/coordinates';
export * from './format/countdown';
export * from './format/formatter';
export * from './links/externalMapUrl';
export * from './links/parseSharedText';
export * from './links/shareId';
export * from './links/shareLink';
export * from './locales';
export * from './relay/relayClient';
export { isRelayError, RelayError, type RelayErrorCode } from './relay/relayError';
export type * from './relay/types';
export * from './share/drift';
export * from './share/fix';
export type { ShareSocket, ShareSocketFactory, ShareSocketListener } from './share/shareSocket';
export {
  getClockOffsetMs,
  getRelayTimeMs,
  type ShareState,
  type StoredShareState,
} from './share/shareState';
export * from './share/shareSubscription';
