import type { RoadClass, WayType } from '../format/header.js';
import { getEdge, getOppositeLink, type Link } from '../storage/links.js';
import type { RegionData } from '../storage/regionData.js';

/** How much a way looks like the through road. */
const IMPORTANCE: Record<RoadClass, number> = {
  motorway: 8,
  trunk: 7,
  primary: 6,
  secondary: 5,
  tertiary: 4,
  unclassified: 3,
  residential: 3,
  livingStreet: 2,
  service: 1,
  track: 1,
  ferry: 1,
};
const DRIVEWAY_IMPORTANCE = 0;

export function getImportance({ wayType }: Link): number {
  return wayType.isDriveway ? DRIVEWAY_IMPORTANCE : IMPORTANCE[wayType.roadClass];
}

/** False for service roads, tracks and ferries. */
export function isRoad(link: Link): boolean {
  return getImportance(link) > IMPORTANCE.service;
}

export function isTrack({ wayType }: Link): boolean {
  return wayType.roadClass === 'track';
}

export function isExpressway({ roadClass }: WayType): boolean {
  return roadClass === 'motorway' || roadClass === 'trunk';
}

export function isCarriageway(wayType: WayType): boolean {
  return isExpressway(wayType) && !wayType.isRamp;
}

/** `link` must be open. */
export function isOneWay(data: RegionData, link: Link): boolean {
  return getOppositeLink(data, link).wayType.access === 'closed';
}

/** The empty string for a way without a name. */
export function getLinkName(data: RegionData, link: Link): string {
  return data.edges.getName(getEdge(link.directedEdge));
}

/** False for two ways without a name. */
export function hasSameName(data: RegionData, first: Link, second: Link): boolean {
  const name = getLinkName(data, first);
  return name !== '' && name === getLinkName(data, second);
}

export function isSameRoad(data: RegionData, first: Link, second: Link): boolean {
  return getImportance(first) === getImportance(second) || hasSameName(data, first, second);
}
