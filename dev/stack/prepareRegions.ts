import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { buildRegion, encodeOsmPbf } from '@downwind/region-builder';
import { openRegionPackage } from '@downwind/routing';
import { openFileByteSource } from '@downwind/routing/node';

import { generateSampleArea } from '../sampleArea/generateSampleArea';
import { SAMPLE_AREAS } from '../sampleArea/sampleAreas';
import { createAreas, type Areas } from '../simulation/areas';
import { CACHE_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';

/** The code that determines the generated files. */
const INPUT_DIRECTORIES = [
  'dev/sampleArea',
  'packages/region-builder/dist',
  'packages/routing/dist',
];

export interface PreviewRegions {
  areas: Areas;
  /** Sources of the base map. */
  osmPbfPaths: string[];
  bundledPackagePath: string;
  /** Makes the server route on both packages and offer the French one for download. */
  serverEnvironment: Record<string, string>;
}

/** Builds the packages that are not cached. `osmFilePath` replaces the sample area in Hesse. */
export function prepareRegions(osmFilePath?: string): PreviewRegions {
  const directory = join(CACHE_DIRECTORY, 'regions', getCacheKey(osmFilePath));
  mkdirSync(directory, { recursive: true });

  const osmPbfPaths = (['hesse', 'france'] as const).map((region) => {
    const inputPath = (region === 'hesse' && osmFilePath) || writeSampleArea(region, directory);
    if (!existsSync(join(directory, `${region}.db`))) {
      buildRegion({ inputPath, region, outputDirectory: directory });
    }
    return inputPath;
  });

  const bundledPackagePath = join(directory, 'hesse.db');
  const source = openFileByteSource(bundledPackagePath);
  const areas = createAreas(openRegionPackage(source).info.bbox);
  source.close();
  const serverEnvironment = { REGION_DIRECTORY: directory, DOWNLOADABLE_REGIONS: 'france' };
  return { areas, osmPbfPaths, bundledPackagePath, serverEnvironment };
}

function writeSampleArea(region: keyof typeof SAMPLE_AREAS, directory: string): string {
  const path = join(directory, `${region}.osm.pbf`);
  if (!existsSync(path)) {
    const temporaryPath = `${path}.${process.pid}`;
    writeFileSync(temporaryPath, encodeOsmPbf(generateSampleArea(SAMPLE_AREAS[region])));
    renameSync(temporaryPath, path);
  }
  return path;
}

function getCacheKey(osmFilePath: string | undefined): string {
  const hash = createHash('sha256');
  for (const inputDirectory of INPUT_DIRECTORIES) {
    const directory = join(REPOSITORY_DIRECTORY, inputDirectory);
    const names = readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort();
    for (const name of names.filter((name) => /\.[jt]s$/.test(name))) {
      hash.update(readFileSync(join(directory, name)));
    }
  }
  if (osmFilePath) hash.update(`${osmFilePath} ${statSync(osmFilePath).mtimeMs}`);
  return hash.digest('hex').slice(0, 16);
}
