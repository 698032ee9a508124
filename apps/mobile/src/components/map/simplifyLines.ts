import type { MapLine, MapLineClass, Position } from '@downwind/routing';
import simplify from 'simplify-js';

/** Distinct for all positions within 16 degrees of latitude, at the packages' 1e-6 degrees. */
function getPositionKey([lon, lat]: Position = [0, 0]): number {
  return Math.round(lon * 1e6) * 2 ** 24 + (Math.round(lat * 1e6) % 2 ** 24);
}

/** Concatenates geometries wherever one starts at another's end. */
function joinGeometries(geometries: Position[][]): Position[][] {
  const geometriesByStart = new Map(
    geometries.map((geometry) => [getPositionKey(geometry[0]), geometry]),
  );
  const endKeys = new Set(geometries.map((geometry) => getPositionKey(geometry.at(-1))));
  const chainStarts = geometries.filter((geometry) => !endKeys.has(getPositionKey(geometry[0])));
  const unusedGeometries = new Set(geometries);
  const chains: Position[][] = [];
  // What the first pass leaves over are branches and rings.
  for (const geometry of [...chainStarts, ...geometries]) {
    const chain: Position[] = [];
    let next: Position[] | undefined = geometry;
    while (next && unusedGeometries.delete(next)) {
      chain.pop();
      chain.push(...next);
      next = geometriesByStart.get(getPositionKey(next.at(-1)));
    }
    if (chain.length > 0) chains.push(chain);
  }
  return chains;
}

function simplifyGeometry(geometry: Position[], toleranceDeg: number): Position[] {
  if (geometry.length === 2) return geometry;
  const vertices = geometry.map((position) => ({ x: position[0], y: position[1] }));
  return simplify(vertices, toleranceDeg, true).map(({ x, y }) => [x, y]);
}

/** A package splits ways at every junction. Joined again, they need far fewer positions. */
export function simplifyLines(lines: readonly MapLine[], toleranceDeg: number): MapLine[] {
  const lineClasses = new Set<MapLineClass>(lines.map((line) => line.lineClass));
  return [...lineClasses].flatMap((lineClass) => {
    const geometries = lines
      .filter((line) => line.lineClass === lineClass)
      .map((line) => line.geometry);
    return joinGeometries(geometries).map((chain) => ({
      lineClass,
      geometry: simplifyGeometry(chain, toleranceDeg),
    }));
  });
}
