import { RelayError } from '@downwind/core';
import { getDistanceM } from '@downwind/routing/geometry';
import {
  RoutingError,
  type LatLon,
  type Profile,
  type Route,
  type RouteRequest,
  type RoutingErrorCode,
} from '@downwind/routing/route';
import { useEffect, useEffectEvent, useState } from 'react';

import { useFeatures, useIsVisible, useServices } from '../../hooks';

const REFRESH_INTERVAL_MS = 15_000;
const MIN_REFRESH_DISTANCE_M = 100;

export type RoutePreview =
  | { status: 'loading' }
  | { status: 'ready'; route: Route }
  | { status: 'failed'; cause: RoutingErrorCode | 'unavailable' };

interface PreviewResult {
  request: RouteRequest;
  preview: RoutePreview;
}

function isOutdated({ request, preview }: PreviewResult, next: RouteRequest): boolean {
  if (preview.status === 'failed' && preview.cause === 'unavailable') return true;
  const movedM = Math.max(getDistanceM(request.from, next.from), getDistanceM(request.to, next.to));
  return request.profile !== next.profile || movedM > MIN_REFRESH_DISTANCE_M;
}

/** The route that "Go to balloon" would take. Null while either position is unknown. */
export function useRoutePreview(
  from: LatLon | null,
  to: LatLon | null,
  profile: Profile,
): RoutePreview | null {
  const { routing } = useFeatures();
  const { clock, logError } = useServices();
  const [result, setResult] = useState<PreviewResult | null>(null);
  const isActive = useIsVisible() && from !== null && to !== null;

  const fetchIfOutdated = useEffectEvent(async (): Promise<PreviewResult | null> => {
    if (!from || !to) return null;
    const request = {
      from: { lat: from.lat, lon: from.lon },
      to: { lat: to.lat, lon: to.lon },
      profile,
    };
    if (result && !isOutdated(result, request)) return null;
    try {
      const { route } = await routing.getRoute(request);
      return { request, preview: { status: 'ready', route } };
    } catch (error) {
      if (!(error instanceof RoutingError || error instanceof RelayError)) logError(error);
      const cause = error instanceof RoutingError ? error.code : 'unavailable';
      return { request, preview: { status: 'failed', cause } };
    }
  });

  useEffect(() => {
    if (!isActive) return;
    let isCurrent = true;
    let cancelTimer: (() => void) | undefined;
    function refreshPreview(): void {
      void fetchIfOutdated().then((nextResult) => {
        if (!isCurrent) return;
        if (nextResult) setResult(nextResult);
        cancelTimer = clock.startTimer(refreshPreview, REFRESH_INTERVAL_MS);
      });
    }
    refreshPreview();
    return () => {
      isCurrent = false;
      cancelTimer?.();
    };
  }, [clock, isActive, profile]);

  if (!from || !to) return null;
  return result?.request.profile === profile ? result.preview : { status: 'loading' };
}
