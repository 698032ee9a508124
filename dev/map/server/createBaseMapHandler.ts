import type { RequestListener } from 'node:http';

import { createCollection } from '@downwind/core/map';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJsonVt from 'geojson-vt';

import { createPreviewBaseStyle, MAX_TILE_ZOOM } from '../previewStyle';
import type { TileLayerName } from './classifyOsmTags';
import { readTileFeatures } from './readTileFeatures';

const LAYER_MIN_ZOOMS: Record<TileLayerName, number> = {
  landuse: 7,
  water: 7,
  waterway: 7,
  building: 13,
  road: 4,
  place_label: 4,
};
const STYLE_PATH = /^(.*)\/style\.json$/;
const TILE_PATH = /\/tiles\/(\d{1,2})\/(\d+)\/(\d+)\.pbf$/;

/**
 * Serves a map of the .osm.pbf files under any path prefix: `style.json`, with `?theme=night` for
 * the night style, and its vector tiles.
 */
export function createBaseMapHandler(
  osmPbfPaths: string[],
  attribution = '© OpenStreetMap contributors',
): RequestListener {
  const features = osmPbfPaths.flatMap(readTileFeatures);
  const layers = Object.entries(LAYER_MIN_ZOOMS).map(([name, minZoom]) => {
    const layerFeatures = features.filter(({ layerName }) => layerName === name);
    const data = createCollection(layerFeatures.map(({ feature }) => feature));
    return { name, minZoom, index: new GeoJsonVt(data, { maxZoom: MAX_TILE_ZOOM }) };
  });

  function encodeTile(zoom: number, x: number, y: number): Uint8Array {
    const tileLayers = layers.flatMap(({ name, minZoom, index }) => {
      const tile = zoom >= minZoom && zoom <= MAX_TILE_ZOOM && index.getTile(zoom, x, y);
      return tile ? [[name, tile] as const] : [];
    });
    return fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2, extent: 4096 });
  }

  return (request, response) => {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    const styleMatch = STYLE_PATH.exec(url.pathname);
    const tileMatch = TILE_PATH.exec(url.pathname);
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (styleMatch) {
      const theme = url.searchParams.get('theme') === 'night' ? 'night' : 'day';
      response.setHeader('Content-Type', 'application/json');
      response.end(
        JSON.stringify(createPreviewBaseStyle(theme, url.origin + styleMatch[1], attribution)),
      );
    } else if (tileMatch) {
      const [zoom, x, y] = tileMatch.slice(1).map(Number);
      response.setHeader('Content-Type', 'application/vnd.mapbox-vector-tile');
      response.end(encodeTile(zoom, x, y));
    } else {
      response.writeHead(404).end();
    }
  };
}
