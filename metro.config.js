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

// Release transforms inline these values, so a cached transform is valid only for the same values.
config.cacheVersion = JSON.stringify([
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
]);

module.exports = config;
