const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['../../src', '../../node_modules', '../fakes'].map(directory =>
  path.resolve(__dirname, directory),
);

module.exports = config;
