export * from './createLocationFeature';
