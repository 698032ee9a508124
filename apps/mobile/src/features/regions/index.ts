export * from './createRegionsFeature';
export { getDataDate } from './dataVersion';
export { RESERVED_BYTES } from './packageInstaller';
export { selectRegionEntries, type RegionEntry } from './regionEntry';
