import { createIndices } from '../numberList.js';
import type { ProgressReporter } from '../progress.js';

/** In Europe, a unit of `x` is about this much shorter than a unit of `y`. */
const X_SCALE = 0.65;

interface Points {
  order: Int32Array;
  xs: Int32Array;
  ys: Int32Array;
  progress: ProgressReporter | undefined;
}

/**
 * Returns the point indices in the order of a k-d tree that splits at powers of two. Every aligned
 * run of 2^n points, and so every page, covers a rectangle that overlaps no other run's.
 */
export function getSpatialOrder(
  xs: Int32Array,
  ys: Int32Array,
  progress?: ProgressReporter,
): Int32Array {
  const points = { order: createIndices(xs.length), xs: xs.slice(), ys: ys.slice(), progress };
  sortRange(points, 0, xs.length);
  return points.order;
}

function sortRange(points: Points, start: number, end: number): void {
  if (end - start <= 2) return;
  points.progress?.reportIteration(start, points.order.length);
  const isWide = getSpread(points.xs, start, end) * X_SCALE > getSpread(points.ys, start, end);
  const middle = start + (1 << (31 - Math.clz32(end - start - 1)));
  partitionAt(points, isWide ? points.xs : points.ys, middle, start, end - 1);
  sortRange(points, start, middle);
  sortRange(points, middle, end);
}

function getSpread(values: Int32Array, start: number, end: number): number {
  let min = values[start];
  let max = min;
  for (let index = start + 1; index < end; index++) {
    min = Math.min(min, values[index]);
    max = Math.max(max, values[index]);
  }
  return max - min;
}

/** Quickselect: afterward no key before `middle` is greater than a key from `middle` on. */
function partitionAt(
  points: Points,
  keys: Int32Array,
  middle: number,
  first: number,
  last: number,
): void {
  while (first < last) {
    const pivot = keys[middle];
    let left = first;
    let right = last;
    while (left <= right) {
      while (keys[left] < pivot) left++;
      while (keys[right] > pivot) right--;
      if (left > right) break;
      swap(points.order, left, right);
      swap(points.xs, left, right);
      swap(points.ys, left++, right--);
    }
    if (right < middle) first = left;
    if (middle < left) last = right;
  }
}

function swap(values: Int32Array, first: number, second: number): void {
  const value = values[first];
  values[first] = values[second];
  values[second] = value;
}
