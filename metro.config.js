const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These directories hold no app modules, and test runs create and delete files in them.
const ignoredDirectories = ['build', 'coverage', 'screenshots', 'server', 'test-results'];
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...ignoredDirectories.map((directory) => {
    const prefix = path.join(__dirname, directory, path.sep);
    return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
  }),
];

module.exports = config;
