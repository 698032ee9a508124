import { getDistanceM, isInBoundingBox } from '@downwind/routing/geometry';
import type { BoundingBox, LatLon } from '@downwind/routing/route';

import { SAMPLE_AREAS } from '../sampleArea/sampleAreas';

export const AREA_NAMES = ['hesse', 'france', 'canada'] as const;
export type AreaName = (typeof AREA_NAMES)[number];

export interface Area {
  crewStart: LatLon;
  /** From the launch to the landing. */
  flightLine: LatLon[];
}

export type Areas = Record<AreaName, Area>;

/** Farmland in Alberta, outside the routing coverage. It has no map data. */
const CANADA_CREW_START = { lat: 50.58, lon: -113.87 };

/** `bundledBounds` is the extent of the bundled package, which `DEV_OSM_FILE` can put anywhere. */
export function createAreas(bundledBounds: BoundingBox): Areas {
  const { hesse, france } = SAMPLE_AREAS;
  const [west, south, east, north] = bundledBounds;
  const isCovered = [hesse.crewStart, ...hesse.flightLine].every((point) =>
    isInBoundingBox(point, bundledBounds),
  );
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return {
    hesse: translateArea(hesse, isCovered ? hesse.crewStart : center),
    france: translateArea(france, france.crewStart),
    canada: translateArea(hesse, CANADA_CREW_START),
  };
}

function translateArea(area: Area, crewStart: LatLon): Area {
  return {
    crewStart,
    flightLine: area.flightLine.map(({ lat, lon }) => ({
      lat: lat + crewStart.lat - area.crewStart.lat,
      lon: lon + crewStart.lon - area.crewStart.lon,
    })),
  };
}

export function findNearestArea(areas: Areas, point: LatLon): AreaName {
  const getAreaDistanceM = (name: AreaName): number => getDistanceM(areas[name].crewStart, point);
  return AREA_NAMES.reduce((nearest, name) =>
    getAreaDistanceM(name) < getAreaDistanceM(nearest) ? name : nearest,
  );
}
