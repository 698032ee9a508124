import {
  createRegionLineData,
  createRegionPlaceData,
  EMPTY_COLLECTION,
  type RegionSourceId,
} from '@downwind/core/map';
import type { RegionPackage } from '@downwind/routing';
import type { FeatureCollection } from 'geojson';
import { useCallback, useEffect, useRef, useState } from 'react';
import isEqual from 'react-fast-compare';
import { useStore } from 'zustand';

import { useFeatures, useServices } from '../../hooks/AppContext';
import type { MapViewport } from '../../services/MapRenderer';
import { getRegionWindow, type RegionWindow } from './regionWindow';
import { simplifyLines } from './simplifyLines';

type RegionSources = Record<RegionSourceId, FeatureCollection>;

/** Skips the windows that a fling or a pinch only passes through. */
export const REGION_READ_DELAY_MS = 200;
const EMPTY_SOURCES: RegionSources = {
  regionLines: EMPTY_COLLECTION,
  regionPlaces: EMPTY_COLLECTION,
};

function readSources(
  packages: readonly RegionPackage[],
  { bbox, lineClasses, toleranceDeg }: RegionWindow,
): RegionSources {
  const lines = packages.flatMap((regionPackage) => regionPackage.findLines(bbox, lineClasses));
  const places = packages.flatMap((regionPackage) => regionPackage.findPlaces(bbox));
  if (lines.length === 0 && places.length === 0) return EMPTY_SOURCES;
  return {
    regionLines: createRegionLineData(simplifyLines(lines, toleranceDeg)),
    regionPlaces: createRegionPlaceData(places),
  };
}

/**
 * The offline map around the viewport. It is drawn under the tiles whatever the network does, so
 * the roads are there when tiles fail and also when a weak signal only stalls them.
 */
export function useRegionSources(): {
  regionSources: RegionSources;
  setViewport: (viewport: MapViewport) => void;
} {
  const { logError } = useServices();
  const packages = useStore(useFeatures().regions.store, (state) => state.packages);
  const [regionWindow, setRegionWindow] = useState<RegionWindow | null>(null);
  const [regionSources, setRegionSources] = useState(EMPTY_SOURCES);
  const latestWindowRef = useRef(regionWindow);

  const setViewport = useCallback((viewport: MapViewport) => {
    const nextWindow = getRegionWindow(viewport);
    if (isEqual(nextWindow, latestWindowRef.current)) return;
    latestWindowRef.current = nextWindow;
    setRegionWindow(nextWindow);
  }, []);

  useEffect(() => {
    // Zoomed out, the last window stays: the layers' own zoom ranges thin it out.
    if (!regionWindow) return;
    const timer = setTimeout(() => {
      try {
        setRegionSources(readSources(packages, regionWindow));
      } catch (error) {
        // A corrupt package also leaves `packages`, which reads the others again.
        logError(error);
      }
    }, REGION_READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [packages, regionWindow, logError]);

  return { regionSources, setViewport };
}
