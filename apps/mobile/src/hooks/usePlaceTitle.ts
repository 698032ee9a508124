import { formatCoordinates } from '@downwind/core';
import type { LatLon } from '@downwind/routing/route';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFeatures } from './AppContext';

/** "Near Roßdorf", or the coordinates where no place is known. Null without a point. */
export function usePlaceTitle(point: LatLon | null): string | null {
  const { t } = useTranslation();
  const { places, regions } = useFeatures();
  const packages = useStore(regions.store, (state) => state.packages);
  const [placeName, setPlaceName] = useState<string | null>(null);
  const lat = point?.lat;
  const lon = point?.lon;

  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    let isCurrent = true;
    void places.findPlaceName({ lat, lon }).then((name) => {
      if (isCurrent) setPlaceName(name);
    });
    return () => {
      isCurrent = false;
    };
  }, [places, packages, lat, lon]);

  if (!point) return null;
  return placeName === null ? formatCoordinates(point) : t('nearPlace', { place: placeName });
}
