import { INFINITE_COST } from '@downwind/routing/format';
import FlatQueue from 'flatqueue';

import { createIndices } from '../numberList.js';
import type { ProgressReporter } from '../progress.js';
import { ARC_SIZE, type ArcGraph, IN_COST, NEIGHBOR, OUT_COST } from './arcGraph.js';
import { type Shortcut, ShortcutFinder } from './shortcutFinder.js';

/** The highest degree that each sweep contracts. They leave about 6% of a road network's nodes. */
const SWEEP_DEGREE_LIMITS = [1, 1, 2, 2, 2, 2, 2, 3, 2, 2, 3, 2, 3, 3, 4, 3, 4, 3];

/** How many nodes a witness search may settle. */
const SWEEP_SETTLED_LIMIT = 20;
const ESTIMATE_SETTLED_LIMIT = 5;
const CORE_SETTLED_LIMIT = 200;

/** The terms of a node's priority, relative to its level. */
const ARC_RATIO_WEIGHT = 6;
const DEGREE_WEIGHT = 0.5;
/** A node whose priority rose by less than this is contracted without another turn in the queue. */
const PRIORITY_TOLERANCE = 1;

/**
 * Contracts every node of `graph`, and returns the core in the order of contraction. The core is
 * the part that needs a careful order. Most nodes have a low degree and fall in cheap sweeps.
 */
export function contractGraph(
  graph: ArcGraph,
  progress: ProgressReporter,
  phasePrefix: string,
): Int32Array {
  const contraction = new Contraction(graph, progress);
  progress.startPhase(`${phasePrefix}contracting minor junctions`);
  let coreNodes = createIndices(graph.nodeCount);
  for (const maxDegree of SWEEP_DEGREE_LIMITS) {
    coreNodes = contraction.sweepNodes(coreNodes, maxDegree);
  }
  progress.startPhase(`${phasePrefix}ranking major junctions`);
  const queue = contraction.createCoreQueue(coreNodes);
  progress.startPhase(`${phasePrefix}contracting major junctions`);
  return contraction.contractCore(queue);
}

class Contraction {
  private readonly finder: ShortcutFinder;
  /** The length of the longest upward path of contracted nodes that ends at each node. */
  private readonly levels: Uint16Array;

  constructor(
    private readonly graph: ArcGraph,
    private readonly progress: ProgressReporter,
  ) {
    this.finder = new ShortcutFinder(graph);
    this.levels = new Uint16Array(graph.nodeCount);
  }

  /**
   * Contracts an independent set, so that a sweep adds only one level, and returns the other
   * nodes. `nodes` is in spatial order, which keeps the memory accesses local.
   */
  sweepNodes(nodes: Int32Array, maxDegree: number): Int32Array {
    const graph = this.graph;
    const hasContractedNeighbor = new Uint8Array(graph.nodeCount);
    let contractedCount = graph.nodeCount - nodes.length;
    let remainingCount = 0;
    for (const node of nodes) {
      if (graph.degrees[node] > maxDegree || hasContractedNeighbor[node]) {
        nodes[remainingCount++] = node;
        continue;
      }
      this.contractNode(node, this.finder.findShortcuts(node, SWEEP_SETTLED_LIMIT));
      this.progress.reportIteration(++contractedCount, graph.nodeCount);
      for (let arc = graph.getStart(node); arc < graph.getEnd(node); arc += ARC_SIZE) {
        hasContractedNeighbor[graph.arcs[arc + NEIGHBOR]] = 1;
      }
    }
    return nodes.subarray(0, remainingCount);
  }

  /** Orders `nodes` by a cheap estimate of their priority. */
  createCoreQueue(nodes: Int32Array): FlatQueue<number> {
    const queue = new FlatQueue<number>(nodes.length);
    for (const node of nodes) {
      this.levels[node] = 0;
      const shortcuts = this.finder.findShortcuts(node, ESTIMATE_SETTLED_LIMIT);
      queue.push(node, this.getPriority(node, shortcuts));
      this.progress.reportIteration(queue.length, nodes.length);
    }
    return queue;
  }

  /** Contracts by priority. A node's priority is recomputed only when it is next in the queue. */
  contractCore(queue: FlatQueue<number>): Int32Array {
    const order = new Int32Array(queue.length);
    let contractedCount = 0;
    for (let node; (node = queue.pop()) !== undefined;) {
      const shortcuts = this.finder.findShortcuts(node, CORE_SETTLED_LIMIT);
      const priority = this.getPriority(node, shortcuts);
      if (priority > (queue.peekValue() ?? Infinity) + PRIORITY_TOLERANCE) {
        queue.push(node, priority);
        continue;
      }
      this.contractNode(node, shortcuts);
      order[contractedCount++] = node;
      this.progress.reportIteration(contractedCount, order.length);
    }
    return order;
  }

  private getPriority(node: number, shortcuts: Shortcut[]): number {
    const graph = this.graph;
    let removedCount = 0;
    for (let arc = graph.getStart(node); arc < graph.getEnd(node); arc += ARC_SIZE) {
      if (graph.arcs[arc + OUT_COST] < INFINITE_COST) removedCount++;
      if (graph.arcs[arc + IN_COST] < INFINITE_COST) removedCount++;
    }
    const arcRatio = shortcuts.length / Math.max(1, removedCount);
    return this.levels[node] + ARC_RATIO_WEIGHT * arcRatio + DEGREE_WEIGHT * graph.degrees[node];
  }

  private contractNode(node: number, shortcuts: Shortcut[]): void {
    const { graph, levels } = this;
    graph.detachNode(node);
    for (const { from, to, cost } of shortcuts) graph.addArc(from, to, cost);
    for (let arc = graph.getStart(node); arc < graph.getEnd(node); arc += ARC_SIZE) {
      const neighbor = graph.arcs[arc + NEIGHBOR];
      levels[neighbor] = Math.max(levels[neighbor], levels[node] + 1);
    }
  }
}
