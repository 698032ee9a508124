import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildRegion, encodeOsmPbf, type OsmData } from '@downwind/region-builder';

const ONE_ROAD: OsmData = {
  nodes: [
    { id: 1, lat: 49.85, lon: 8.8 },
    { id: 2, lat: 49.86, lon: 8.81, tags: { place: 'village', name: 'Zeilhard' } },
  ],
  ways: [{ id: 1, nodeIds: [1, 2], tags: { highway: 'tertiary' } }],
  relations: [],
};

/** The bytes of a package from the real builder. */
export function buildTestPackage(region: string, data: OsmData = ONE_ROAD) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'downwind-'));
  try {
    const inputPath = path.join(outputDirectory, 'input.osm.pbf');
    writeFileSync(inputPath, encodeOsmPbf(data));
    return Uint8Array.from(
      readFileSync(buildRegion({ inputPath, region, outputDirectory }).outputPath),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
