import type { LatLon } from '@downwind/routing/route';

import type { AreaName } from '../simulation/areas';
import type { BalloonSettings, BalloonState, FlightPlan } from '../simulation/worldApi';
import type { PhoneSettings, PhoneState, PhoneStore } from './phoneStore';

/** Drives the phone page, for the panel, the tests and the screenshots. All values are JSON. */
export interface Simulator {
  getState(): Promise<PhoneState>;

  /** Simulates each second as fast as possible: movement, GPS samples, uploads and timers. */
  runFor(durationS: number): Promise<void>;
  /** Jumps the clocks of phone and relay. Positions stay. */
  skipTime(durationS: number): Promise<void>;

  /** Starts the flight of the other pilot, who shares through the real relay. */
  launchBalloon(plan?: FlightPlan, settings?: Partial<BalloonSettings>): Promise<BalloonState>;
  updateBalloon(settings: Partial<BalloonSettings>): Promise<void>;
  moveBalloon(distanceM: number, bearingDeg: number): Promise<void>;
  /** Descends and lands wherever the balloon then is. */
  landBalloon(): Promise<void>;
  /** Ends its share. */
  stopBalloon(): Promise<void>;

  updatePhone(settings: Partial<PhoneSettings>): Promise<void>;
  /** Delivers `url` as a tapped link. */
  openUrl(url: string): Promise<void>;
  /** Takes effect when the page reloads. */
  corruptRegionFiles(): Promise<void>;

  /** Parks the phone at a point, or at the crew's start in an area. */
  movePhone(destination: AreaName | LatLon): Promise<void>;
  /** Follows the route of the running navigation, and each route that replaces it. */
  drive(): Promise<void>;
  leaveRoute(): Promise<void>;
  /** Walks straight to the route's target. */
  walk(): Promise<void>;
  park(): Promise<void>;
  /** Puts the phone in a basket; by default at the launch. */
  fly(plan?: FlightPlan): Promise<void>;
  /** Null returns to the planned height profile. A descent to the ground lands. */
  setClimbRate(climbRateMs: number | null): Promise<void>;
}

export interface SimulatedPhone {
  simulator: Simulator;
  store: PhoneStore;
}

declare global {
  interface Window {
    /** Set on the phone page once the app has started. */
    phone?: SimulatedPhone;
  }
}

/** Dispatched on the parent window when `window.phone` is set. */
export const PHONE_READY_EVENT = 'phoneready';
