/** Field numbers and limits of https://wiki.openstreetmap.org/wiki/PBF_Format. */

export const BLOB_HEADER = { type: 1, dataSize: 3 } as const;
export const BLOB = { raw: 1, rawSize: 2, zlibData: 3 } as const;
export const HEADER_BLOCK = { bbox: 1, requiredFeature: 4, timestamp: 32 } as const;
export const HEADER_BBOX = { west: 1, east: 2, north: 3, south: 4 } as const;
export const PRIMITIVE_BLOCK = {
  stringTable: 1,
  group: 2,
  granularity: 17,
  latOffset: 19,
  lonOffset: 20,
} as const;
export const STRING_TABLE = { string: 1 } as const;
export const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 } as const;
export const ELEMENT = { id: 1, keys: 2, values: 3 } as const;
export const NODE = { lat: 8, lon: 9, denseTags: 10 } as const;
export const WAY = { nodeIds: 8 } as const;
export const RELATION = { roles: 8, memberIds: 9, memberTypes: 10 } as const;

export const HEADER_BLOB_TYPE = 'OSMHeader';
export const DATA_BLOB_TYPE = 'OSMData';
export const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

export const BLOB_HEADER_LENGTH_BYTES = 4;
export const MAX_BLOB_HEADER_BYTES = 64 * 1024;
export const MAX_BLOB_BYTES = 32 * 1024 * 1024;
export const NANODEGREES_PER_DEGREE = 1e9;
export const DEFAULT_GRANULARITY = 100;
