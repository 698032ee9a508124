import { type Profile, PROFILES } from '@downwind/routing';
import { createCostTable, getLinkCost, type WayType } from '@downwind/routing/format';

import type { Extract } from '../extraction/extract.js';
import type { TurnRestriction } from '../extraction/restrictions.js';
import { groupByKey, type Grouping, invertPermutation, permute } from '../numberList.js';
import type { ProgressReporter } from '../progress.js';
import { getExitKind } from '../roadModel/costModel.js';
import { END_TYPES, getEndTypeIndex } from '../roadModel/nodeTypes.js';
import { getSpatialOrder } from './spatialOrder.js';

/** The road network with its final numbering: nodes in spatial order, edges by their start node. */
export interface RoadGraph {
  nodeCount: number;
  edgeCount: number;
  wayTypeTable: WayType[];
  /** The directed edges that leave each node, in ascending order. */
  outgoing: Grouping;
  restrictions: TurnRestriction[];

  // By node.
  xs: Int32Array;
  ys: Int32Array;
  // By edge.
  addresses: Float64Array;
  lengthsM: Int32Array;
  // By directed edge. The head node of `directedEdge` is `tailNodes[directedEdge ^ 1]`.
  tailNodes: Int32Array;
  wayTypes: Uint16Array;
  endTypes: Uint8Array;
  bearings: Uint8Array;
}

/** The cost of a directed edge for one profile; `Infinity` where it cannot pass. */
export type CostFunction = (directedEdge: number) => number;

export function createRoadGraph(
  extract: Extract,
  restrictions: TurnRestriction[],
  progress: ProgressReporter,
): RoadGraph {
  const { junctions, edges } = extract;
  const nodeCount = junctions.xs.length;
  const edgeCount = edges.lengthsM.length;
  progress.startPhase('Sorting junctions');
  const nodeOrder = getSpatialOrder(junctions.xs.toArray(), junctions.ys.toArray(), progress);
  progress.startPhase('Sorting roads');
  const nodeNumbers = invertPermutation(nodeOrder);
  const unsortedTails = edges.tailNodes.toArray().map((junction) => nodeNumbers[junction]);
  const edgeOrder = groupByKey(edgeCount, nodeCount, (edge) => unsortedTails[2 * edge]).items;
  progress.reportFraction(0.25);
  const edgeNumbers = invertPermutation(edgeOrder);
  const directedOrder = new Int32Array(2 * edgeCount).map((_, directedEdge) =>
    mapDirectedEdge(edgeOrder, directedEdge),
  );
  const tailNodes = permute(unsortedTails, directedOrder);
  progress.reportFraction(0.5);
  const wayTypes = permute(edges.wayTypes.toArray(), directedOrder);
  const nodeTypes = permute(junctions.nodeTypes.toArray(), nodeOrder);
  const endTypes = getEndTypes(extract.wayTypes, wayTypes, tailNodes, nodeTypes);
  progress.reportFraction(0.75);
  return {
    nodeCount,
    edgeCount,
    wayTypeTable: extract.wayTypes,
    outgoing: groupByKey(2 * edgeCount, nodeCount, (directedEdge) => tailNodes[directedEdge]),
    restrictions: restrictions.map(({ isMandatory, directedEdges }) => ({
      isMandatory,
      directedEdges: directedEdges.map((edge) => mapDirectedEdge(edgeNumbers, edge)),
    })),
    xs: permute(junctions.xs.toArray(), nodeOrder),
    ys: permute(junctions.ys.toArray(), nodeOrder),
    addresses: permute(edges.addresses.toArray(), edgeOrder),
    lengthsM: permute(edges.lengthsM.toArray(), edgeOrder),
    tailNodes,
    wayTypes,
    endTypes,
    bearings: permute(edges.bearings.toArray(), directedOrder),
  };
}

export function createCostFunction(graph: RoadGraph, profile: Profile): CostFunction {
  const { wayTypeTable, lengthsM, wayTypes, endTypes } = graph;
  const types = { wayTypes: wayTypeTable, endTypes: END_TYPES };
  const table = createCostTable(types, PROFILES.indexOf(profile));
  return (directedEdge) =>
    getLinkCost(table, lengthsM[directedEdge >> 1], wayTypes[directedEdge], endTypes[directedEdge]);
}

function mapDirectedEdge(edgeMapping: Int32Array, directedEdge: number): number {
  return 2 * edgeMapping[directedEdge >> 1] + (directedEdge & 1);
}

/** An exit penalty applies where the head node has an open road to leave on. */
function getEndTypes(
  wayTypeTable: WayType[],
  wayTypes: Uint16Array,
  tailNodes: Int32Array,
  nodeTypes: Uint8Array,
): Uint8Array {
  const exitKinds = wayTypeTable.map(getExitKind);
  const isOpenRoad = wayTypeTable.map(
    ({ access, isDriveway, roadClass }) =>
      access === 'open' && !isDriveway && roadClass !== 'ferry',
  );
  const hasOpenRoad = new Uint8Array(nodeTypes.length);
  wayTypes.forEach((wayType, directedEdge) => {
    if (isOpenRoad[wayType]) hasOpenRoad[tailNodes[directedEdge]] = 1;
  });
  return new Uint8Array(wayTypes.length).map((_, directedEdge) => {
    const headNode = tailNodes[directedEdge ^ 1];
    const exitKind = hasOpenRoad[headNode] ? exitKinds[wayTypes[directedEdge]] : 'none';
    return getEndTypeIndex(nodeTypes[headNode], exitKind);
  });
}
