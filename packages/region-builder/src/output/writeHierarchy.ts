import {
  HIERARCHY_PAGE,
  INFINITE_COST,
  ITEMS_PER_PAGE,
  PAGE_MASK,
  PAGE_SHIFT,
  type SectionLocation,
} from '@downwind/routing/format';

import { ARC_SIZE, type ArcGraph, IN_COST, NEIGHBOR, OUT_COST } from '../hierarchy/arcGraph.js';
import { createIndices } from '../numberList.js';
import { createColumns, type PageColumns } from './columnEncoder.js';
import type { PackageWriter } from './packageWriter.js';
import { getPageCount, getPageRange } from './pageRanges.js';

type Page = PageColumns<typeof HIERARCHY_PAGE>;

/** Each tier of the core has this many times the nodes of the tier above it. */
const TIER_RATIO = 4;

/**
 * The top of a hierarchy is spread over the whole region, and every route reads it. So core nodes
 * get additional vertices on pages of their own. A core node's regular vertex has a single arc,
 * of cost 0, to its core vertex.
 */
export function writeHierarchy(
  writer: PackageWriter,
  graph: ArcGraph,
  coreOrder: Int32Array,
): SectionLocation {
  const coreNodes = sortWithinTiers(coreOrder);
  const nodePageCount = getPageCount(graph.nodeCount);
  const vertices = createIndices(graph.nodeCount);
  coreNodes.forEach((node, index) => (vertices[node] = nodePageCount * ITEMS_PER_PAGE + index));

  /** The search stops at the first arc whose upward cost is too high. */
  function appendUpwardArcs(page: Page, node: number): void {
    const { arcs } = graph;
    const upwardArcs: number[] = [];
    for (let arc = graph.getStart(node); arc < graph.getEnd(node); arc += ARC_SIZE) {
      upwardArcs.push(arc);
    }
    upwardArcs.sort((first, second) => arcs[first + OUT_COST] - arcs[second + OUT_COST]);
    for (const arc of upwardArcs) {
      appendArc(page, vertices[arcs[arc + NEIGHBOR]], arcs[arc + OUT_COST], arcs[arc + IN_COST]);
    }
  }

  const pageCount = nodePageCount + getPageCount(coreNodes.length);
  return writer.writeSection(HIERARCHY_PAGE, pageCount, (pageIndex) => {
    const page = createColumns(HIERARCHY_PAGE);
    const isCorePage = pageIndex >= nodePageCount;
    const [start, end] = isCorePage
      ? getPageRange(pageIndex - nodePageCount, coreNodes.length)
      : getPageRange(pageIndex, graph.nodeCount);
    page.upperPages.push(pageIndex);
    page.arcStarts.push(0);
    for (let index = start; index < end; index++) {
      if (isCorePage) appendUpwardArcs(page, coreNodes[index]);
      else if (vertices[index] === index) appendUpwardArcs(page, index);
      else appendArc(page, vertices[index], 0, 0);
      page.arcStarts.push(page.upperVertices.length);
    }
    return page;
  });
}

/** Node numbers are in spatial order, so each page of a tier covers a compact area. */
function sortWithinTiers(coreOrder: Int32Array): Int32Array {
  const coreNodes = coreOrder.slice();
  for (let end = coreNodes.length, size = ITEMS_PER_PAGE; end > 0; size *= TIER_RATIO) {
    const start = Math.max(0, end - size);
    coreNodes.subarray(start, end).sort();
    end = start;
  }
  return coreNodes;
}

function appendArc(page: Page, upperVertex: number, upCost: number, downCost: number): void {
  const upperPage = upperVertex >> PAGE_SHIFT;
  if (!page.upperPages.includes(upperPage)) page.upperPages.push(upperPage);
  const slot = page.upperPages.indexOf(upperPage);
  page.upperVertices.push((slot << PAGE_SHIFT) | (upperVertex & PAGE_MASK));
  page.upCosts.push(toStoredCost(upCost));
  page.downCostOffsets.push(toStoredCost(downCost) - toStoredCost(upCost));
}

function toStoredCost(cost: number): number {
  return cost === INFINITE_COST ? 0 : cost + 1;
}
