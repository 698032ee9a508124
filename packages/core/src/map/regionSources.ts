import type { MapLine, MapLineClass, Place } from '@downwind/routing/region-package';
import type { FeatureCollection } from 'geojson';

import { createCollection, createPointFeature } from './overlaySources';

/** The GeoJSON sources of the offline map, which come from region packages. */
export const REGION_SOURCE_IDS = ['regionLines', 'regionPlaces'] as const;
export type RegionSourceId = (typeof REGION_SOURCE_IDS)[number];

/** The Mapbox Streets v8 properties that select each class's layer. */
const LINE_PROPERTIES: Record<MapLineClass, { class: string; type?: string }> = {
  motorway: { class: 'motorway' },
  major: { class: 'secondary' },
  minor: { class: 'street' },
  service: { class: 'service' },
  firmTrack: { class: 'track', type: 'track:grade2' },
  softTrack: { class: 'track', type: 'track' },
  ferry: { class: 'ferry' },
  river: { class: 'river' },
  railway: { class: 'major_rail' },
};

/** One feature for each class, which is far less JSON than one for each of thousands of lines. */
export function createRegionLineData(lines: readonly MapLine[]): FeatureCollection {
  const lineClasses = new Set(lines.map((line) => line.lineClass));
  return createCollection(
    [...lineClasses].map((lineClass) => ({
      type: 'Feature',
      properties: LINE_PROPERTIES[lineClass],
      geometry: {
        type: 'MultiLineString',
        coordinates: lines
          .filter((line) => line.lineClass === lineClass)
          .map((line) => line.geometry),
      },
    })),
  );
}

export function createRegionPlaceData(places: readonly Place[]): FeatureCollection {
  return createCollection(
    places.map((place) => createPointFeature(place, { class: 'settlement', name: place.name })),
  );
}
