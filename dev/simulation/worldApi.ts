import type { LatLon } from '@downwind/routing/route';

import type { AreaName, Areas } from './areas';

export interface BalloonSettings {
  /** Without signal the balloon flies on and uploads nothing. */
  hasSignal: boolean;
  /** Without GPS the share exists but gets no fix. */
  hasGps: boolean;
  batteryPercent: number;
}

export interface FlightPlan {
  /** Default: `hesse`. */
  area?: AreaName;
  /** The fraction of the flight line already flown; 1 is landed. */
  progress?: number;
}

export interface BalloonState extends BalloonSettings {
  link: string;
  /** The link that its pilot would send by text message now. */
  textMessageLink: string;
  position: LatLon;
  heightM: number;
  isLanded: boolean;
}

/** What all open phone pages share: the relay's clock and one balloon with a simulated pilot. */
export interface WorldState {
  relayUrl: string;
  areas: Areas;
  /** Simulated time minus `Date.now()`. */
  clockOffsetMs: number;
  balloon: BalloonState | null;
}

export type WorldCommand =
  | { type: 'getState' }
  | { type: 'advanceClock'; durationMs: number }
  | { type: 'launchBalloon'; plan: FlightPlan; settings: Partial<BalloonSettings> }
  | { type: 'updateBalloon'; settings: Partial<BalloonSettings> }
  | { type: 'moveBalloon'; bearingDeg: number; distanceM: number }
  | { type: 'landBalloon' }
  | { type: 'stopBalloon' };
