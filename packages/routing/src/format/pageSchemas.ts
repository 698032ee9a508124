import type { MapLineClass } from '../regionPackage.js';
import type { PageSchema } from './columns.js';

/** The header as JSON text. */
export const HEADER_PAGE = { codeUnits: 'unsigned' } as const satisfies PageSchema;

/**
 * The links that leave each node. A link is one direction of an edge: `directedEdge` is
 * `2 * edge` along the edge's geometry and `2 * edge + 1` against it. Both directions always
 * exist, also where one is closed. A node's links are sorted by `directedEdge`; a repeated value
 * is a copy that carries the state of a via-way turn restriction.
 */
export const LINK_PAGE = {
  /** Node `i` owns the links from `linkStarts[i]` to before `linkStarts[i + 1]`. */
  linkStarts: 'delta',
  directedEdges: 'delta',
  headNodes: 'delta',
  lengthsM: 'unsigned',
  wayTypes: 'unsigned',
  endTypes: 'sparse',
  /** The direction in which the link leaves its node, in bearing steps. */
  bearings: 'unsigned',
  /** Bit `n` forbids continuing onto the head node's link `n`. */
  forbiddenTurns: 'sparse',
  /** One value for the page: 1 in left-hand traffic. */
  drivingSides: 'unsigned',
} as const satisfies PageSchema;

/**
 * The upward arcs of each vertex of a contraction hierarchy. Vertex `n` is node `n`; the vertices
 * of the core follow on pages of their own.
 */
export const HIERARCHY_PAGE = {
  arcStarts: 'delta',
  upperVertices: 'delta',
  /** 1 plus the cost from the vertex to the upper vertex; 0 if that direction has no arc. */
  upCosts: 'unsigned',
  /** The same for the opposite direction, stored as the difference from `upCosts`. */
  downCosts: 'sparse',
} as const satisfies PageSchema;

/** Named polylines. A place is a polyline of one point. */
export const POLYLINE_PAGE = {
  firstXs: 'delta',
  firstYs: 'delta',
  /** Polyline `i` owns `pointBytes` from `byteStarts[i]` to before `byteStarts[i + 1]`. */
  byteStarts: 'delta',
  /** The steps to the further points, as zigzag varints of `x` and `y` in turn. */
  pointBytes: 'bytes',
  /** Index into `nameStarts`. A polyline without a name has the empty name. */
  nameIndices: 'unsigned',
  nameStarts: 'delta',
  nameCodeUnits: 'unsigned',
  /** For an edge, the way type of an open direction. For a line, an index into `LINE_TYPES`. */
  types: 'unsigned',
  /** Edges only: the node at the first point. */
  startNodes: 'delta',
  /** Edges only: see `getOriginBit` and `getTargetBit`. */
  connectivity: 'unsigned',
} as const satisfies PageSchema;

/** Bounding boxes of the pages one level below. */
export const BOX_PAGE = {
  minXs: 'delta',
  minYs: 'delta',
  maxXs: 'delta',
  maxYs: 'delta',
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
