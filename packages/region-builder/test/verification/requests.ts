import {
  getBearingDeg,
  getDestination,
  type LatLon,
  type RegionPackage,
  type RouteRequest,
} from '@downwind/routing';
import fc from 'fast-check';

import type { OsmNetwork, Step } from './osmNetwork.js';
import { getAccess, getWayProfiles } from './tagRules.js';
import { getTurnRestrictions } from './turnRestrictions.js';

export type Pair = Omit<RouteRequest, 'profile'>;

const SEED = 1783;
const MAX_ROAD_DISTANCE_M = 300;

/** Seeded points up to 300 m from a way. Every second origin has a heading. */
export function createRandomPairs(
  network: OsmNetwork,
  regionPackage: RegionPackage,
  count: number,
): Pair[] {
  const { nodes } = network.data;
  const bearingDeg = fc.nat(359);
  const point = fc
    .tuple(fc.nat(nodes.length - 1), bearingDeg, fc.nat(MAX_ROAD_DISTANCE_M))
    .map(([index, bearing, distanceM]) => getDestination(nodes[index], bearing, distanceM))
    .filter((candidate) => regionPackage.containsPoint(candidate));
  return fc
    .sample(fc.noBias(fc.tuple(point, point, bearingDeg)), { seed: SEED, numRuns: count })
    .map(([from, to, headingDeg], index) => ({
      from: index % 2 === 0 ? from : { ...from, headingDeg },
      to,
    }));
}

function getMidpoint({ from, to }: Step): LatLon {
  return { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 };
}

/** Both steps lead away from what lies between them. The vehicle drives back along `approach`. */
function createPair(approach: Step, exit: Step): Pair {
  const headingDeg = getBearingDeg(approach.to, approach.from);
  return { from: { ...getMidpoint(approach), headingDeg }, to: getMidpoint(exit) };
}

function getRoadStepsFrom(network: OsmNetwork, nodeId: number): Step[] {
  return network.getStepsFrom(nodeId).filter((step) => getWayProfiles(step.way.tags).length > 0);
}

/** From each restriction's from way to every exit, since random pairs meet few restrictions. */
export function createRestrictionPairs(network: OsmNetwork): Pair[] {
  return getTurnRestrictions(network.data).flatMap(({ fromWay, viaNodeIds }) =>
    getRoadStepsFrom(network, viaNodeIds[0])
      .filter((step) => step.way === fromWay)
      .flatMap((approach) =>
        getRoadStepsFrom(network, viaNodeIds[viaNodeIds.length - 1]).map((exit) =>
          createPair(approach, exit),
        ),
      ),
  );
}

/** From one side to the other of every barrier, ford, height limit and node with limited access. */
export function createObstaclePairs(network: OsmNetwork): Pair[] {
  return network.data.nodes
    .filter(
      ({ tags }) =>
        tags && (tags.barrier || tags.ford || tags.maxheight || getAccess(tags) !== 'open'),
    )
    .map((node) => getRoadStepsFrom(network, node.id))
    .filter((steps) => steps.length > 1)
    .map(([approach, exit]) => createPair(approach, exit));
}
