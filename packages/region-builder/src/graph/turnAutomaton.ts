import { UNITS_PER_DEGREE } from '@downwind/routing/format';

import { BuildError } from '../buildError.js';
import type { RoadGraph } from './roadGraph.js';

/**
 * The directed edges that a vehicle has just driven, as far back as a restriction needs them. The
 * last one is the link's own. A longer path is a copy of that link.
 */
export type LinkPath = number[];

interface TurnRules {
  forbiddenEdges: number[];
  /** If not empty, the only edges that may follow. */
  mandatoryEdges: number[];
}

const MAX_RESTRICTED_LINK_COUNT = 31;

/**
 * Expresses turn restrictions as a mask of forbidden turns per link. A via-way restriction needs
 * memory, so each proper prefix of one becomes a copy of its last edge, which only the prefix
 * before it leads to. This is the Aho-Corasick automaton of the restrictions.
 */
export class TurnAutomaton {
  /** By the joined path of each proper prefix of a restriction. */
  private readonly rulesByPath = new Map<string, TurnRules>();
  private readonly copiesByDirectedEdge = new Map<number, LinkPath[]>();
  private readonly isRestrictedNode: Uint8Array;

  constructor(private readonly graph: RoadGraph) {
    this.isRestrictedNode = new Uint8Array(graph.nodeCount);
    for (const { isMandatory, directedEdges } of graph.restrictions) {
      for (let length = 1; length < directedEdges.length; length++) {
        const rules = this.addPrefix(directedEdges.slice(0, length));
        const nextEdge = directedEdges[length];
        if (isMandatory) rules.mandatoryEdges.push(nextEdge);
        else if (length === directedEdges.length - 1) rules.forbiddenEdges.push(nextEdge);
      }
    }
  }

  /** The links that leave `node`, in the order of the package. */
  getLinks(node: number): LinkPath[] {
    const { starts, items } = this.graph.outgoing;
    const links: LinkPath[] = [];
    for (let index = starts[node]; index < starts[node + 1]; index++) {
      links.push([items[index]]);
      if (this.isRestrictedNode[node]) {
        links.push(...(this.copiesByDirectedEdge.get(items[index]) ?? []));
      }
    }
    return links;
  }

  getForbiddenTurns(path: LinkPath): number {
    const headNode = this.graph.tailNodes[getDirectedEdge(path) ^ 1];
    if (!this.isRestrictedNode[headNode]) return 0;
    const nextLinks = this.getLinks(headNode);
    if (nextLinks.length > MAX_RESTRICTED_LINK_COUNT) {
      const lat = this.graph.ys[headNode] / UNITS_PER_DEGREE;
      const lon = this.graph.xs[headNode] / UNITS_PER_DEGREE;
      throw new BuildError(
        `The junction with turn restrictions at lat ${lat}, lon ${lon} has ${nextLinks.length} links; the limit is ${MAX_RESTRICTED_LINK_COUNT}`,
      );
    }
    let mask = 0;
    nextLinks.forEach((nextLink, index) => {
      const successor = this.getSuccessor(path, getDirectedEdge(nextLink));
      if (successor?.join() !== nextLink.join()) mask |= 1 << index;
    });
    return mask;
  }

  private addPrefix(path: LinkPath): TurnRules {
    const existingRules = this.rulesByPath.get(path.join());
    if (existingRules) return existingRules;
    const rules: TurnRules = { forbiddenEdges: [], mandatoryEdges: [] };
    this.rulesByPath.set(path.join(), rules);
    const directedEdge = getDirectedEdge(path);
    this.isRestrictedNode[this.graph.tailNodes[directedEdge ^ 1]] = 1;
    if (path.length > 1) {
      const copies = this.copiesByDirectedEdge.get(directedEdge) ?? [];
      this.copiesByDirectedEdge.set(directedEdge, [...copies, path]);
    }
    return rules;
  }

  /** The link that follows `path` onto `nextEdge`, or null if a restriction forbids the turn. */
  private getSuccessor(path: LinkPath, nextEdge: number): LinkPath | null {
    const suffixes = path.map((_, start) => path.slice(start));
    for (const suffix of suffixes) {
      const rules = this.rulesByPath.get(suffix.join());
      if (!rules) continue;
      if (rules.forbiddenEdges.includes(nextEdge)) return null;
      if (rules.mandatoryEdges.length > 0 && !rules.mandatoryEdges.includes(nextEdge)) return null;
    }
    const extendedPaths = suffixes.map((suffix) => [...suffix, nextEdge]);
    return extendedPaths.find((extended) => this.rulesByPath.has(extended.join())) ?? [nextEdge];
  }
}

export function getDirectedEdge(path: LinkPath): number {
  return path[path.length - 1];
}
