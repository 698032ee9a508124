import { getBearingDeg, getDistanceM } from '@downwind/routing/geometry';
import type { Route, Router, RouteRequest } from '@downwind/routing/route';

import { buildRoute } from './buildRoute';

export function buildStraightRoute({ from, to }: RouteRequest): Route {
  return buildRoute(
    from,
    [{ bearingDeg: getBearingDeg(from, to), lengthM: getDistanceM(from, to) }],
    to,
  );
}

export class FakeRouter implements Router {
  /** The answer to every request. While null, the route is a straight line to the target. */
  route: Route | null = null;
  readonly requests: RouteRequest[] = [];
  private error: Error | null = null;
  private stalledResponses: (() => void)[] | null = null;

  failWith(error: Error) {
    this.error = error;
  }

  /** Holds back every response until `recover`. */
  stall() {
    this.stalledResponses ??= [];
  }

  recover() {
    this.error = null;
    this.stalledResponses?.forEach((respond) => respond());
    this.stalledResponses = null;
  }

  async getRoute(request: RouteRequest) {
    this.requests.push(request);
    const { stalledResponses } = this;
    if (stalledResponses) await new Promise<void>((resolve) => stalledResponses.push(resolve));
    if (this.error) throw this.error;
    return this.route ?? buildStraightRoute(request);
  }
}
