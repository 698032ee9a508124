import type { OsmData, OsmRelation, OsmWay } from '../../src/index.js';
import type { Step } from './osmNetwork.js';
import { getRestrictionValue } from './tagRules.js';

export interface TurnRestriction {
  relationId: number;
  isMandatory: boolean;
  fromWay: OsmWay;
  /** The via node, or every node along the via ways in driving order. */
  viaNodeIds: number[];
  toWays: OsmWay[];
}

function getEndNodeIds({ nodeIds }: OsmWay): number[] {
  return [nodeIds[0], nodeIds[nodeIds.length - 1]];
}

/** The node sequences that start at `nodeId` and run through all `ways`, each from end to end. */
function chainWays(nodeId: number, ways: OsmWay[]): number[][] {
  if (ways.length === 0) return [[nodeId]];
  return ways
    .filter((way) => getEndNodeIds(way).includes(nodeId))
    .flatMap((way) => {
      const nodeIds = way.nodeIds[0] === nodeId ? way.nodeIds : way.nodeIds.toReversed();
      const otherWays = ways.filter((other) => other !== way);
      return chainWays(nodeIds[nodeIds.length - 1], otherWays).map((rest) => [
        ...nodeIds.slice(0, -1),
        ...rest,
      ]);
    });
}

/** A relation is valid if its members are all present and join end to end. */
function parseRelation(relation: OsmRelation, waysById: Map<number, OsmWay>): TurnRestriction[] {
  const value = getRestrictionValue(relation.tags);
  const getIds = (type: string, role: string) =>
    relation.members
      .filter((member) => member.type === type && member.role === role)
      .map(({ id }) => id);
  const getWays = (role: string) => getIds('way', role).flatMap((id) => waysById.get(id) ?? []);
  const [viaWays, toWays] = [getWays('via'), getWays('to')];
  if (value === undefined || viaWays.length !== getIds('way', 'via').length) return [];

  return getWays('from').flatMap((fromWay) =>
    getEndNodeIds(fromWay)
      .filter((nodeId) => viaWays.length > 0 || getIds('node', 'via').includes(nodeId))
      .flatMap((nodeId) => chainWays(nodeId, viaWays))
      .filter((nodeIds) =>
        toWays.some((way) => getEndNodeIds(way).includes(nodeIds[nodeIds.length - 1])),
      )
      .map((viaNodeIds) => ({
        relationId: relation.id,
        isMandatory: value.startsWith('only_'),
        fromWay,
        viaNodeIds,
        toWays,
      })),
  );
}

export function getTurnRestrictions({ ways, relations }: OsmData): TurnRestriction[] {
  const waysById = new Map(ways.map((way) => [way.id, way]));
  return relations.flatMap((relation) => parseRelation(relation, waysById));
}

/** `steps[index]` must arrive at the first via node on the from way. */
export function isRestrictionBroken(
  restriction: TurnRestriction,
  steps: Step[],
  index: number,
): boolean {
  const { viaNodeIds, toWays, isMandatory } = restriction;
  const viaSteps = steps.slice(index, index + viaNodeIds.length);
  if (viaSteps.some((step, viaIndex) => step.to.id !== viaNodeIds[viaIndex])) return isMandatory;
  const exitStep = steps.at(index + viaNodeIds.length);
  return exitStep !== undefined && toWays.includes(exitStep.way) !== isMandatory;
}
