import { getTurnAngleDeg } from '../geometry.js';
import { getNodeLinks, getOppositeEdge, type Link } from '../storage/links.js';
import type { RegionData } from '../storage/regionData.js';

export interface Branch {
  link: Link;
  /** The turn from the approach onto this branch, positive to the right. */
  angleDeg: number;
}

/** A node as the driver sees it. */
export interface Junction {
  approach: Link;
  /** The direction of travel on arrival at the node. */
  approachBearingDeg: number;
  exit: Branch;
  /** The other ways, whether or not the profile or the traffic rules allow them. */
  otherBranches: Branch[];
}

const MAX_AHEAD_ANGLE_DEG = 100;

export function getJunction(data: RegionData, approach: Link, exitLink: Link): Junction {
  const links = getNodeLinks(data, approach.headNode);
  const backEdge = getOppositeEdge(approach.directedEdge);
  let approachBearingDeg = 0;
  for (const link of links) {
    if (link.directedEdge === backEdge) approachBearingDeg = link.bearingDeg + 180;
  }
  const otherBranches: Branch[] = [];
  for (const link of links) {
    if (link.directedEdge === backEdge || link.directedEdge === exitLink.directedEdge) continue;
    otherBranches.push({ link, angleDeg: getTurnAngleDeg(approachBearingDeg, link.bearingDeg) });
  }
  const angleDeg = getTurnAngleDeg(approachBearingDeg, exitLink.bearingDeg);
  return { approach, approachBearingDeg, exit: { link: exitLink, angleDeg }, otherBranches };
}

export function isEnterable({ link }: Branch): boolean {
  return link.wayType.access !== 'closed';
}

/** False for a branch that leads back. */
export function isAhead({ angleDeg }: Branch): boolean {
  return Math.abs(angleDeg) <= MAX_AHEAD_ANGLE_DEG;
}
