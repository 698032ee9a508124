import { getBearingDeg, toPosition } from '@downwind/routing/geometry';
import type { GeometryRange, LatLon, Position, Route } from '@downwind/routing/route';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

/**
 * The GeoJSON sources that are drawn over the base map. The route and the flight path are each
 * split in two, so that a fix replaces only the short part next to the moving position. Labels
 * have sources of their own, because a source whose glyphs fail to load is not drawn at all.
 */
export const OVERLAY_SOURCE_IDS = [
  'flightPathHistory',
  'flightPathRecent',
  'trail',
  'drift',
  'driftLabels',
  'routeNear',
  'routeFar',
  'offNetwork',
] as const;
export type OverlaySourceId = (typeof OVERLAY_SOURCE_IDS)[number];

/** Where the balloon is estimated to be after some minutes, with a localized label. */
export interface DriftMark extends LatLon {
  label: string;
}

export const EMPTY_COLLECTION: FeatureCollection = { type: 'FeatureCollection', features: [] };

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function createPointFeature(point: LatLon, properties: GeoJsonProperties = {}): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toPosition(point) },
  };
}

/** No feature for fewer than two positions, which Mapbox rejects as invalid GeoJSON. */
export function createLineFeatures(
  coordinates: Position[],
  properties: GeoJsonProperties = {},
): Feature[] {
  if (coordinates.length < 2) return [];
  return [{ type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }];
}

/** Data for a flight path, trail or off-network source. */
export function createPathData(points: readonly LatLon[]): FeatureCollection {
  return createCollection(createLineFeatures(points.map(toPosition)));
}

/** Puts a label below or beside a line with this bearing on a north-up map, clear of the line. */
function getLabelAnchor(bearingDeg: number): string {
  const axisDeg = bearingDeg % 180;
  if (axisDeg < 55) return 'top-left';
  return axisDeg < 125 ? 'top' : 'top-right';
}

/** Data for both `drift` and `driftLabels`. */
export function createDriftData(origin: LatLon, marks: readonly DriftMark[]): FeatureCollection {
  return createCollection([
    ...createLineFeatures([origin, ...marks].map(toPosition)),
    ...marks.map((mark) =>
      createPointFeature(mark, {
        label: mark.label,
        labelAnchor: getLabelAnchor(getBearingDeg(origin, mark)),
      }),
    ),
  ]);
}

/**
 * Data for the `section` of a route, with its unpaved and restricted ranges. `startPoint` replaces
 * the section's first position, to start the line in the middle of a segment.
 */
export function createRouteData(
  route: Route,
  section: GeometryRange,
  startPoint?: LatLon,
): FeatureCollection {
  function createRangeFeatures(range: GeometryRange, kind: string): Feature[] {
    const startIndex = Math.max(range.startIndex, section.startIndex);
    const endIndex = Math.min(range.endIndex, section.endIndex);
    const coordinates = route.geometry.slice(startIndex, endIndex + 1);
    if (startPoint && startIndex === section.startIndex) coordinates[0] = toPosition(startPoint);
    return createLineFeatures(coordinates, { kind });
  }

  return createCollection([
    ...createRangeFeatures(section, 'route'),
    ...route.restrictedRanges.flatMap((range) => createRangeFeatures(range, 'restricted')),
    ...route.unpavedRanges.flatMap((range) => createRangeFeatures(range, 'unpaved')),
  ]);
}
