export * from './createLocationFeature';
export type { LocationAccess } from './locationAccess';
