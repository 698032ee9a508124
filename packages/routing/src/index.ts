export * from './geometry.js';
export * from './regionPackage.js';
export * from './route.js';
export * from './memoryByteSource.js';
