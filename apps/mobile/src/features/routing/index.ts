export * from './createRoutingFeature';
