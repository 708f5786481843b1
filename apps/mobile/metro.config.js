const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const buildVariables = require('./buildVariables');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm workspaces hoist dependencies to the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Cached transforms hold the inlined values.
  cacheVersion: buildVariables.map(name => process.env[name]).join(),
});
