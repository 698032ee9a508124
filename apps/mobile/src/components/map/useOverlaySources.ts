import {
  createDriftData,
  createPathData,
  createRouteData,
  EMPTY_COLLECTION,
  type OverlaySourceId,
} from '@downwind/core/map';
import { toLatLon, type LatLon, type Route } from '@downwind/routing';
import type { FeatureCollection } from 'geojson';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStableValue } from './useStableValue';

/** The vehicle's position on the route: `point` lies on the segment that starts at `segmentIndex`. */
interface RouteProgress {
  segmentIndex: number;
  point: LatLon;
}

export interface OverlayContent {
  balloon?: LatLon | null;
  ownPosition?: LatLon | null;
  route?: Route | null;
  /** Hides the part of the route that is already driven. */
  routeProgress?: RouteProgress | null;
  /** Starts the dots to the balloon at `ownPosition` instead of at the route's end. */
  isOnFoot?: boolean;
  /** Grows at its end, or is replaced by a path of new point objects. */
  flightPath?: readonly LatLon[];
  trail?: readonly LatLon[];
  drift?: { in5Minutes: LatLon; in10Minutes: LatLon } | null;
}

type Sources<Id extends OverlaySourceId> = Record<Id, FeatureCollection>;

/** The most positions of a route or flight path that one fix sends to the map again. */
export const CHUNK_SIZE = 256;
const NO_POINTS: readonly LatLon[] = [];

function useFlightPathSources(
  flightPath: readonly LatLon[],
): Sources<'flightPathHistory' | 'flightPathRecent'> {
  const splitIndex = Math.floor(Math.max(0, flightPath.length - 1) / CHUNK_SIZE) * CHUNK_SIZE;
  const splitPoint = flightPath[splitIndex];
  // The history is the same for as long as the split point is the same object.
  const [history, setHistory] = useState({ splitPoint: NO_POINTS[0], data: EMPTY_COLLECTION });
  if (history.splitPoint !== splitPoint) {
    setHistory({ splitPoint, data: createPathData(flightPath.slice(0, splitIndex + 1)) });
  }
  const flightPathRecent = useStableValue(createPathData(flightPath.slice(splitIndex)));
  return { flightPathHistory: history.data, flightPathRecent };
}

function useRouteSources(content: OverlayContent): Sources<'routeNear' | 'routeFar'> {
  const { route, routeProgress } = content;
  const startIndex = routeProgress?.segmentIndex ?? 0;
  const splitIndex = (Math.floor(startIndex / CHUNK_SIZE) + 1) * CHUNK_SIZE;
  const routeNear = useStableValue(
    route
      ? createRouteData(route, { startIndex, endIndex: splitIndex }, routeProgress?.point)
      : EMPTY_COLLECTION,
  );
  const routeFar = useMemo(
    () =>
      route
        ? createRouteData(route, { startIndex: splitIndex, endIndex: route.geometry.length - 1 })
        : EMPTY_COLLECTION,
    [route, splitIndex],
  );
  return { routeNear, routeFar };
}

function useDriftSources({ balloon, drift }: OverlayContent): Sources<'drift' | 'driftLabels'> {
  const { t } = useTranslation('core');
  const data = useStableValue(
    balloon && drift
      ? createDriftData(balloon, [
          { ...drift.in5Minutes, label: t('drift.minutes', { minutes: 5 }) },
          { ...drift.in10Minutes, label: t('drift.minutes', { minutes: 10 }) },
        ])
      : EMPTY_COLLECTION,
  );
  return { drift: data, driftLabels: data };
}

function getOffNetworkPoints({ balloon, ownPosition, route, isOnFoot }: OverlayContent): LatLon[] {
  const routeEnd = route?.geometry.at(-1);
  const start = isOnFoot ? ownPosition : routeEnd && toLatLon(routeEnd);
  const end = balloon ?? (route && { lat: route.targetLat, lon: route.targetLon });
  // The line starts at the balloon, so that its dots stay in place as the crew walks.
  return start && end ? [end, start] : [];
}

/** Each source keeps its identity until what it draws changes. */
export function useOverlaySources(content: OverlayContent): Sources<OverlaySourceId> {
  const { flightPath = NO_POINTS, trail = NO_POINTS } = content;
  return {
    ...useFlightPathSources(flightPath),
    ...useRouteSources(content),
    trail: useMemo(() => createPathData(trail), [trail]),
    offNetwork: useStableValue(createPathData(getOffNetworkPoints(content))),
    ...useDriftSources(content),
  };
}
