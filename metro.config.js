const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The recogniser's models, SQLite's web build and the sample's subtitles ship as plain files.
config.resolver.assetExts.push('wasm', 'onnx', 'bin', 'smi');

module.exports = config;
