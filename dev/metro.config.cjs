const appConfig = require('@downwind/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview evaluates modules in the same order as the phone.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
