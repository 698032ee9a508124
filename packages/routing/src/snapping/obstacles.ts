import { LINE_TYPES } from '../format/pageSchemas.js';
import type { Box, PolylineSection } from '../storage/polylineSection.js';
import { type LocalPlane, projectCenter, type Projection } from './localPlane.js';

/** A piece of a river, canal, railway or motorway, in the meters of a local plane. */
export interface Obstacle {
  distanceM: number;
  eastsM: number[];
  northsM: number[];
}

/** The obstacles in `box` that are within `radiusM` of the plane's center, nearest first. */
export function findObstacles(
  lines: PolylineSection,
  plane: LocalPlane,
  radiusM: number,
  box: Box,
): Obstacle[] {
  const obstacles: Obstacle[] = [];
  lines.visitPolylines(box, (page, index, line) => {
    if (!LINE_TYPES[page.types[index]].isObstacle) return;
    const coordinates = lines.getCoordinates(line);
    const projections = projectCenter(plane, coordinates, radiusM);
    if (projections.length === 0) return;
    const distanceM = Math.min(...projections.map((projection) => projection.distanceM));
    const obstacle: Obstacle = { distanceM, eastsM: [], northsM: [] };
    for (let offset = 0; offset < coordinates.length; offset += 2) {
      obstacle.eastsM.push((coordinates[offset] - plane.centerX) * plane.metersPerX);
      obstacle.northsM.push((coordinates[offset + 1] - plane.centerY) * plane.metersPerY);
    }
    obstacles.push(obstacle);
  });
  return obstacles.sort((first, second) => first.distanceM - second.distanceM);
}

/** Whether the straight line from the plane's center to `end` crosses an obstacle. */
export function crossesObstacle(obstacles: Obstacle[], end: Projection): boolean {
  for (const obstacle of obstacles) {
    if (obstacle.distanceM > end.distanceM) return false;
    if (crossesPolyline(obstacle, end.eastM, end.northM)) return true;
  }
  return false;
}

function crossesPolyline({ eastsM, northsM }: Obstacle, eastM: number, northM: number): boolean {
  // A point's side is its cross product with the line; the sign changes where a segment meets it.
  let fromSide = eastM * northsM[0] - northM * eastsM[0];
  for (let point = 1; point < eastsM.length; point++) {
    const toSide = eastM * northsM[point] - northM * eastsM[point];
    if (fromSide > 0 !== toSide > 0) {
      const crossProduct = eastsM[point - 1] * northsM[point] - northsM[point - 1] * eastsM[point];
      const lineFraction = crossProduct / (toSide - fromSide);
      if (lineFraction > 0 && lineFraction < 1) return true;
    }
    fromSide = toSide;
  }
  return false;
}
