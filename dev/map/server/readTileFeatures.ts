import { readOsmPbf, type OsmRelation } from '@downwind/region-builder';
import type { Feature, Geometry, Position } from 'geojson';

import {
  classifyArea,
  classifyLine,
  classifyPoint,
  type TileClass,
  type TileLayerName,
} from './classifyOsmTags';

export interface TileFeature {
  layerName: TileLayerName;
  feature: Feature;
}

function isClosed(nodeIds: number[]): boolean {
  return nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);
}

/** Joins ways end to end. A ring that the extract's border leaves open is dropped. */
function joinRings(ways: number[][]): number[][] {
  const unusedWays = new Set(ways);
  const rings: number[][] = [];
  for (const firstWay of unusedWays) {
    unusedWays.delete(firstWay);
    let ring = firstWay;
    while (!isClosed(ring)) {
      const endId = ring.at(-1);
      const nextWay = [...unusedWays].find((way) => way[0] === endId || way.at(-1) === endId);
      if (!nextWay) break;
      unusedWays.delete(nextWay);
      ring = ring.concat((nextWay[0] === endId ? nextWay : [...nextWay].reverse()).slice(1));
    }
    if (isClosed(ring)) rings.push(ring);
  }
  return rings;
}

/** Everything in an .osm.pbf file that the base map draws. */
export function readTileFeatures(osmPbfPath: string): TileFeature[] {
  const positionsByNodeId = new Map<number, Position>();
  const nodeIdsByWayId = new Map<number, number[]>();
  const features: TileFeature[] = [];

  function addFeature({ layerName, properties }: TileClass, geometry: Geometry): void {
    features.push({ layerName, feature: { type: 'Feature', properties, geometry } });
  }
  function getPositions(nodeIds: number[]): Position[] {
    return nodeIds.map((id) => positionsByNodeId.get(id)).filter((position) => !!position);
  }
  function getRings({ members }: OsmRelation, role: string): Position[][] {
    const ways = members
      .filter((member) => member.type === 'way' && member.role === role)
      .map((member) => nodeIdsByWayId.get(member.id))
      .filter((nodeIds) => !!nodeIds);
    return joinRings(ways).map(getPositions);
  }

  readOsmPbf(osmPbfPath, {
    nodeKeys: ['place'],
    onNode(id, lat, lon, tags) {
      positionsByNodeId.set(id, [lon, lat]);
      const tileClass = tags && classifyPoint(tags);
      if (tileClass) addFeature(tileClass, { type: 'Point', coordinates: [lon, lat] });
    },
    onWay({ id, nodeIds, tags }) {
      nodeIdsByWayId.set(id, nodeIds);
      const coordinates = getPositions(nodeIds);
      if (coordinates.length < 2) return;
      const lineClass = classifyLine(tags);
      const areaClass = isClosed(nodeIds) && classifyArea(tags);
      if (lineClass) addFeature(lineClass, { type: 'LineString', coordinates });
      else if (areaClass) addFeature(areaClass, { type: 'Polygon', coordinates: [coordinates] });
    },
    onRelation(relation) {
      const areaClass = relation.tags.type === 'multipolygon' && classifyArea(relation.tags);
      if (!areaClass) return;
      const outerRings = getRings(relation, 'outer');
      // Holes are kept only where it is plain which outer ring they belong to.
      const holes = outerRings.length === 1 ? getRings(relation, 'inner') : [];
      for (const ring of outerRings) {
        addFeature(areaClass, { type: 'Polygon', coordinates: [ring, ...holes] });
      }
    },
  });
  return features;
}
