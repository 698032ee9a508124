import type { Box } from '../storage/polylineSection.js';
import type { LocalPlane } from './localPlane.js';
import type { Obstacle } from './obstacles.js';

/** A gap between obstacles that is narrower than one step, 9 m at 1 km, can count as closed. */
const RAY_COUNT = 720;
const RAY_STEP_RAD = (2 * Math.PI) / RAY_COUNT;

/**
 * The box around the positions within `radiusM` that a straight line from the plane's center
 * reaches without crossing one of `obstacles`.
 */
export function getVisibleBox(plane: LocalPlane, obstacles: Obstacle[], radiusM: number): Box {
  const rayLengthsM = new Array<number>(RAY_COUNT).fill(radiusM);
  for (const obstacle of obstacles) shortenRays(rayLengthsM, obstacle);
  const eastsM = [0];
  const northsM = [0];
  rayLengthsM.forEach((lengthM, ray) => {
    eastsM.push(lengthM * Math.sin(ray * RAY_STEP_RAD));
    northsM.push(lengthM * Math.cos(ray * RAY_STEP_RAD));
  });
  const marginM = Math.max(...rayLengthsM) * RAY_STEP_RAD;
  return {
    minX: plane.centerX + (Math.min(...eastsM) - marginM) / plane.metersPerX,
    minY: plane.centerY + (Math.min(...northsM) - marginM) / plane.metersPerY,
    maxX: plane.centerX + (Math.max(...eastsM) + marginM) / plane.metersPerX,
    maxY: plane.centerY + (Math.max(...northsM) + marginM) / plane.metersPerY,
  };
}

/** A ray that meets a segment ends at the distance of the segment's farther point, or before. */
function shortenRays(rayLengthsM: number[], { eastsM, northsM }: Obstacle): void {
  let fromRay = 0;
  let fromDistanceM = 0;
  for (let point = 0; point < eastsM.length; point++) {
    const toRay = Math.ceil(Math.atan2(eastsM[point], northsM[point]) / RAY_STEP_RAD) + RAY_COUNT;
    const toDistanceM = Math.sqrt(eastsM[point] ** 2 + northsM[point] ** 2);
    if (point > 0) {
      // A segment spans less than half of the circle.
      const clockwiseCount = (toRay - fromRay + RAY_COUNT) % RAY_COUNT;
      const isClockwise = clockwiseCount < RAY_COUNT / 2;
      const firstRay = isClockwise ? fromRay : toRay;
      const rayCount = isClockwise ? clockwiseCount : RAY_COUNT - clockwiseCount;
      const lengthM = Math.max(fromDistanceM, toDistanceM);
      for (let ray = firstRay; ray < firstRay + rayCount; ray++) {
        rayLengthsM[ray % RAY_COUNT] = Math.min(rayLengthsM[ray % RAY_COUNT], lengthM);
      }
    }
    fromRay = toRay;
    fromDistanceM = toDistanceM;
  }
}
