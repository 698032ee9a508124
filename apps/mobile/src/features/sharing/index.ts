export { createSharingFeature, type SharingFeature } from './createSharingFeature';
export { getOwnDrift } from './drift';
export { getFlightDurationS, type Flight } from './flight/flight';
export { getBandMovement, isInBand, type WindBand } from './flight/windBands';
export { getBestSample } from './instruments';
export {
  getRemainingMs,
  selectActiveShare,
  selectDeletionStatus,
  selectHasFinishedFlight,
  selectIsSharing,
  selectOffersTextMessage,
  type ActiveShare,
  type RegistrationFailure,
  type SharingState,
} from './sharingState';
