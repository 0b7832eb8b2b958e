const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
