export type NumberArray = Uint8Array | Uint16Array | Int32Array | Float64Array;
export type NumberArrayType<Values extends NumberArray> = new (length: number) => Values;

const INITIAL_CAPACITY = 256;

/** A growable typed array. Per-element data stays out of the JavaScript heap, which is limited. */
export class NumberList<Values extends NumberArray> {
  length = 0;
  /** Valid up to `length`, and replaced when the list grows. */
  values: Values;

  constructor(private readonly ArrayType: NumberArrayType<Values>) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  /** Returns the index of the new element. */
  push(value: number): number {
    if (this.length === this.values.length) {
      const values = new this.ArrayType(2 * this.length);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length] = value;
    return this.length++;
  }

  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}

/** `[0, 1, ..., length - 1]` */
export function createIndices(length: number): Int32Array {
  const indices = new Int32Array(length);
  for (let index = 0; index < length; index++) indices[index] = index;
  return indices;
}

/** The array whose element `i` is `values[order[i]]`. */
export function permute<Values extends NumberArray>(values: Values, order: Int32Array): Values {
  const permuted = values.slice() as Values;
  for (let index = 0; index < order.length; index++) permuted[index] = values[order[index]];
  return permuted;
}

export function invertPermutation(order: Int32Array): Int32Array {
  const inverse = new Int32Array(order.length);
  for (let index = 0; index < order.length; index++) inverse[order[index]] = index;
  return inverse;
}

export interface Grouping {
  /** Group `key` is the elements of `items` from `starts[key]` to before `starts[key + 1]`. */
  starts: Int32Array;
  items: Int32Array;
}

/** A stable counting sort of the items 0 to `itemCount - 1`. */
export function groupByKey(
  itemCount: number,
  keyCount: number,
  getKey: (item: number) => number,
): Grouping {
  const starts = new Int32Array(keyCount + 1);
  for (let item = 0; item < itemCount; item++) starts[getKey(item)]++;
  for (let key = 1; key <= keyCount; key++) starts[key] += starts[key - 1];
  const items = new Int32Array(itemCount);
  for (let item = itemCount - 1; item >= 0; item--) items[--starts[getKey(item)]] = item;
  return { starts, items };
}
