const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const BLOCKED_PATH_PREFIXES = [
  '.env',
  'dev/certs/',
  'screenshots/',
  'server/.env',
  'server/node_modules/',
  'test-results/',
];

const createPrefixPattern = prefix =>
  new RegExp(`^${path.join(__dirname, prefix).replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: BLOCKED_PATH_PREFIXES.map(createPrefixPattern) },
});
