export { BuildError } from './buildError.js';
export { encodeOsmBlocks, encodeOsmPbf } from './osm/encodeOsmPbf.js';
export type * from './osm/osmTypes.js';
export { readOsmPbf } from './osm/readOsmPbf.js';
export { type BuildOptions, buildRegion, type BuildSummary } from './buildRegion.js';
export type { BuildProgress } from './progress.js';
