export * from './balloonArtwork';
export { BASE_SOURCE_ID } from './baseLayers';
export * from './colors';
export { addOverlays, createBaseStyle, MAP_SOURCE_IDS, MAPBOX_STREETS_METADATA } from './mapStyle';
export type { MapLayer, MapSourceId, TileProvider } from './mapStyle';
export * from './overlaySources';
export * from './regionSources';
