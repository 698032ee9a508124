export * from './createPlacesFeature';
