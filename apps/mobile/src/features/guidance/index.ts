export * from './createGuidanceFeature';
export { getManeuverText } from './maneuverText';
export { isBalloonLive, isFlying } from './session/balloon';
export {
  isActive,
  isDetour,
  isGuided,
  isShareEnded,
  type FailureCause,
  type GuidedSession,
  type NavSession,
} from './session/navSession';
export { isPastRoute } from './session/deviation';
export { getPhase } from './session/phase';
export { isCurrent } from './session/vehicle';
export * from './sessionView';
