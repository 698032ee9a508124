import { getOriginBit, getTargetBit } from '@downwind/routing/format';

import { createIndices } from '../numberList.js';
import type { ProgressReporter } from '../progress.js';
import type { CostFunction, RoadGraph } from './roadGraph.js';

/** A smaller network is a main one only if it is the largest. */
const MIN_MAIN_NETWORK_NODE_COUNT = 1000;

/**
 * Sets one profile's bits in `connectivity`, by edge. They tell the snapping how far to look: the
 * nearest way may be a track that nothing leads to.
 */
export function markConnectedEdges(
  graph: RoadGraph,
  getCost: CostFunction,
  profileIndex: number,
  connectivity: Uint8Array,
  progress: ProgressReporter,
): void {
  const { tailNodes, wayTypes, wayTypeTable } = graph;
  const mainNodes = findMainNodes(graph, getCost);
  progress.reportFraction(0.25);
  const isReachable = spreadMarks(graph, mainNodes, getCost);
  progress.reportFraction(0.5);
  const reachesMain = spreadMarks(graph, mainNodes, (directedEdge) => getCost(directedEdge ^ 1));
  progress.reportFraction(0.75);
  for (let directedEdge = 0; directedEdge < tailNodes.length; directedEdge++) {
    if (wayTypeTable[wayTypes[directedEdge]].costsPerM[profileIndex] === null) continue;
    const edge = directedEdge >> 1;
    if (isReachable[tailNodes[directedEdge]]) connectivity[edge] |= getTargetBit(profileIndex);
    if (reachesMain[tailNodes[directedEdge ^ 1]] && getCost(directedEdge) < Infinity) {
      connectivity[edge] |= getOriginBit(profileIndex);
    }
  }
}

/** Marks the large components of the two-way edges, each of which is strongly connected. */
function findMainNodes(graph: RoadGraph, getCost: CostFunction): Uint8Array {
  const { nodeCount, edgeCount, tailNodes } = graph;
  const parents = createIndices(nodeCount);
  function findRoot(node: number): number {
    while (parents[node] !== node) node = parents[node] = parents[parents[node]];
    return node;
  }
  for (let edge = 0; edge < edgeCount; edge++) {
    if (getCost(2 * edge) + getCost(2 * edge + 1) === Infinity) continue;
    const firstRoot = findRoot(tailNodes[2 * edge]);
    const secondRoot = findRoot(tailNodes[2 * edge + 1]);
    parents[Math.max(firstRoot, secondRoot)] = Math.min(firstRoot, secondRoot);
  }
  const sizes = new Int32Array(nodeCount);
  let maxSize = 0;
  for (let node = 0; node < nodeCount; node++) maxSize = Math.max(maxSize, ++sizes[findRoot(node)]);
  const minSize = Math.min(maxSize, MIN_MAIN_NETWORK_NODE_COUNT);
  return new Uint8Array(nodeCount).map((_, node) => Number(sizes[findRoot(node)] >= minSize));
}

/** Marks the nodes that a marked node reaches over edges of finite cost. */
function spreadMarks(graph: RoadGraph, seedMarks: Uint8Array, getCost: CostFunction): Uint8Array {
  const { starts, items } = graph.outgoing;
  const marks = seedMarks.slice();
  const stack: number[] = [];
  for (let seed = 0; seed < graph.nodeCount; seed++) {
    if (!seedMarks[seed]) continue;
    for (let node: number | undefined = seed; node !== undefined; node = stack.pop()) {
      for (let index = starts[node]; index < starts[node + 1]; index++) {
        const headNode = graph.tailNodes[items[index] ^ 1];
        if (marks[headNode] || getCost(items[index]) === Infinity) continue;
        marks[headNode] = 1;
        stack.push(headNode);
      }
    }
  }
  return marks;
}
