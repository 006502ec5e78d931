const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, '..')];
// Without this, each file that the browser tests write refreshes the page under test.
config.resolver.blockList = [...config.resolver.blockList, /[\\/](screenshots|test-results)[\\/]/];

module.exports = config;
