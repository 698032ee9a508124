import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@downwind/routing';
import { BEARING_STEPS, UNITS_PER_DEGREE } from '@downwind/routing/format';

import type { Polyline } from './polylineStore.js';

const METERS_PER_UNIT = METERS_PER_DEGREE / UNITS_PER_DEGREE;
/** A bearing is taken this far along a way, past the kink that many have at a junction. */
const BEARING_DISTANCE_M = 20;

function getXScale(y: number): number {
  return Math.cos((y / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
}

/** The distance along the polyline to each of its points. */
export function getOffsetsM({ xs, ys }: Polyline): number[] {
  const offsetsM = [0];
  for (let point = 1; point < xs.length; point++) {
    const east = (xs[point] - xs[point - 1]) * getXScale((ys[point] + ys[point - 1]) / 2);
    const north = ys[point] - ys[point - 1];
    offsetsM.push(offsetsM[point - 1] + Math.sqrt(east * east + north * north) * METERS_PER_UNIT);
  }
  return offsetsM;
}

/** The direction, in bearing steps, in which the polyline leaves point `from` toward point `to`. */
export function getBearingSteps(
  { xs, ys }: Polyline,
  offsetsM: number[],
  from: number,
  to: number,
): number {
  const step = Math.sign(to - from);
  const getDistanceM = (point: number): number => Math.abs(offsetsM[point] - offsetsM[from]);
  let far = from + step;
  while (far !== to && getDistanceM(far) < BEARING_DISTANCE_M) far += step;
  const near = far - step;
  const excessM = getDistanceM(far) - BEARING_DISTANCE_M;
  const excessRatio = excessM > 0 ? excessM / (getDistanceM(far) - getDistanceM(near)) : 0;
  const east = (xs[far] + (xs[near] - xs[far]) * excessRatio - xs[from]) * getXScale(ys[from]);
  const north = ys[far] + (ys[near] - ys[far]) * excessRatio - ys[from];
  const turns = Math.atan2(east, north) / (2 * Math.PI);
  return Math.round(turns * BEARING_STEPS) & (BEARING_STEPS - 1);
}
