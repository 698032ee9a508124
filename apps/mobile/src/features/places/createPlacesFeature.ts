import type { LatLon, Place } from '@downwind/routing';

import type { Services } from '../../services/Services';
import type { RegionsFeature } from '../regions';
import { createNearestPlaceFinder, type NearestPlaceFinder } from './gazetteer';

const MAX_PLACE_DISTANCE_M = 50_000;
/** The gazetteer omits most small villages; inside a package, its places take precedence. */
const MAX_VILLAGE_DISTANCE_M = 10_000;

export interface PlacesFeature {
  /** Null if no place is known within 50 km. Never rejects. */
  findPlaceName(point: LatLon): Promise<string | null>;
}

interface Dependencies extends Pick<Services, 'logError'> {
  regions: RegionsFeature;
}

async function loadGazetteer(): Promise<NearestPlaceFinder> {
  const gazetteer = await import('./gazetteer.generated.json');
  return createNearestPlaceFinder(gazetteer.default);
}

export function createPlacesFeature({ regions, logError }: Dependencies): PlacesFeature {
  let gazetteer: Promise<NearestPlaceFinder> | undefined;

  function findInPackages(point: LatLon): Place | null {
    const { packages } = regions.store.getState();
    const regionPackage = packages.find((candidate) => candidate.containsPoint(point));
    return regionPackage?.findNearestPlace(point, MAX_VILLAGE_DISTANCE_M) ?? null;
  }

  async function findInGazetteer(point: LatLon): Promise<Place | null> {
    gazetteer ??= loadGazetteer();
    return (await gazetteer)(point, MAX_PLACE_DISTANCE_M);
  }

  return {
    async findPlaceName(point) {
      try {
        const place = findInPackages(point) ?? (await findInGazetteer(point));
        return place?.name ?? null;
      } catch (error) {
        logError(error);
        return null;
      }
    },
  };
}
