import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildRegion, encodeOsmPbf } from '@downwind/region-builder';
import { createMemoryByteSource, type LatLon, openRegionPackage } from '@downwind/routing';

export const LIMOUSIN = { lat: 45.8, lon: 1.5 };
export const HESSE = { lat: 49.8, lon: 8.8 };
export const KALININGRAD = { lat: 54.7, lon: 21 };

/**
 * `start` and `end` lie on short paved stubs. Between them it is 1.8 km by a track, and 4 km by a
 * paved detour through the north.
 */
export function getLayout({ lat, lon }: LatLon) {
  return {
    start: { lat, lon: lon - 0.001 },
    end: { lat, lon: lon + 0.022 },
    trackMiddle: { lat, lon: lon + 0.01 },
  };
}

export function createRouteRequest(origin: LatLon, overrides: object = {}) {
  const { start, end } = getLayout(origin);
  return { from: start, to: end, profile: 'all', ...overrides };
}

/** Builds the layout at `origin` with the real builder, and returns the package's path. */
export async function buildPackage(outputDirectory: string, region: string, origin: LatLon) {
  const offsets = [
    [0, -0.002],
    [0, 0],
    [0.01, 0],
    [0.01, 0.02],
    [0, 0.02],
    [0, 0.023],
  ];
  const inputPath = path.join(outputDirectory, `${region}.osm.pbf`);
  await writeFile(
    inputPath,
    encodeOsmPbf({
      bbox: [origin.lon - 0.2, origin.lat - 0.2, origin.lon + 0.2, origin.lat + 0.2],
      nodes: offsets.map(([lat, lon], index) => ({
        id: index + 1,
        lat: origin.lat + lat,
        lon: origin.lon + lon,
      })),
      ways: [
        { id: 1, nodeIds: [1, 2, 3, 4, 5, 6], tags: { highway: 'unclassified' } },
        { id: 2, nodeIds: [2, 5], tags: { highway: 'track', tracktype: 'grade1' } },
      ],
      relations: [],
    }),
  );
  const { outputPath } = buildRegion({ inputPath, region, outputDirectory });
  await rm(inputPath);
  return outputPath;
}

/** Overwrites every byte that opening the package does not read, so only a search can notice. */
export async function corruptPages(packagePath: string) {
  const bytes = new Uint8Array(await readFile(packagePath));
  const source = createMemoryByteSource('original', bytes);
  const corruptBytes = new Uint8Array(bytes.length).fill(0xff);
  openRegionPackage({
    ...source,
    readBytes(offset, length) {
      corruptBytes.set(source.readBytes(offset, length), offset);
      return source.readBytes(offset, length);
    },
  });
  await writeFile(packagePath, corruptBytes);
}
