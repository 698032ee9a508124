import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';

import { buildRegion, encodeOsmPbf } from '@downwind/region-builder';
import { openRegionPackage } from '@downwind/routing';
import { openFileByteSource } from '@downwind/routing/node';

import { generateSampleArea } from '../sampleArea/generateSampleArea';
import { SAMPLE_AREAS } from '../sampleArea/sampleAreas';
import { createAreas, type Areas } from '../simulation/areas';
import { CACHE_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';

const GENERATOR_DIRECTORIES = ['dev/sampleArea'];
const BUILDER_DIRECTORIES = ['packages/region-builder/dist', 'packages/routing/dist'];

export interface PreviewRegions {
  areas: Areas;
  /** Sources of the base map. */
  osmPbfPaths: string[];
  hasRealMapData: boolean;
  bundledPackagePath: string;
  /** Makes the server route on both packages and offer the French one for download. */
  serverEnvironment: Record<string, string>;
}

/** Builds the packages that are not cached. `osmFilePath` replaces the sample area in Hesse. */
export function prepareRegions(osmFilePath?: string): PreviewRegions {
  const inputPaths = {
    hesse: osmFilePath ?? prepareSampleArea('hesse'),
    france: prepareSampleArea('france'),
  };
  const osmPbfPaths = Object.values(inputPaths);
  const directory = createCacheDirectory('regions', [
    ...BUILDER_DIRECTORIES.flatMap(listSourceFiles),
    ...osmPbfPaths,
  ]);
  for (const [region, inputPath] of Object.entries(inputPaths)) {
    if (fs.existsSync(join(directory, `${region}.db`))) continue;
    buildRegion({ inputPath, region, outputDirectory: directory });
  }

  const bundledPackagePath = join(directory, 'hesse.db');
  const source = openFileByteSource(bundledPackagePath);
  const areas = createAreas(openRegionPackage(source).info.bbox);
  source.close();
  return {
    areas,
    osmPbfPaths,
    hasRealMapData: osmFilePath !== undefined,
    bundledPackagePath,
    serverEnvironment: { REGION_DIRECTORY: directory, DOWNLOADABLE_REGIONS: 'france' },
  };
}

function prepareSampleArea(name: keyof typeof SAMPLE_AREAS): string {
  const directory = createCacheDirectory('areas', GENERATOR_DIRECTORIES.flatMap(listSourceFiles));
  const path = join(directory, `${name}.osm.pbf`);
  if (!fs.existsSync(path)) {
    const temporaryPath = `${path}.${process.pid}`;
    fs.writeFileSync(temporaryPath, encodeOsmPbf(generateSampleArea(SAMPLE_AREAS[name])));
    fs.renameSync(temporaryPath, path);
  }
  return path;
}

function listSourceFiles(relativeDirectory: string): string[] {
  const directory = join(REPOSITORY_DIRECTORY, relativeDirectory);
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.[jt]s$/.test(name))
    .sort()
    .map((name) => join(directory, name));
}

/** The directory's name is the hash of `inputPaths`' content, so changed input misses the cache. */
function createCacheDirectory(category: string, inputPaths: string[]): string {
  const hash = createHash('sha256');
  for (const path of inputPaths) hash.update(fs.readFileSync(path));
  const directory = join(CACHE_DIRECTORY, category, hash.digest('hex').slice(0, 16));
  fs.mkdirSync(directory, { recursive: true });
  return directory;
}
