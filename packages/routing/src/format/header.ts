import type { MapLineClass, RegionInfo } from '../regionPackage.js';
import type { AccessRestriction, Position, Profile } from '../route.js';

export type RoadClass =
  | 'motorway'
  | 'trunk'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'unclassified'
  | 'residential'
  | 'livingStreet'
  | 'service'
  | 'track'
  | 'ferry';

export type Access = 'open' | 'closed' | AccessRestriction;

/** One value per entry of `PROFILES`; null where the profile cannot pass. */
export type ProfileCosts = (number | null)[];

/** The header omits flags that are false. */
export const DEFAULT_WAY_FLAGS = {
  isRamp: false,
  isRoundabout: false,
  isBridgeOrTunnel: false,
  isFord: false,
  isUnpaved: false,
  /** A driveway, parking aisle or drive-through. */
  isDriveway: false,
};

/** The attributes of one direction of a way. */
export type WayType = typeof DEFAULT_WAY_FLAGS & {
  roadClass: RoadClass;
  lineClass: MapLineClass;
  access: Access;
  speedKmh: number;
  costsPerM: ProfileCosts;
};

/** What a vehicle meets at the head node of a link. A route that ends on the link avoids it. */
export interface EndType {
  isGate: boolean;
  isFord: boolean;
  access: Access;
  costs: ProfileCosts;
}

/** A section is `pageCount` consecutive page references, starting at byte `offset`. */
export interface SectionLocation {
  offset: number;
  pageCount: number;
}

export interface PolylineSectionLocation {
  pages: SectionLocation;
  boxes: SectionLocation;
}

/** An outer ring followed by its holes. */
export type Polygon = Position[][];

export interface PackageHeader extends RegionInfo {
  boundary: Polygon[];
  wayTypes: WayType[];
  endTypes: EndType[];
  links: SectionLocation;
  hierarchies: Record<Profile, SectionLocation>;
  edges: PolylineSectionLocation;
  lines: PolylineSectionLocation;
  places: PolylineSectionLocation;
}
