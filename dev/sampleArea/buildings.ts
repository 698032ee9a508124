import {
  closeRing,
  densifyLine,
  getAngle,
  getSegments,
  movePoint,
  type Point,
  type Polygon,
} from './planar';
import type { Terrain, Way } from './terrain';

const CELL_SIZE_M = 4;
const FARM_PROBABILITY_PER_SEGMENT = 0.014;

/** The ground that ways and buildings take up, as a set of grid cells. */
class OccupancyGrid {
  private readonly cells = new Set<number>();

  private static getCell([x, y]: Point): number {
    return Math.round(x / CELL_SIZE_M) * 10_000 + Math.round(y / CELL_SIZE_M);
  }

  occupy(points: Point[]): void {
    for (const point of points) this.cells.add(OccupancyGrid.getCell(point));
  }

  isFree(points: Point[]): boolean {
    return points.every((point) => !this.cells.has(OccupancyGrid.getCell(point)));
  }
}

function createRectangle(center: Point, angle: number, lengthM: number, depthM: number): Polygon {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ];
  return corners.map(([along, across]) =>
    movePoint(
      movePoint(center, angle, (along * lengthM) / 2),
      angle + Math.PI / 2,
      (across * depthM) / 2,
    ),
  );
}

/** Houses along the village streets, and farms along the paved tracks. */
export function createBuildings(roads: Way[], terrain: Terrain): Way[] {
  const { random } = terrain;
  const grid = new OccupancyGrid();
  for (const line of [...roads.map((road) => road.line), ...terrain.streams]) {
    grid.occupy(densifyLine(line, CELL_SIZE_M));
  }

  const buildings: Way[] = [];
  function addBuilding(center: Point, angle: number, lengthM: number, depthM: number): void {
    const getOutline = (marginM: number): Point[] =>
      densifyLine(
        closeRing(createRectangle(center, angle, lengthM + marginM, depthM + marginM)),
        2,
      );
    if (!grid.isFree([...getOutline(3), ...getOutline(-4)])) return;
    grid.occupy(getOutline(0));
    const line = closeRing(createRectangle(center, angle, lengthM, depthM));
    buildings.push({ line, tags: { building: 'yes' } });
  }

  for (const { line, tags } of roads) {
    for (const [start, end] of getSegments(line)) {
      const angle = getAngle(start, end);
      const getRoadside = (point: Point, offsetM: number): Point =>
        movePoint(point, angle + Math.PI / 2, offsetM);
      if (terrain.isInVillage(start)) {
        for (const point of densifyLine([start, end], 8)) {
          for (const side of [1, -1]) {
            const center = getRoadside(point, side * (15 + 4 * random()));
            addBuilding(center, angle, 9 + 8 * random() ** 2, 9 + 5 * random());
          }
          if (random() < 0.25) addBuilding(getRoadside(point, 36), angle, 7 + 9 * random(), 8);
        }
      } else if (tags.surface === 'asphalt' && random() < FARM_PROBABILITY_PER_SEGMENT) {
        addBuilding(getRoadside(start, 24), angle, 16, 12);
        addBuilding(getRoadside(start, 58), angle, 30 + 20 * random(), 18);
        addBuilding(getRoadside(movePoint(start, angle, 40), 36), angle, 14, 24 + 10 * random());
      }
    }
  }
  return buildings;
}
