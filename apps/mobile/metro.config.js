const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `inlineRequires` evaluates a module on first use: Home waits for no map, and the background task
// for no screen. A module that must run at launch needs a bare import, or a call in index.ts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
