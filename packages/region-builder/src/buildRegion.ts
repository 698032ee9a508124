import { join } from 'node:path';

import { type Profile, PROFILES, type RegionInfo } from '@downwind/routing';
import type { PackageHeader, SectionLocation } from '@downwind/routing/format';

import {
  assertOverlap,
  createRectangle,
  getBoundaryBox,
  getGraphBox,
  readBoundary,
} from './boundary.js';
import { BuildError } from './buildError.js';
import type { Extract } from './extraction/extract.js';
import { readExtract } from './extraction/readExtract.js';
import { markConnectedEdges } from './graph/connectivity.js';
import { createCostFunction, createRoadGraph, type RoadGraph } from './graph/roadGraph.js';
import { ArcGraph } from './hierarchy/arcGraph.js';
import { contractGraph } from './hierarchy/contraction.js';
import type { OsmHeader } from './osm/osmTypes.js';
import { writeFileAtomically } from './output/atomicFile.js';
import { PackageWriter } from './output/packageWriter.js';
import { writeHierarchy } from './output/writeHierarchy.js';
import { writeLinks } from './output/writeLinks.js';
import { writeEdges, writeFeatures } from './output/writePolylines.js';
import { type ProgressListener, ProgressReporter } from './progress.js';
import { END_TYPES } from './roadModel/nodeTypes.js';

export interface BuildOptions {
  /** An `.osm.pbf` file with its nodes before its ways, as Geofabrik's extracts are. */
  inputPath: string;
  /** Matches `[a-z0-9_]+`. */
  region: string;
  outputDirectory: string;
  /** A GeoJSON polygon. By default, the extract's bounding box. */
  boundaryPath?: string;
  onProgress?: ProgressListener;
}

export interface BuildSummary {
  outputPath: string;
  sizeBytes: number;
  info: RegionInfo;
  junctionCount: number;
  edgeCount: number;
}

interface RegionContent extends Pick<Extract, 'polylines' | 'lines' | 'places'> {
  osmHeader: OsmHeader;
  graph: RoadGraph;
}

type Sections = Omit<PackageHeader, keyof RegionInfo | 'boundary'>;

const REGION_PATTERN = /^[a-z0-9_]+$/;
const VERSION_HASH_LENGTH = 8;

/**
 * Writes `<outputDirectory>/<region>.db`. Equal input gives an equal file. On an error, such as a
 * `BuildError` for invalid input, an existing package stays as it was.
 */
export function buildRegion(options: BuildOptions): BuildSummary {
  const { inputPath, region, outputDirectory, boundaryPath, onProgress } = options;
  if (!REGION_PATTERN.test(region)) {
    throw new BuildError(`region must match [a-z0-9_]+, received ${JSON.stringify(region)}`);
  }
  const givenBoundary = boundaryPath === undefined ? undefined : readBoundary(boundaryPath);
  const progress = new ProgressReporter(onProgress);
  const content = readContent(inputPath, progress);
  const { graph, osmHeader } = content;
  const graphBox = getGraphBox(graph);
  const boundary = givenBoundary ?? [createRectangle(osmHeader.bbox ?? graphBox)];
  const bbox = getBoundaryBox(boundary);
  assertOverlap(boundaryPath ?? inputPath, bbox, graphBox);
  const outputPath = join(outputDirectory, `${region}.db`);

  return writeFileAtomically(outputPath, (descriptor) => {
    const writer = new PackageWriter(descriptor, (fraction) => progress.reportFraction(fraction));
    const sections = writeSections(writer, content, progress);
    const hash = writer.getContentHash(JSON.stringify([boundary, sections]));
    const dataVersion = getDataVersion(osmHeader, hash);
    const info = { region, dataVersion, bbox };
    writer.writeHeader({ ...info, boundary, ...sections });
    const { sizeBytes } = writer;
    return {
      outputPath,
      sizeBytes,
      info,
      junctionCount: graph.nodeCount,
      edgeCount: graph.edgeCount,
    };
  });
}

/** Returning drops the node table and the unsorted edges, before the hierarchies need the memory. */
function readContent(inputPath: string, progress: ProgressReporter): RegionContent {
  const { header, extract, restrictions } = readExtract(inputPath, progress);
  if (extract.edges.lengthsM.length === 0) throw new BuildError(`${inputPath}: Contains no roads`);
  const graph = createRoadGraph(extract, restrictions, progress);
  const { polylines, lines, places } = extract;
  return { osmHeader: header, graph, polylines, lines, places };
}

function writeSections(
  writer: PackageWriter,
  { graph, polylines, lines, places }: RegionContent,
  progress: ProgressReporter,
): Sections {
  const connectivity = new Uint8Array(graph.edgeCount);

  function writeProfile(profile: Profile): SectionLocation {
    const phasePrefix = `Profile ${profile}: `;
    progress.startPhase(`${phasePrefix}finding connected roads`);
    const getCost = createCostFunction(graph, profile);
    markConnectedEdges(graph, getCost, PROFILES.indexOf(profile), connectivity, progress);
    progress.startPhase(`${phasePrefix}computing costs`);
    const arcGraph = new ArcGraph(graph, getCost, progress);
    const coreOrder = contractGraph(arcGraph, progress, phasePrefix);
    progress.startPhase(`${phasePrefix}writing the hierarchy`);
    return writeHierarchy(writer, arcGraph, coreOrder);
  }

  const hierarchies = {
    off: writeProfile('off'),
    firm: writeProfile('firm'),
    all: writeProfile('all'),
  };
  progress.startPhase('Writing junctions');
  const links = writeLinks(writer, graph);
  progress.startPhase('Writing roads');
  const edges = writeEdges(writer, polylines, graph, connectivity);
  progress.startPhase('Writing the map');
  return {
    wayTypes: graph.wayTypeTable,
    endTypes: END_TYPES,
    hierarchies,
    links,
    edges,
    lines: writeFeatures(writer, polylines, lines),
    places: writeFeatures(writer, polylines, places),
  };
}

/** The extract's date, if it has one, and a hash that changes whenever the package does. */
function getDataVersion({ timestampS }: OsmHeader, contentHash: string): string {
  const hash = contentHash.slice(0, VERSION_HASH_LENGTH);
  const date = new Date((timestampS ?? NaN) * 1000).toJSON() as string | null;
  return date ? `${date.split('T')[0]}-${hash}` : hash;
}
