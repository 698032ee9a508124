import type { PositionFix } from '@downwind/core';
import { getDestination } from '@downwind/routing/geometry';

import type { LocationSample } from '../../src/services/LocationProvider';
import type { FakeServices } from '../fakes/createFakeServices';

export const LAUNCH_SITE = { lat: 49.856, lon: 8.8135 };

export interface FlightOptions extends Partial<LocationSample> {
  intervalS?: number;
  climbRateMs?: number;
}

/** A balloon that starts at 500 m and, by default, drifts east at 5 m/s with a fix every 5 s. */
export class SimulatedFlight {
  private position = LAUNCH_SITE;
  private altM = 500;

  constructor(private readonly services: FakeServices) {}

  /** Advances the clock by one interval and returns the sample for that time. */
  async createNextSample({ intervalS = 5, climbRateMs = 0, ...fields }: FlightOptions = {}) {
    const speedMs = fields.speedMs ?? 5;
    const courseDeg = fields.courseDeg ?? 90;
    await this.services.clock.advanceBy(intervalS * 1000);
    this.position = getDestination(this.position, courseDeg, speedMs * intervalS);
    this.altM += climbRateMs * intervalS;
    const timestampMs = this.services.clock.getTimeMs();
    return { ...this.position, altM: this.altM, speedMs, courseDeg, timestampMs, ...fields };
  }

  async emitFix(options: FlightOptions = {}) {
    await this.services.locationProvider.emit(await this.createNextSample(options));
  }

  async flyFor(durationS: number, options: FlightOptions = {}) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += options.intervalS ?? 5) {
      await this.emitFix(options);
    }
  }
}

/** The fixes that reached the relay, accepted or not. */
export function getUploadedFixes({ fakeRelay }: FakeServices) {
  return fakeRelay.requests
    .filter(({ path }) => path.endsWith('/fix'))
    .map(({ body }) => body as PositionFix);
}

/** Holds back the requests whose path ends in `pathSuffix` until the returned function is called. */
export function stallRequests({ fakeRelay }: FakeServices, pathSuffix: string) {
  let releaseRequests: (response?: Response) => void = () => undefined;
  const stalledResponse = new Promise<Response | void>((resolve) => (releaseRequests = resolve));
  fakeRelay.intercept = ({ path }) => (path.endsWith(pathSuffix) ? stalledResponse : undefined);
  return (response?: Response) => {
    fakeRelay.intercept = null;
    releaseRequests(response);
  };
}
