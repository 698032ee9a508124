import type { Route } from '@downwind/routing/route';

import type { LocationSample } from '../../../services/LocationProvider';
import type { RouteSource, SourcedRoute } from '../../routing';
import { createDeviation, updateDeviation } from './deviation';
import { createGuidedRoute, type RoutePoint } from './guidedRoute';
import { joinRoutes, removeInitialRestriction } from './joinRoutes';
import type { Guidance, NavSession } from './navSession';
import { advanceProgress, createProgress } from './progress';
import { isReliable, isUnconfirmedJump, updateVehicle, type Vehicle } from './vehicle';

function trackVehicle(guidance: Guidance, previous: Vehicle, vehicle: Vehicle): Guidance {
  const { guidedRoute } = guidance;
  const progress = advanceProgress(guidedRoute, guidance.progress, previous, vehicle);
  return {
    ...guidance,
    progress,
    deviation: updateDeviation(guidance.deviation, guidedRoute, progress, vehicle),
  };
}

/** Places the vehicle on a new route. It may have driven on while the route was calculated. */
export function createGuidance(route: Route, source: RouteSource, vehicle: Vehicle): Guidance {
  const guidedRoute = createGuidedRoute(route);
  const guidance = {
    guidedRoute,
    source,
    progress: createProgress(guidedRoute),
    deviation: createDeviation(vehicle),
  };
  return isReliable(vehicle)
    ? trackVehicle(guidance, { ...vehicle, ...guidedRoute.start.point }, vehicle)
    : guidance;
}

/** `junction` is the point of the previous route from which `route` was requested, if any. */
export function replaceGuidance(
  previous: Guidance,
  junction: RoutePoint | null,
  { route, source }: SourcedRoute,
  vehicle: Vehicle,
): Guidance {
  const isOnRestrictedWay =
    previous.deviation.state !== 'offRoute' && (junction ?? previous.progress).segment.isRestricted;
  const continuation = isOnRestrictedWay ? removeInitialRestriction(route) : route;
  if (!junction) return createGuidance(continuation, source, vehicle);
  // The vehicle keeps its matched point, since the latest fix can be an outlier.
  return createGuidance(joinRoutes(previous, junction, continuation), source, {
    ...vehicle,
    ...previous.progress.point,
  });
}

export function applySample(session: NavSession, sample: LocationSample): NavSession {
  const previous = session.vehicle;
  const vehicle = updateVehicle(previous, sample);
  if (!session.guidance || !previous || !isReliable(sample)) return { ...session, vehicle };
  // An outlier that happens to fall on the route does not join it.
  if (session.guidance.deviation.state === 'approaching' && isUnconfirmedJump(previous, vehicle))
    return { ...session, vehicle };
  return { ...session, vehicle, guidance: trackVehicle(session.guidance, previous, vehicle) };
}
