export * from './createRegionsFeature';
export { RESERVED_BYTES } from './packageInstaller';
export { selectRegionEntries, type RegionEntry } from './regionEntry';
