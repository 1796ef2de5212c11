const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build serves the barcode reader's WebAssembly module as an asset.
config.resolver.assetExts.push("wasm");

module.exports = config;
