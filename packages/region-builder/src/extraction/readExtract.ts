import { UNITS_PER_DEGREE } from '@downwind/routing/format';

import { BuildError } from '../buildError.js';
import type { OsmHeader, OsmTags } from '../osm/osmTypes.js';
import { readOsmPbf } from '../osm/readOsmPbf.js';
import type { ProgressReporter } from '../progress.js';
import { getNodeTypeIndex, NODE_TYPE_KEYS, PLAIN_NODE_TYPE_INDEX } from '../roadModel/nodeTypes.js';
import { getLineTypeIndex, getRoadClass, WAY_KEYS } from '../roadModel/wayTypes.js';
import { createExtract, type Extract } from './extract.js';
import { NodeReferences, NodeTable } from './nodeTable.js';
import {
  parseRestriction,
  resolveRestriction,
  type RestrictionContext,
  type RestrictionRelation,
  type TurnRestriction,
} from './restrictions.js';
import { WaySplitter } from './waySplitter.js';

export interface ExtractResult {
  header: OsmHeader;
  extract: Extract;
  restrictions: TurnRestriction[];
}

const PLACE_TYPES = ['city', 'town', 'village'];
/** An extract lacks a few nodes at its border. Without most of them, the roads are fragments. */
const MIN_LOCATED_NODE_RATIO = 0.5;

/** Reads the file twice, so that only the nodes of roads and lines are ever in memory. */
export function readExtract(inputPath: string, progress: ProgressReporter): ExtractResult {
  const { references, relations } = readReferences(inputPath, progress);
  const extract = createExtract();
  progress.startPhase('Indexing nodes');
  const nodes = new NodeTable(references, extract.junctions, progress);
  const splitter = new WaySplitter(extract, nodes);
  const edgesByWayId = new Map<number, number[]>(
    relations
      .flatMap(({ fromWayIds, viaWayIds, toWayIds }) => [...fromWayIds, ...viaWayIds, ...toWayIds])
      .map((wayId) => [wayId, []]),
  );
  let hasReadWay = false;
  let locatedNodeCount = 0;

  progress.startPhase('Reading roads');
  const header = readOsmPbf(inputPath, {
    nodeKeys: [...NODE_TYPE_KEYS, 'place'],
    wayKeys: WAY_KEYS,
    onNode(id, lat, lon, tags) {
      if (hasReadWay) {
        throw new BuildError(`${inputPath}: Node ${id} follows a way; run "osmium sort" first`);
      }
      if (tags) addPlace(extract, lat, lon, tags);
      const index = nodes.findIndex(id);
      if (index < 0) return;
      const nodeType = tags ? getNodeTypeIndex(tags) : PLAIN_NODE_TYPE_INDEX;
      nodes.setNode(index, toUnits(lon), toUnits(lat), nodeType);
      locatedNodeCount++;
    },
    onWay(way) {
      hasReadWay = true;
      const firstEdge = extract.edges.lengthsM.length;
      splitter.addWay(way);
      const wayEdges = edgesByWayId.get(way.id);
      for (let edge = firstEdge; wayEdges && edge < extract.edges.lengthsM.length; edge++) {
        wayEdges.push(edge);
      }
    },
    onProgress: (fraction) => progress.reportFraction(fraction),
  });
  assertNodesPresent(inputPath, locatedNodeCount, nodes.nodeCount);

  const context: RestrictionContext = {
    tailNodes: extract.edges.tailNodes.toArray(),
    getWayEdges: (wayId) => edgesByWayId.get(wayId) ?? [],
    findJunction: (nodeId) => nodes.findJunction(nodes.findIndex(nodeId)),
  };
  const restrictions = relations.flatMap((relation) => resolveRestriction(relation, context));
  return { header, extract, restrictions };
}

function readReferences(
  inputPath: string,
  progress: ProgressReporter,
): { references: NodeReferences; relations: RestrictionRelation[] } {
  const references = new NodeReferences();
  const relations: RestrictionRelation[] = [];
  progress.startPhase('Scanning ways');
  readOsmPbf(inputPath, {
    wayKeys: WAY_KEYS,
    onWay({ nodeIds, tags }) {
      const isRoad = getRoadClass(tags) !== undefined;
      if (isRoad || getLineTypeIndex(tags) >= 0) references.addWay(nodeIds, isRoad);
    },
    onRelation(relation) {
      const restriction = parseRestriction(relation);
      if (restriction) relations.push(restriction);
    },
    onProgress: (fraction) => progress.reportFraction(fraction),
  });
  return { references, relations };
}

function assertNodesPresent(inputPath: string, locatedCount: number, nodeCount: number): void {
  if (locatedCount >= MIN_LOCATED_NODE_RATIO * nodeCount) return;
  throw new BuildError(
    `${inputPath}: Contains only ${locatedCount} of the ${nodeCount} nodes of its ways; use an extract that keeps untagged nodes`,
  );
}

function addPlace(extract: Extract, lat: number, lon: number, { place, name }: OsmTags): void {
  if (!name || !PLACE_TYPES.includes(place ?? '')) return;
  extract.places.addFeature(0, { name, xs: [toUnits(lon)], ys: [toUnits(lat)] }, 0, 1);
}

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}
