export * from './createBackgroundLocationFeature';
