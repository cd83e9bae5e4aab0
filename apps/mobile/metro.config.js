const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { INLINED_SETTINGS } = require('./babel.config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Metro's cache ignores the environment, and would serve an address inlined by an earlier build.
  cacheVersion: JSON.stringify(INLINED_SETTINGS.map((name) => process.env[name])),
});
