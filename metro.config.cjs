const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Folders that the app never imports, and that change while Metro is watching.
const escapedRoot = (__dirname + path.sep).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  new RegExp(`^${escapedRoot}(\\.data|dist|server|test-results)[\\\\/]`),
];

module.exports = config;
