import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { BuildError } from './buildError.js';
import { type BuildOptions, buildRegion } from './buildRegion.js';
import type { ProgressListener } from './progress.js';

const USAGE =
  'Usage: npm run region:build -- <input.osm.pbf> --region <id> --output-directory <directory> [--boundary <file.geojson>]';
const PROGRESS_INTERVAL_MS = 5000;
const BYTES_PER_MB = 1e6;

/** npm runs a script in the repository's root, and keeps the caller's directory in `INIT_CWD`. */
function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

/** Returns null if the arguments ask for help. */
function parseOptions(): BuildOptions | null {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      region: { type: 'string' },
      'output-directory': { type: 'string' },
      boundary: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { region, 'output-directory': outputDirectory, boundary, help } = values;
  if (help) return null;
  if (positionals.length !== 1) {
    throw new BuildError(
      `Expected 1 input file, received ${JSON.stringify(positionals)}. ${USAGE}`,
    );
  }
  if (!region) throw new BuildError(`--region is missing. ${USAGE}`);
  if (!outputDirectory) throw new BuildError(`--output-directory is missing. ${USAGE}`);
  return {
    inputPath: resolvePath(positionals[0]),
    region,
    outputDirectory: resolvePath(outputDirectory),
    boundaryPath: boundary === undefined ? undefined : resolvePath(boundary),
  };
}

/** Prints a line when a phase starts, and at intervals while it lasts. */
function createProgressPrinter(): ProgressListener {
  let printedPhase = '';
  let printedAtMs = 0;
  return ({ phase, fraction }) => {
    const isNewPhase = phase !== printedPhase;
    if (!isNewPhase && performance.now() - printedAtMs < PROGRESS_INTERVAL_MS) return;
    console.log(isNewPhase ? phase : `${phase}: ${Math.floor(fraction * 100)}%`);
    printedPhase = phase;
    printedAtMs = performance.now();
  };
}

function runBuild(options: BuildOptions): void {
  const summary = buildRegion({ ...options, onProgress: createProgressPrinter() });
  const sizeMb = (summary.sizeBytes / BYTES_PER_MB).toFixed(1);
  console.log(`Wrote ${summary.outputPath} (${sizeMb} MB) in ${process.uptime().toFixed(1)} s`);
  console.log(
    `Data version ${summary.info.dataVersion}: ${summary.junctionCount} junctions, ${summary.edgeCount} edges`,
  );
}

try {
  const options = parseOptions();
  if (options) runBuild(options);
  else console.log(USAGE);
} catch (error) {
  // Node's file system and argument errors have a `code`, and a message that names the cause.
  if (!(error instanceof BuildError || (error instanceof Error && 'code' in error))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
