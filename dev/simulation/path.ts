import { getBearingDeg, getDestination, getDistanceM } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

/** A position, and the waypoints that are still ahead of it. */
export interface PathProgress {
  position: LatLon;
  courseDeg: number | null;
  waypoints: LatLon[];
}

/** Stops at the last waypoint if `distanceM` exceeds the remaining distance. */
export function advanceOnPath(progress: PathProgress, distanceM: number): PathProgress {
  let { position, courseDeg } = progress;
  let remainingM = distanceM;
  for (const [index, waypoint] of progress.waypoints.entries()) {
    const legM = getDistanceM(position, waypoint);
    if (legM > 0) courseDeg = getBearingDeg(position, waypoint);
    if (legM > remainingM) {
      position = getDestination(position, getBearingDeg(position, waypoint), remainingM);
      return { position, courseDeg, waypoints: progress.waypoints.slice(index) };
    }
    position = waypoint;
    remainingM -= legM;
  }
  return { position, courseDeg, waypoints: [] };
}

export function getRemainingDistanceM({ position, waypoints }: PathProgress): number {
  return waypoints.reduce(
    (totalM, waypoint, index) => totalM + getDistanceM(waypoints[index - 1] ?? position, waypoint),
    0,
  );
}

/** Breaks ties in favor of the earlier segment where `line` doubles back on itself. */
const LATER_SEGMENT_PENALTY = 0.01;

/** The points of `line` after the segment that passes closest to `position`. */
export function findWaypointsAhead(line: LatLon[], position: LatLon): LatLon[] {
  let best = { index: 0, costM: getDistanceM(position, line[0]) };
  let offsetM = 0;
  for (let index = 1; index < line.length; index++) {
    const [start, end] = [line[index - 1], line[index]];
    const segmentM = getDistanceM(start, end);
    const detourM = getDistanceM(start, position) + getDistanceM(position, end) - segmentM;
    const costM = detourM + offsetM * LATER_SEGMENT_PENALTY;
    if (costM < best.costM) best = { index, costM };
    offsetM += segmentM;
  }
  return line.slice(best.index);
}
