const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// No phone code lives in these directories, so Metro does not crawl or watch them.
const blockList = ['server', 'build', 'test-results'].map(
  directory =>
    new RegExp(`^${escapeRegExp(path.join(__dirname, directory) + path.sep)}`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList},
});
