import type { LatLon } from '@downwind/routing/route';
import { formatLatLonParameter } from '../format/coordinates';

export function buildAppleMapsUrl(destination: LatLon): string {
  return `https://maps.apple.com/?daddr=${formatLatLonParameter(destination)}&dirflg=d`;
}

/** Opens the app where it is installed, and the website elsewhere. */
export function buildGoogleMapsUrl(destination: LatLon): string {
  const latLon = formatLatLonParameter(destination);
  return `https://www.google.com/maps/dir/?api=1&destination=${latLon}&travelmode=driving`;
}

/** Opens Android's default map app. */
export function buildGeoUri(destination: LatLon): string {
  const latLon = formatLatLonParameter(destination);
  return `geo:${latLon}?q=${latLon}`;
}

/** The URL for the default map app of `platform`, which is `ios`, `android` or any other name. */
export function buildSystemMapUrl(destination: LatLon, platform: string): string {
  if (platform === 'ios') return buildAppleMapsUrl(destination);
  return platform === 'android' ? buildGeoUri(destination) : buildGoogleMapsUrl(destination);
}
