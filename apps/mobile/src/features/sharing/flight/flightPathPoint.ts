import type { LatLon } from '@downwind/routing/route';

export interface FlightPathPoint extends LatLon {
  altM: number | null;
  /** On the relay's clock. */
  timeMs: number;
}
