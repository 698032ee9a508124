import {
  addOverlays,
  BASE_SOURCE_ID,
  createBaseStyle,
  MAPBOX_STREETS_METADATA,
  type MapLayer,
  type MapTheme,
  type TileProvider,
} from '@downwind/core/map';
import { CircleLayer, LineLayer, SymbolLayer } from '@rnmapbox/maps';
import type { ComponentProps, ReactElement } from 'react';

const MAPBOX_STREETS: TileProvider = {
  tileUrl: 'mapbox://tiles/mapbox.mapbox-streets-v8/{z}/{x}/{y}.vector.pbf',
  ...MAPBOX_STREETS_METADATA,
  glyphsUrl: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  labelFont: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
};

export interface MapboxStyle {
  /** The background and the tiles' layers. */
  styleJson: string;
  /** The layers of the GeoJSON sources, bottom first. */
  layerElements: ReactElement[];
}

type Filter = ComponentProps<typeof LineLayer>['filter'];

function isTileOrBackgroundLayer(layer: MapLayer): boolean {
  return layer.type === 'background' || layer.source === BASE_SOURCE_ID;
}

function toCamelCase(name: string): string {
  return name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
}

function createLayerElement(layer: MapLayer, belowLayerId: string | undefined): ReactElement {
  if (layer.type === 'background') throw new Error(`Layer ${layer.id} has no source`);
  const properties = Object.entries({ ...layer.layout, ...layer.paint });
  const props = {
    id: layer.id,
    sourceID: layer.source,
    belowLayerID: belowLayerId,
    minZoomLevel: layer.minzoom,
    filter: layer.filter as Filter,
    style: Object.fromEntries(properties.map(([name, value]) => [toCamelCase(name), value])),
  };
  switch (layer.type) {
    case 'line':
      return <LineLayer key={layer.id} {...props} />;
    case 'circle':
      return <CircleLayer key={layer.id} {...props} />;
    case 'symbol':
      return <SymbolLayer key={layer.id} {...props} />;
    default:
      throw new Error(`Unsupported type of layer ${layer.id}: ${layer.type}`);
  }
}

/**
 * The style ships in the app, so it loads with no signal. Its GeoJSON sources and their layers
 * become components: a ShapeSource that refers to a source of the style JSON loses its first shape.
 */
export function createMapboxStyle(theme: MapTheme): MapboxStyle {
  const baseStyle = createBaseStyle(theme, MAPBOX_STREETS);
  const { layers, sources, ...style } = addOverlays(baseStyle, theme, MAPBOX_STREETS.labelFont);
  return {
    styleJson: JSON.stringify({
      ...style,
      sources: { [BASE_SOURCE_ID]: sources[BASE_SOURCE_ID] },
      layers: layers.filter(isTileOrBackgroundLayer),
    }),
    layerElements: layers.flatMap((layer, index) =>
      isTileOrBackgroundLayer(layer)
        ? []
        : [createLayerElement(layer, layers.slice(index).find(isTileOrBackgroundLayer)?.id)],
    ),
  };
}
