import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from './colors';
import { interpolateByZoom, matchProperty, ROUND_LINE_LAYOUT, type ZoomStop } from './expressions';

/** A source, and for vector tiles its layer, whose features have Mapbox Streets v8 properties. */
export type LayerSource = Pick<LineLayerSpecification, 'source' | 'source-layer'>;

interface RoadStyle {
  name: string;
  classes: string[];
  color: keyof MapColors;
  casingColor: keyof MapColors;
  minZoom: number;
  widths: ZoomStop[];
}

/** Bottom first. */
const ROAD_STYLES: RoadStyle[] = [
  {
    name: 'service',
    classes: ['service'],
    color: 'road',
    casingColor: 'roadCasing',
    minZoom: 12,
    widths: [
      [12, 0.5],
      [15, 2.5],
      [18, 12],
    ],
  },
  {
    name: 'street',
    classes: ['street', 'street_limited'],
    color: 'road',
    casingColor: 'roadCasing',
    minZoom: 11,
    widths: [
      [11, 0.5],
      [15, 4.5],
      [18, 20],
    ],
  },
  {
    name: 'ramp',
    classes: ['motorway_link', 'trunk_link', 'primary_link'],
    color: 'majorRoad',
    casingColor: 'majorRoadCasing',
    minZoom: 10,
    widths: [
      [10, 0.8],
      [15, 5],
      [18, 20],
    ],
  },
  {
    name: 'secondary',
    classes: ['secondary', 'secondary_link', 'tertiary', 'tertiary_link'],
    color: 'road',
    casingColor: 'roadCasing',
    minZoom: 8,
    widths: [
      [8, 0.5],
      [12, 2.6],
      [15, 8],
      [18, 28],
    ],
  },
  {
    name: 'primary',
    classes: ['primary', 'trunk'],
    color: 'majorRoad',
    casingColor: 'majorRoadCasing',
    minZoom: 6,
    widths: [
      [6, 0.5],
      [12, 3.4],
      [15, 9],
      [18, 30],
    ],
  },
  {
    name: 'motorway',
    classes: ['motorway'],
    color: 'motorway',
    casingColor: 'majorRoadCasing',
    minZoom: 4,
    widths: [
      [4, 0.5],
      [12, 3.4],
      [15, 9],
      [18, 32],
    ],
  },
];

const TRACK_WIDTH = interpolateByZoom([
  [11, 0.4],
  [13, 0.9],
  [15, 1.8],
  [18, 4.5],
]);
const IS_TRACK = matchProperty('class', ['track']);
const IS_FIRM: ExpressionSpecification = [
  'any',
  matchProperty('type', ['track:grade1', 'track:grade2']),
  matchProperty('surface', ['paved']),
];

function createLineLayer(
  layerSource: LayerSource,
  name: string,
  style: Pick<LineLayerSpecification, 'filter' | 'layout' | 'minzoom' | 'paint'>,
): LineLayerSpecification {
  return { id: `${layerSource.source}-${name}`, type: 'line', ...layerSource, ...style };
}

export function createWaterwayLayers(
  layerSource: LayerSource,
  colors: MapColors,
): LineLayerSpecification[] {
  const isRiver = matchProperty('class', ['river', 'canal']);
  return [
    createLineLayer(layerSource, 'stream', {
      filter: matchProperty('class', ['stream', 'stream_intermittent', 'drain', 'ditch']),
      minzoom: 11,
      layout: ROUND_LINE_LAYOUT,
      paint: {
        'line-color': colors.water,
        'line-width': interpolateByZoom([
          [11, 0.7],
          [15, 2.2],
          [18, 6],
        ]),
      },
    }),
    createLineLayer(layerSource, 'river', {
      filter: isRiver,
      layout: ROUND_LINE_LAYOUT,
      paint: {
        'line-color': colors.water,
        'line-width': interpolateByZoom([
          [8, 0.8],
          [12, 2.5],
          [15, 8],
          [18, 26],
        ]),
      },
    }),
  ];
}

/** Tracks, railways, ferries and roads, bottom first. Firm tracks are solid, soft ones dashed. */
export function createRoadLayers(
  layerSource: LayerSource,
  colors: MapColors,
): LineLayerSpecification[] {
  const trackPaint = {
    'line-color': colors.track,
    'line-width': TRACK_WIDTH,
    'line-opacity': interpolateByZoom([
      [11, 0.45],
      [14, 0.9],
    ]),
  };
  const createRoadLayer = (road: RoadStyle, isCasing: boolean): LineLayerSpecification =>
    createLineLayer(layerSource, isCasing ? `${road.name}-casing` : road.name, {
      filter: matchProperty('class', road.classes),
      minzoom: road.minZoom,
      layout: ROUND_LINE_LAYOUT,
      paint: {
        'line-color': colors[isCasing ? road.casingColor : road.color],
        'line-width': interpolateByZoom(
          isCasing ? road.widths.map(([zoom, width]) => [zoom, width * 1.12 + 0.8]) : road.widths,
        ),
      },
    });

  return [
    createLineLayer(layerSource, 'softTrack', {
      filter: ['all', IS_TRACK, ['!', IS_FIRM]],
      minzoom: 11,
      paint: { ...trackPaint, 'line-dasharray': [3, 2] },
    }),
    createLineLayer(layerSource, 'firmTrack', {
      filter: ['all', IS_TRACK, IS_FIRM],
      minzoom: 11,
      layout: ROUND_LINE_LAYOUT,
      paint: trackPaint,
    }),
    createLineLayer(layerSource, 'ferry', {
      filter: matchProperty('class', ['ferry']),
      paint: { 'line-color': colors.roadLabel, 'line-width': 1, 'line-dasharray': [4, 3] },
    }),
    createLineLayer(layerSource, 'railway', {
      filter: matchProperty('class', ['major_rail', 'minor_rail']),
      paint: {
        'line-color': colors.railway,
        'line-width': interpolateByZoom([
          [10, 0.7],
          [18, 4],
        ]),
      },
    }),
    ...ROAD_STYLES.map((road) => createRoadLayer(road, true)),
    ...ROAD_STYLES.map((road) => createRoadLayer(road, false)),
  ];
}
