import type { OsmTags } from '@downwind/region-builder';

/** Translates OpenStreetMap tags to the layers and properties of Mapbox Streets v8. */

export type TileLayerName = 'landuse' | 'water' | 'waterway' | 'building' | 'road' | 'place_label';

export interface TileClass {
  layerName: TileLayerName;
  properties: Record<string, string | number | undefined>;
}

function invertGroups(groups: Record<string, string>): Map<string | undefined, string> {
  return new Map(
    Object.entries(groups).flatMap(([name, values]) =>
      values.split(' ').map((value) => [value, name] as const),
    ),
  );
}

const LAND_USE_CLASSES = invertGroups({
  agriculture: 'farmland vineyard',
  grass: 'meadow grass grassland orchard allotments heath park pitch cemetery scrub',
  wood: 'forest wood',
  residential: 'residential farmyard industrial commercial retail',
});
const ROAD_CLASSES = invertGroups({
  street: 'residential unclassified living_street road',
  major_rail: 'rail',
});
const UNCHANGED_ROAD_CLASS =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|service|track)$/;
const PAVED_SURFACE = /^(asphalt|paved|concrete|paving_stones|sett)/;
const PLACE_RANKS = ['city', 'town', 'village', 'suburb', 'hamlet'];

export function classifyPoint({ place = '', name }: OsmTags): TileClass | null {
  const symbolrank = PLACE_RANKS.indexOf(place);
  if (symbolrank < 0) return null;
  return { layerName: 'place_label', properties: { class: 'settlement', name, symbolrank } };
}

export function classifyLine(tags: OsmTags): TileClass | null {
  const { highway = '', waterway, tracktype, surface = '', name, ref } = tags;
  if (waterway) return { layerName: 'waterway', properties: { class: waterway } };
  const roadClass = UNCHANGED_ROAD_CLASS.test(highway)
    ? highway
    : ROAD_CLASSES.get(highway || tags.railway);
  if (!roadClass) return null;
  return {
    layerName: 'road',
    properties: {
      class: roadClass,
      type: tracktype ? `track:${tracktype}` : highway,
      surface: PAVED_SURFACE.test(surface) ? 'paved' : undefined,
      name,
      ref,
    },
  };
}

export function classifyArea(tags: OsmTags): TileClass | null {
  if (tags.building) return { layerName: 'building', properties: {} };
  if (tags.natural === 'water') return { layerName: 'water', properties: {} };
  const landUseClass = LAND_USE_CLASSES.get(tags.landuse ?? tags.natural ?? tags.leisure);
  return landUseClass ? { layerName: 'landuse', properties: { class: landUseClass } } : null;
}
