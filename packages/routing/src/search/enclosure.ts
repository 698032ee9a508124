import { getLinkCost } from '../format/costs.js';
import { isBlocked } from '../snapping/roadBlocks.js';
import type { Target } from '../snapping/targets.js';
import { getNodeLinks, getOppositeLink, type Link } from '../storage/links.js';
import type { SearchProblem } from './searchProblem.js';

/** A target with more nodes behind it is assumed to be reachable. */
const MAX_ENCLOSURE_NODE_COUNT = 1000;

/**
 * Removes the targets that road blocks cut off. The hierarchy does not know the blocks, so the
 * search would otherwise spread over the whole network before it gave those targets up.
 */
export function removeEnclosedTargets(problem: SearchProblem): Target[] {
  const { origins, blocks } = problem;
  const reachableNodes = new Set(
    origins
      .filter(({ link, fraction }) => !isBlocked(blocks, link.directedEdge, fraction, 1))
      .map(({ link }) => link.headNode),
  );
  return problem.targets.filter(({ link, tailNode, fraction }) => {
    if (origins.some((origin) => origin.link.directedEdge === link.directedEdge)) return true;
    if (isBlocked(blocks, link.directedEdge, 0, fraction)) return false;
    if (isEnclosed(problem, tailNode, reachableNodes)) return false;
    reachableNodes.add(tailNode);
    return true;
  });
}

/** Searches backward from `node`. A Set's iterator also visits the entries added meanwhile. */
function isEnclosed(problem: SearchProblem, node: number, reachableNodes: Set<number>): boolean {
  const visitedNodes = new Set([node]);
  for (const visitedNode of visitedNodes) {
    if (reachableNodes.has(visitedNode) || visitedNodes.size > MAX_ENCLOSURE_NODE_COUNT) {
      return false;
    }
    for (const link of getNodeLinks(problem.data, visitedNode)) {
      if (isPassable(problem, getOppositeLink(problem.data, link))) visitedNodes.add(link.headNode);
    }
  }
  return true;
}

function isPassable({ profile, blocks }: SearchProblem, link: Link): boolean {
  const { page, index, lengthM, directedEdge } = link;
  const cost = getLinkCost(profile, lengthM, page.wayTypes[index], page.endTypes[index]);
  return cost < Infinity && !isBlocked(blocks, directedEdge, 0, 1);
}
