import type { OsmRelation } from '../osm/osmTypes.js';
import { splitList } from '../roadModel/access.js';

/** A turn restriction as OSM states it. */
export interface RestrictionRelation {
  isMandatory: boolean;
  fromWayIds: number[];
  viaNodeId: number | undefined;
  viaWayIds: number[];
  toWayIds: number[];
}

/** A sequence of directed edges that is forbidden, or mandatory once its first edge is entered. */
export interface TurnRestriction {
  isMandatory: boolean;
  directedEdges: number[];
}

export interface RestrictionContext {
  /** By directed edge. */
  tailNodes: Int32Array;
  /** The edges of a way, in its order. */
  getWayEdges(wayId: number): number[];
  /** Returns -1 for a node that is not a junction. */
  findJunction(nodeId: number): number;
}

/** The junctions at which a restriction's via part starts and ends, and the edges in between. */
interface ViaPath {
  startNode: number;
  endNode: number;
  directedEdges: number[];
}

const EXEMPT_VEHICLES = ['motorcar', 'motor_vehicle'];

/** Returns null for a relation that does not restrict cars, or only in a `:conditional` tag. */
export function parseRestriction({ tags, members }: OsmRelation): RestrictionRelation | null {
  if (tags.type !== 'restriction' && tags.type !== 'restriction:motorcar') return null;
  const value =
    tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? tags.restriction;
  if (!value || !/^(no|only)_/.test(value) || value.endsWith('_on_red')) return null;
  if (splitList(tags.except).some((vehicle) => EXEMPT_VEHICLES.includes(vehicle))) return null;
  const getIds = (type: string, role: string): number[] =>
    members.filter((member) => member.type === type && member.role === role).map(({ id }) => id);
  return {
    isMandatory: value.startsWith('only_'),
    fromWayIds: getIds('way', 'from'),
    viaNodeId: getIds('node', 'via').at(0),
    viaWayIds: getIds('way', 'via'),
    toWayIds: getIds('way', 'to'),
  };
}

/** Yields nothing for a relation whose members are missing or not connected. */
export function resolveRestriction(
  relation: RestrictionRelation,
  context: RestrictionContext,
): TurnRestriction[] {
  const { isMandatory, fromWayIds, toWayIds } = relation;
  const findLeavingEdges = (wayId: number, node: number): number[] =>
    context
      .getWayEdges(wayId)
      .flatMap((edge) => [2 * edge, 2 * edge + 1])
      .filter((directedEdge) => context.tailNodes[directedEdge] === node);

  return findViaPaths(relation, context).flatMap((via) =>
    fromWayIds.flatMap((fromWayId) =>
      findLeavingEdges(fromWayId, via.startNode).flatMap((backEdge) =>
        toWayIds.flatMap((toWayId) => {
          // From a way onto itself, the restriction is about the U-turn and not the way ahead.
          const isUTurn = toWayId === fromWayId && via.directedEdges.length === 0 && !isMandatory;
          return (isUTurn ? [backEdge] : findLeavingEdges(toWayId, via.endNode)).map((toEdge) => ({
            isMandatory,
            directedEdges: [backEdge ^ 1, ...via.directedEdges, toEdge],
          }));
        }),
      ),
    ),
  );
}

function findViaPaths(relation: RestrictionRelation, context: RestrictionContext): ViaPath[] {
  if (relation.viaNodeId !== undefined) {
    const node = context.findJunction(relation.viaNodeId);
    return [{ startNode: node, endNode: node, directedEdges: [] }];
  }
  const ways = relation.viaWayIds.map((wayId) => context.getWayEdges(wayId));
  if (ways.some((edges) => edges.length === 0)) return [];
  const endNodes = ways.flatMap(getDirections).map(([first]) => context.tailNodes[first]);
  return [...new Set(endNodes)].flatMap((node) => chainWays(ways, node, context.tailNodes) ?? []);
}

function getDirections(edges: number[]): number[][] {
  return [edges.map((edge) => 2 * edge), edges.map((edge) => 2 * edge + 1).reverse()];
}

/** Joins all `ways` end to end from `startNode`. Relations list them in any order. */
function chainWays(ways: number[][], startNode: number, tailNodes: Int32Array): ViaPath | null {
  const path: ViaPath = { startNode, endNode: startNode, directedEdges: [] };
  const startsAtEnd = ([first]: number[]): boolean => tailNodes[first] === path.endNode;
  for (const remainingWays = ways.map(getDirections); remainingWays.length > 0;) {
    const index = remainingWays.findIndex((directions) => directions.some(startsAtEnd));
    if (index < 0) return null;
    const [directedEdges] = remainingWays.splice(index, 1)[0].filter(startsAtEnd);
    path.directedEdges.push(...directedEdges);
    path.endNode = tailNodes[directedEdges[directedEdges.length - 1] ^ 1];
  }
  return path;
}
