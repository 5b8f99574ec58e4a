const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The recogniser's models, SQLite's web build, the sample's subtitles and the notices ship as plain files.
config.resolver.assetExts.push('wasm', 'onnx', 'bin', 'smi', 'md');

module.exports = config;
