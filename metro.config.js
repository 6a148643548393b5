const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');

const GENERATED_DIRECTORIES = ['.cache', '.demo', 'coverage', 'data', 'dist', 'test-results'];

// Anchored at the project root: src/data and each package's dist directory must stay visible.
const generatedPatterns = GENERATED_DIRECTORIES.map(
  (directory) => new RegExp(`^${escapeStringRegexp(path.join(__dirname, directory))}([/\\\\]|$)`),
);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, ...generatedPatterns] },
});
