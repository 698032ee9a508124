import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, it } from 'vitest';

import {
  addOverlays,
  createBaseStyle,
  createDriftData,
  createPathData,
  createRegionLineData,
  createRouteData,
} from '../../src/map';

const PROVIDER = {
  tileUrl: 'https://tiles.example/{z}/{x}/{y}.pbf',
  maxZoom: 16,
  attribution: '',
  labelFont: ['Inter'],
};

function createStyle(theme = 'day') {
  return addOverlays(createBaseStyle(theme, PROVIDER), theme, PROVIDER.labelFont);
}

/** The line layers of a source that draw a feature with these properties. */
function findLayerIds(source, properties) {
  return createStyle()
    .layers.filter((layer) => layer.source === source && layer.type === 'line')
    .filter((layer) =>
      featureFilter(layer.filter, 'filter').filter({ zoom: 15 }, { type: 2, properties }),
    )
    .map((layer) => layer.id);
}

describe('style', () => {
  it.each(['day', 'night'])('is valid by %s', (theme) => {
    expect(validateStyleMin(createStyle(theme))).toEqual([]);
  });

  it.each([
    [{ type: 'track:grade1' }, 'base-firmTrack'],
    [{ type: 'track', surface: 'paved' }, 'base-firmTrack'],
    [{ type: 'track:grade4', surface: 'unpaved' }, 'base-softTrack'],
    [{ type: 'track' }, 'base-softTrack'],
  ])('draws the track %o of a tile with %s', (properties, layerId) => {
    expect(findLayerIds('base', { class: 'track', ...properties })).toEqual([layerId]);
  });

  it.each([
    ['motorway', 'motorway'],
    ['major', 'secondary'],
    ['minor', 'street'],
    ['service', 'service'],
    ['firmTrack', 'firmTrack'],
    ['softTrack', 'softTrack'],
    ['ferry', 'ferry'],
    ['river', 'river'],
    ['railway', 'railway'],
  ])('draws a %s line of a region package', (lineClass, layerName) => {
    const geometry = [
      [9, 50],
      [9, 51],
    ];
    const [{ properties }] = createRegionLineData([{ lineClass, geometry }]).features;

    expect(findLayerIds('regionLines', properties)).toContain(`regionLines-${layerName}`);
  });

  it('keeps labels out of the GeoJSON sources that draw lines', () => {
    const layers = createStyle().layers.filter((layer) => layer.source !== 'base');
    const getSources = (type) =>
      layers.filter((layer) => layer.type === type).map((layer) => layer.source);

    expect(getSources('symbol').filter((source) => getSources('line').includes(source))).toEqual(
      [],
    );
  });
});

describe('sources', () => {
  const route = {
    geometry: [0, 1, 2, 3, 4, 5].map((lon) => [lon, 0]),
    unpavedRanges: [{ startIndex: 1, endIndex: 4 }],
    restrictedRanges: [{ startIndex: 0, endIndex: 2 }],
  };

  function getLongitudes(data, kind) {
    return data.features
      .filter((feature) => feature.properties.kind === kind)
      .map((feature) => feature.geometry.coordinates.map(([lon]) => lon));
  }

  it('starts an unpaved range at the vehicle', () => {
    const data = createRouteData(route, { startIndex: 2, endIndex: 5 }, { lat: 0, lon: 2.5 });

    expect(getLongitudes(data, 'unpaved')).toEqual([[2.5, 3, 4]]);
  });

  it('drops a restricted range behind the vehicle', () => {
    const data = createRouteData(route, { startIndex: 2, endIndex: 5 }, { lat: 0, lon: 2.5 });

    expect(getLongitudes(data, 'restricted')).toEqual([]);
  });

  it('creates no line from a single point', () => {
    expect(createPathData([{ lat: 50, lon: 9 }]).features).toEqual([]);
  });

  it('draws the drift line from the balloon through its labeled marks', () => {
    const { features } = createDriftData({ lat: 50, lon: 9 }, [
      { lat: 51, lon: 9, label: '5 min' },
    ]);

    expect(features).toMatchObject([
      {
        geometry: {
          coordinates: [
            [9, 50],
            [9, 51],
          ],
        },
      },
      { geometry: { coordinates: [9, 51] }, properties: { label: '5 min' } },
    ]);
  });
});
