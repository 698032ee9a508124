import type { EndType } from '@downwind/routing/format';

import type { OsmTags } from '../osm/osmTypes.js';
import { ACCESS_KEYS, ACCESS_LEVELS, getAccess, HEIGHT_KEYS, isSet, isTooLow } from './access.js';
import { EXIT_PENALTIES_S, type ExitKind, getEndCosts, type NodeType } from './costModel.js';

/** The keys that `getNodeTypeIndex` reads on a node that is not plain. */
export const NODE_TYPE_KEYS = ['barrier', 'ford', ...HEIGHT_KEYS, ...ACCESS_KEYS];
export const PLAIN_NODE_TYPE_INDEX = 0;

const GATES = new Set(['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'hampshire_gate']);
/** Any other barrier, such as a bollard, block, chain or stile, stops a vehicle. */
const HARMLESS_BARRIERS = new Set([
  'no',
  'arch',
  'border_control',
  'bump_gate',
  'cattle_grid',
  'entrance',
  'height_restrictor',
  'sally_port',
  'toll_booth',
]);

const NODE_TYPES: NodeType[] = ACCESS_LEVELS.flatMap((access) =>
  [false, true].flatMap((isGate) => [false, true].map((isFord) => ({ isGate, isFord, access }))),
);
const EXIT_KINDS = Object.keys(EXIT_PENALTIES_S) as ExitKind[];

/** Every combination of exit kind and node type, in the order of `getEndTypeIndex`. */
export const END_TYPES: EndType[] = EXIT_KINDS.flatMap((exitKind) =>
  NODE_TYPES.map((nodeType) => ({ ...nodeType, costs: getEndCosts(nodeType, exitKind) })),
);

export function getEndTypeIndex(nodeTypeIndex: number, exitKind: ExitKind): number {
  return EXIT_KINDS.indexOf(exitKind) * NODE_TYPES.length + nodeTypeIndex;
}

/** Less than 32, because `NodeTable` stores it in five bits. */
export function getNodeTypeIndex(tags: OsmTags): number {
  const isGate = GATES.has(tags.barrier ?? '');
  const isFord = isSet(tags.ford);
  const isBlocked = isGate ? tags.locked === 'yes' : !isHarmlessBarrier(tags);
  const access = isBlocked || isTooLow(tags) ? 'closed' : getAccess(tags);
  return NODE_TYPES.findIndex(
    (type) => type.isGate === isGate && type.isFord === isFord && type.access === access,
  );
}

/** A kerb node on a road is usually the lowered kerb of a crossing or a driveway. */
function isHarmlessBarrier({ barrier = 'no', kerb }: OsmTags): boolean {
  return HARMLESS_BARRIERS.has(barrier) || (barrier === 'kerb' && kerb !== 'raised');
}
