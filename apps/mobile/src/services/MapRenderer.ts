import type { MapSourceId, MapTheme } from '@downwind/core/map';
import type { LatLon } from '@downwind/routing';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement } from 'react';

/** Distances from the map's edges, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

interface CameraPosition {
  /** Drawn in the middle of the area inside `padding`. */
  center: LatLon;
  zoom: number;
  headingDeg: number;
  pitchDeg: number;
  padding: MapPadding;
}

export interface CameraMove extends CameraPosition {
  durationMs: number;
  /** Linear moves join without a pause, for following a position. */
  easing: 'linear' | 'ease';
}

export interface MapMarker {
  id: string;
  point: LatLon;
  /** Duration of the move from the previous `point`; 0 jumps. */
  glideMs: number;
  /** `width` by `height` points. */
  image: ReactElement;
  imageId: string;
  width: number;
  height: number;
  anchor: 'center' | 'bottom';
  /** Lays the marker flat on the ground, with its top toward this bearing. */
  headingDeg?: number;
  /** Draws a repeating ring of this color on the ground under the marker. */
  pulseColor?: string;
}

export interface MapViewport {
  center: LatLon;
  zoom: number;
}

export interface MapViewProps {
  theme: MapTheme;
  /** A source is sent to the map again only when its object identity changes. */
  sources: Record<MapSourceId, FeatureCollection>;
  /** Bottom first. */
  markers: MapMarker[];
  /** Applied whenever its identity changes. Null leaves the camera where it is. */
  camera: CameraMove | null;
  /** The edges that other views cover. Logo and attribution stay inside. */
  padding: MapPadding;
  /** The user moved the camera with a gesture. */
  onUserPan(): void;
  /** May be called for every frame of a camera move. */
  onViewportChange(viewport: MapViewport): void;
}

export interface MapRenderer {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
