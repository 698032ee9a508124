export { BuildError } from './buildError.js';
export { encodeOsmBlocks, encodeOsmPbf } from './osm/encodeOsmPbf.js';
export type * from './osm/osmTypes.js';
export { readOsmPbf } from './osm/readOsmPbf.js';
