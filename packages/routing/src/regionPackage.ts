import type { BoundingBox, LatLon, Position, Route, RouteRequest } from './route.js';

/** Synchronous random access to a package file. */
export interface ByteSource {
  /** File name, for error messages. */
  readonly name: string;
  readonly byteLength: number;
  readBytes(offset: number, length: number): Uint8Array;
}

export interface RegionInfo {
  /** Matches `[a-z0-9_]+`; the file is `<region>.db`. */
  region: string;
  dataVersion: string;
  bbox: BoundingBox;
}

export type MapLineClass =
  | 'motorway'
  | 'major'
  | 'minor'
  | 'service'
  | 'firmTrack'
  | 'softTrack'
  | 'ferry'
  | 'river'
  | 'railway';

export interface MapLine {
  lineClass: MapLineClass;
  name?: string;
  geometry: Position[];
}

export interface Place extends LatLon {
  name: string;
}

/** A package file that is truncated, corrupt or of another format version. */
export class RegionPackageError extends Error {
  override readonly name = 'RegionPackageError';
}

/** Every method throws a `RegionPackageError` when it reads a corrupt page. */
export interface RegionPackage {
  readonly info: RegionInfo;
  /** Whether the point is inside the boundary polygon, which is smaller than `info.bbox`. */
  containsPoint(point: LatLon): boolean;
  /** Throws a `RoutingError` with code `no_road_data` or `no_route`. */
  findRoute(request: RouteRequest): Route;
  /** Lines in and just around the viewport, for the offline map. All classes by default. */
  findLines(viewport: BoundingBox, lineClasses?: readonly MapLineClass[]): MapLine[];
  /** Villages, towns and cities in the viewport. */
  findPlaces(viewport: BoundingBox): Place[];
  findNearestPlace(point: LatLon, maxDistanceM: number): Place | null;
}
