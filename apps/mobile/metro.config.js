const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// The web's typeface.
config.resolver.assetExts.push('woff2');

// A module runs when it is first used, so start-up skips what the first screen does not need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
