export * from './createSettingsFeature';
