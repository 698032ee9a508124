/** The package format, for the builder. */
export * from './columns.js';
export * from './costs.js';
export * from './header.js';
export * from './layout.js';
export * from './pageSchemas.js';
