const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// A lazily loaded chunk has no URL when its file is outside this project root.
process.env.EXPO_NO_METRO_LAZY = '1';

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.resolve(__dirname, '..', name),
);

module.exports = config;
