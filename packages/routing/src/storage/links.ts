import type { EndType, WayType } from '../format/header.js';
import { DEGREES_PER_BEARING_STEP, PAGE_MASK, PAGE_SHIFT } from '../format/layout.js';
import { createCorruptionError } from './packageFile.js';
import type { LinkPage, RegionData } from './regionData.js';

/** One direction of an edge, decoded for the code outside the search loop. */
export interface Link {
  page: LinkPage;
  index: number;
  directedEdge: number;
  headNode: number;
  lengthM: number;
  wayType: WayType;
  endType: EndType;
  /** The direction in which the link leaves its tail node. */
  bearingDeg: number;
}

export function getEdge(directedEdge: number): number {
  return directedEdge >> 1;
}

export function isReversed(directedEdge: number): boolean {
  return (directedEdge & 1) === 1;
}

export function getOppositeEdge(directedEdge: number): number {
  return directedEdge ^ 1;
}

/** Converts a fraction of an edge's geometry to a fraction of one direction, and back. */
export function orientFraction(directedEdge: number, fraction: number): number {
  return isReversed(directedEdge) ? 1 - fraction : fraction;
}

export function getDirectedEdge(page: LinkPage, index: number): number {
  return page.baseDirectedEdge + page.directedEdgeOffsets[index];
}

export function getHeadNode(page: LinkPage, index: number): number {
  return page.baseNode + page.headNodeOffsets[index];
}

export function getLink({ header }: RegionData, page: LinkPage, index: number): Link {
  return {
    page,
    index,
    directedEdge: getDirectedEdge(page, index),
    headNode: getHeadNode(page, index),
    lengthM: page.lengthsM[index],
    wayType: header.wayTypes[page.wayTypes[index]],
    endType: header.endTypes[page.endTypes[index]],
    bearingDeg: page.bearings[index] * DEGREES_PER_BEARING_STEP,
  };
}

export function getLinkCount({ links }: RegionData, node: number): number {
  const { linkStarts } = links.getPage(node >> PAGE_SHIFT);
  return linkStarts[(node & PAGE_MASK) + 1] - linkStarts[node & PAGE_MASK];
}

/** The links that leave `node`, without the copies for via-way restrictions. */
export function getNodeLinks(data: RegionData, node: number): Link[] {
  const page = data.links.getPage(node >> PAGE_SHIFT);
  const { linkStarts, directedEdgeOffsets } = page;
  const start = linkStarts[node & PAGE_MASK];
  const links: Link[] = [];
  for (let index = start, end = linkStarts[(node & PAGE_MASK) + 1]; index < end; index++) {
    const isCopy = index > start && directedEdgeOffsets[index] === directedEdgeOffsets[index - 1];
    if (!isCopy) links.push(getLink(data, page, index));
  }
  return links;
}

/** The link that runs back from the head node of `link`. */
export function getOppositeLink(data: RegionData, link: Link): Link {
  return findLink(data, link.headNode, getOppositeEdge(link.directedEdge));
}

/** The links along and against the edge's geometry. */
export function getEdgeLinks(data: RegionData, edge: number): [Link, Link] {
  const { baseNode, startNodeOffsets } = data.edges.getPage(edge);
  const startNode = baseNode + startNodeOffsets[edge & PAGE_MASK];
  const forwardLink = findLink(data, startNode, 2 * edge);
  return [forwardLink, getOppositeLink(data, forwardLink)];
}

function findLink(data: RegionData, node: number, directedEdge: number): Link {
  const page = data.links.getPage(node >> PAGE_SHIFT);
  const index = page.directedEdgeOffsets.indexOf(
    directedEdge - page.baseDirectedEdge,
    page.linkStarts[node & PAGE_MASK],
  );
  if (index < 0) throw createCorruptionError(data.cache.source, 'an edge has no link');
  return getLink(data, page, index);
}
