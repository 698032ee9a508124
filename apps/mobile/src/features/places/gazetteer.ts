import {
  getDestination,
  getDistanceM,
  METERS_PER_DEGREE,
  type LatLon,
  type Place,
} from '@downwind/routing';

import { decodeCell, getCell, getCellKey, type Cell, type Gazetteer } from './gazetteerFormat';

export type NearestPlaceFinder = (point: LatLon, maxDistanceM: number) => Place | null;

const CORNER_BEARINGS_DEG = [45, 135, 225, 315];

function selectNearestPlace(places: Place[], point: LatLon, maxDistanceM: number): Place | null {
  let nearestPlace: Place | null = null;
  let nearestDistanceM = maxDistanceM;
  for (const place of places) {
    // The difference in latitude is a lower bound that needs no trigonometry.
    if (Math.abs(place.lat - point.lat) * METERS_PER_DEGREE > nearestDistanceM) continue;
    const distanceM = getDistanceM(point, place);
    if (distanceM > nearestDistanceM) continue;
    nearestPlace = place;
    nearestDistanceM = distanceM;
  }
  return nearestPlace;
}

/** Inflates a cell on first use. `maxDistanceM` must be less than half the width of a cell. */
export function createNearestPlaceFinder(gazetteer: Gazetteer): NearestPlaceFinder {
  const decodedCells = new Map<string, Place[]>();

  function getPlaces(cell: Cell): Place[] {
    const key = getCellKey(cell);
    const encodedCell = gazetteer[key];
    if (encodedCell === undefined) return [];
    const places = decodedCells.get(key) ?? decodeCell(cell, encodedCell);
    decodedCells.set(key, places);
    return places;
  }

  return (point, maxDistanceM) => {
    const ownPlaces = getPlaces(getCell(point));
    const ownNearest = selectNearestPlace(ownPlaces, point, maxDistanceM);
    // Only a neighboring cell within this radius can hold a nearer place.
    const radiusM = ownNearest ? getDistanceM(point, ownNearest) : maxDistanceM;
    const neighborPlaces = CORNER_BEARINGS_DEG.map((bearingDeg) =>
      getPlaces(getCell(getDestination(point, bearingDeg, radiusM * Math.SQRT2))),
    ).filter((places) => places !== ownPlaces);
    return selectNearestPlace([...new Set(neighborPlaces)].flat(), point, radiusM) ?? ownNearest;
  };
}
