export * from './geometry.js';
export * from './regionPackage.js';
export * from './route.js';
export * from './memoryByteSource.js';
export { PACKAGE_FORMAT_VERSION } from './format/layout.js';
export * from './openRegionPackage.js';
