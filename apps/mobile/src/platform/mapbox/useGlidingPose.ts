import { getTurnAngleDeg, type LatLon } from '@downwind/routing';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MapMarker } from '../../services/MapRenderer';

export interface MarkerPose extends LatLon {
  headingDeg: number;
}

function interpolatePose(start: MarkerPose, end: MarkerPose, progress: number): MarkerPose {
  return {
    lat: start.lat + (end.lat - start.lat) * progress,
    lon: start.lon + getTurnAngleDeg(start.lon, end.lon) * progress,
    headingDeg: start.headingDeg + getTurnAngleDeg(start.headingDeg, end.headingDeg) * progress,
  };
}

/** Where to draw the marker in this frame, as it moves at constant speed to its newest position. */
export function useGlidingPose({ point, headingDeg = 0, glideMs }: MapMarker): MarkerPose {
  const { lat, lon } = point;
  const [pose, setPose] = useState<MarkerPose>({ lat, lon, headingDeg });
  const getCurrentPose = useEffectEvent(() => pose);

  useEffect(() => {
    if (glideMs === 0) return;
    const start = getCurrentPose();
    const end = { lat, lon, headingDeg };
    const startTimeMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = (performance.now() - startTimeMs) / glideMs;
      setPose(progress < 1 ? interpolatePose(start, end, progress) : end);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lon, headingDeg, glideMs]);

  return glideMs === 0 ? { lat, lon, headingDeg } : pose;
}
