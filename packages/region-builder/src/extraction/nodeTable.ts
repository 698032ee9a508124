import { NumberList } from '../numberList.js';
import type { ProgressReporter } from '../progress.js';

/** OSM IDs exceed 32 bits, so they are grouped by their high part and store only the low part. */
const IDS_PER_BUCKET = 2 ** 24;

const HAS_LOCATION = 1;
const IS_SHARED = 2;
const IS_JUNCTION = 4;
const NODE_TYPE_SHIFT = 3;

/** Collects the node IDs that ways refer to. */
export class NodeReferences {
  /** By bucket: twice the low part of the ID, plus 1 for a reference from a road. */
  readonly buckets = new Map<number, NumberList<Int32Array>>();

  addWay(nodeIds: number[], isRoad: boolean): void {
    for (const id of nodeIds) {
      const key = Math.floor(id / IDS_PER_BUCKET);
      let bucket = this.buckets.get(key);
      if (!bucket) this.buckets.set(key, (bucket = new NumberList(Int32Array)));
      bucket.push(2 * (id - key * IDS_PER_BUCKET) + Number(isRoad));
    }
  }
}

export interface Junctions {
  xs: NumberList<Int32Array>;
  ys: NumberList<Int32Array>;
  nodeTypes: NumberList<Uint8Array>;
}

/**
 * The referenced OSM nodes, sorted by ID, in 13 bytes each. This is the builder's largest
 * structure. A node that becomes a junction stores its junction number in place of its `x`.
 */
export class NodeTable {
  private readonly bucketRanges = new Map<number, { start: number; end: number }>();
  private readonly lowIds: Int32Array;
  private readonly flags: Uint8Array;
  private readonly xs: Int32Array;
  private readonly ys: Int32Array;
  /** Where the previous lookup ended. Consecutive lookups are mostly for ascending IDs. */
  private cursor = 0;
  private cursorKey = NaN;
  private cursorRange = { start: 0, end: 0 };

  /** Empties `references`. New junctions are appended to `junctions`. */
  constructor(
    references: NodeReferences,
    private readonly junctions: Junctions,
    progress: ProgressReporter,
  ) {
    let referenceCount = 0;
    for (const bucket of references.buckets.values()) referenceCount += bucket.length;
    // The operating system commits no memory for the unused ends of these arrays.
    this.lowIds = new Int32Array(referenceCount);
    this.flags = new Uint8Array(referenceCount);
    let nodeCount = 0;
    let sortedCount = 0;
    for (const [key, bucket] of references.buckets) {
      const start = nodeCount;
      nodeCount = this.appendBucket(bucket.toArray().sort(), start);
      this.bucketRanges.set(key, { start, end: nodeCount });
      references.buckets.delete(key);
      sortedCount += bucket.length;
      progress.reportFraction(sortedCount / referenceCount);
    }
    this.xs = new Int32Array(nodeCount);
    this.ys = new Int32Array(nodeCount);
  }

  get nodeCount(): number {
    return this.xs.length;
  }

  /** Returns -1 for an ID that no way refers to. */
  findIndex(id: number): number {
    const key = Math.floor(id / IDS_PER_BUCKET);
    if (key !== this.cursorKey) {
      this.cursorKey = key;
      this.cursorRange = this.bucketRanges.get(key) ?? { start: 0, end: 0 };
      this.cursor = this.cursorRange.start;
    }
    const lowId = id - key * IDS_PER_BUCKET;
    const { start, end } = this.cursorRange;
    const lowIds = this.lowIds;
    let index = this.cursor;
    if (index < end && lowIds[index] < lowId) index++;
    const isLowerBound =
      (index === end || lowIds[index] >= lowId) && (index === start || lowIds[index - 1] < lowId);
    this.cursor = index = isLowerBound ? index : findLowerBound(lowIds, start, end, lowId);
    return index < end && lowIds[index] === lowId ? index : -1;
  }

  setNode(index: number, x: number, y: number, nodeType: number): void {
    this.xs[index] = x;
    this.ys[index] = y;
    this.flags[index] =
      (this.flags[index] & IS_SHARED) | HAS_LOCATION | (nodeType << NODE_TYPE_SHIFT);
  }

  /** False for a node that the extract cuts off. */
  hasLocation(index: number): boolean {
    return (this.flags[index] & HAS_LOCATION) !== 0;
  }

  /** Whether roads meet at the node, or it is a barrier, a ford or restricted. */
  splitsRoad(index: number): boolean {
    return (this.flags[index] & ~HAS_LOCATION) !== 0;
  }

  getX(index: number): number {
    const junction = this.findJunction(index);
    return junction < 0 ? this.xs[index] : this.junctions.xs.values[junction];
  }

  getY(index: number): number {
    return this.ys[index];
  }

  /** Returns -1 for a node that is not a junction. */
  findJunction(index: number): number {
    return this.flags[index] & IS_JUNCTION ? this.xs[index] : -1;
  }

  getOrCreateJunction(index: number): number {
    if (!(this.flags[index] & IS_JUNCTION)) {
      this.junctions.ys.push(this.ys[index]);
      this.junctions.nodeTypes.push(this.flags[index] >> NODE_TYPE_SHIFT);
      this.xs[index] = this.junctions.xs.push(this.xs[index]);
      this.flags[index] |= IS_JUNCTION;
    }
    return this.xs[index];
  }

  /** Returns the new node count. */
  private appendBucket(sortedReferences: Int32Array, nodeCount: number): number {
    let previous = -1;
    for (const reference of sortedReferences) {
      if (reference >> 1 !== previous >> 1) this.lowIds[nodeCount++] = reference >> 1;
      else if (reference === previous && reference & 1) this.flags[nodeCount - 1] = IS_SHARED;
      previous = reference;
    }
    return nodeCount;
  }
}

function findLowerBound(values: Int32Array, start: number, end: number, value: number): number {
  while (start < end) {
    const middle = start + ((end - start) >> 1);
    if (values[middle] < value) start = middle + 1;
    else end = middle;
  }
  return start;
}
