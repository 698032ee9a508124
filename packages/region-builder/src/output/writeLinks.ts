import { hasLeftHandTraffic } from '@downwind/routing/coverage';
import { LINK_PAGE, type SectionLocation, UNITS_PER_DEGREE } from '@downwind/routing/format';

import type { RoadGraph } from '../graph/roadGraph.js';
import { getDirectedEdge, TurnAutomaton } from '../graph/turnAutomaton.js';
import { createColumns } from './columnEncoder.js';
import type { PackageWriter } from './packageWriter.js';
import { getPageCount, getPageRange } from './pageRanges.js';

export function writeLinks(writer: PackageWriter, graph: RoadGraph): SectionLocation {
  const automaton = new TurnAutomaton(graph);
  return writer.writeSection(LINK_PAGE, getPageCount(graph.nodeCount), (pageIndex) => {
    const page = createColumns(LINK_PAGE);
    const [start, end] = getPageRange(pageIndex, graph.nodeCount);
    page.baseNode = start;
    page.baseDirectedEdge = getMedianEdge(graph, start, end);
    page.linkStarts.push(0);
    for (let node = start; node < end; node++) {
      for (const link of automaton.getLinks(node)) {
        const directedEdge = getDirectedEdge(link);
        page.directedEdgeOffsets.push(directedEdge - page.baseDirectedEdge);
        page.headNodeOffsets.push(graph.tailNodes[directedEdge ^ 1] - start);
        page.lengthsM.push(graph.lengthsM[directedEdge >> 1]);
        page.wayTypes.push(graph.wayTypes[directedEdge]);
        page.endTypes.push(graph.endTypes[directedEdge]);
        page.bearings.push(graph.bearings[directedEdge]);
        page.forbiddenTurns.push(automaton.getForbiddenTurns(link));
      }
      page.linkStarts.push(page.lengthsM.length);
    }
    // No road in Europe leads from left-hand to right-hand traffic, so one node decides the page.
    const point = {
      lat: graph.ys[start] / UNITS_PER_DEGREE,
      lon: graph.xs[start] / UNITS_PER_DEGREE,
    };
    page.drivingSide = Number(hasLeftHandTraffic(point));
    return page;
  });
}

/** Few of a page's edges are far from the median of those that leave its nodes. */
function getMedianEdge({ outgoing }: RoadGraph, startNode: number, endNode: number): number {
  const directedEdges = outgoing.items.slice(outgoing.starts[startNode], outgoing.starts[endNode]);
  return directedEdges.sort()[directedEdges.length >> 1];
}
