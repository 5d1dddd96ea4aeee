const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// The web's typeface.
config.resolver.assetExts.push('woff2');

module.exports = config;
