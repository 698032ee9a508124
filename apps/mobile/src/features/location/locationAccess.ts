import type { LocationPermission } from '../../services/LocationProvider';

export type LocationAccess =
  'available' | 'undetermined' | 'denied' | 'servicesOff' | 'approximate';

/** The first obstacle to a precise position. The background permission is never one. */
export function getLocationAccess(permission: LocationPermission): LocationAccess {
  // With services off, iOS reports the app's permission as denied too.
  if (!permission.areServicesEnabled) return 'servicesOff';
  if (permission.foreground !== 'granted') return permission.foreground;
  return permission.isPrecise ? 'available' : 'approximate';
}
