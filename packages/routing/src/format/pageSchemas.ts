import type { MapLineClass } from '../regionPackage.js';
import type { PageSchema } from './columns.js';

/** The header as JSON text. */
export const HEADER_PAGE = { codeUnits: 'column' } as const satisfies PageSchema;

/**
 * The links that leave each node. A link is one direction of an edge: `directedEdge` is
 * `2 * edge` along the edge's geometry and `2 * edge + 1` against it. Both directions always
 * exist, also where one is closed. A node's links are sorted by `directedEdge`; a repeated value
 * is a copy that carries the state of a via-way turn restriction.
 */
export const LINK_PAGE = {
  /** 1 in left-hand traffic. */
  drivingSide: 'scalar',
  /** The bases of `directedEdgeOffsets` and `headNodeOffsets`. */
  baseDirectedEdge: 'scalar',
  baseNode: 'scalar',
  /** Node `i` owns the links from `linkStarts[i]` to before `linkStarts[i + 1]`. */
  linkStarts: 'column',
  directedEdgeOffsets: 'column',
  headNodeOffsets: 'column',
  lengthsM: 'column',
  wayTypes: 'column',
  endTypes: 'column',
  /** The direction in which the link leaves its node, in bearing steps. */
  bearings: 'column',
  /** Bit `n` forbids continuing onto the head node's link `n`. */
  forbiddenTurns: 'column',
} as const satisfies PageSchema;

/**
 * The upward arcs of each vertex of a contraction hierarchy. Vertex `n` is node `n`; the vertices
 * of the core follow on pages of their own. A vertex's arcs are sorted by their upward cost, and
 * those without one come last.
 */
export const HIERARCHY_PAGE = {
  arcStarts: 'column',
  /** The pages that the arcs lead to. The first one is this page. */
  upperPages: 'column',
  /** `slot << PAGE_SHIFT | index`, for vertex `index` of page `upperPages[slot]`. */
  upperVertices: 'column',
  /** 1 plus the cost from the vertex to the upper vertex; 0 if that direction has no arc. */
  upCosts: 'column',
  /** The same for the opposite direction, minus the value in `upCosts`. */
  downCostOffsets: 'column',
} as const satisfies PageSchema;

/** Bounding boxes, rounded outward to the cells of a grid that covers all of them. */
export const BOX_PAGE = {
  gridX: 'scalar',
  gridY: 'scalar',
  cellSize: 'scalar',
  boxes: 'column',
} as const satisfies PageSchema;

/** Named polylines, each with its box. A place is a polyline of one point. */
export const POLYLINE_PAGE = {
  ...BOX_PAGE,
  /** Polyline `i` owns `pointBytes` from `byteStarts[i]` to before `byteStarts[i + 1]`. */
  byteStarts: 'column',
  /** The steps from the box's lower corner to each point in turn: zigzag varints of `x` and `y`. */
  pointBytes: 'column',
  /** Index into `nameStarts`. A polyline without a name has the empty name. */
  nameIndices: 'column',
  nameStarts: 'column',
  nameCodeUnits: 'column',
  /** For an edge, the way type of an open direction. For a line, an index into `LINE_TYPES`. */
  types: 'column',
  /** Edges only: the node at the first point is `baseNode` plus its offset. */
  baseNode: 'scalar',
  startNodeOffsets: 'column',
  /** Edges only: see `getOriginBit` and `getTargetBit`. */
  connectivity: 'column',
} as const satisfies PageSchema;

export interface LineType {
  lineClass: MapLineClass;
  /** Whether the crew cannot cross the line on foot. False in tunnels. */
  isObstacle: boolean;
}

/** The line section holds obstacles, and major roads again so that a wide viewport reads no edges. */
export const LINE_TYPES: readonly LineType[] = (
  ['motorway', 'major', 'river', 'railway'] as const
).flatMap((lineClass) => [false, true].map((isObstacle) => ({ lineClass, isObstacle })));

/** The `connectivity` bit of an edge from which the profile can reach a main network. */
export function getOriginBit(profileIndex: number): number {
  return 1 << (2 * profileIndex);
}

/** The `connectivity` bit of an edge that the profile can reach from a main network. */
export function getTargetBit(profileIndex: number): number {
  return 2 << (2 * profileIndex);
}
