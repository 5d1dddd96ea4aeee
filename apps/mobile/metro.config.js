const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

const config = getDefaultConfig(process.cwd());

// The web's typeface.
config.resolver.assetExts.push('woff2');

// A module runs when it is first used, so start-up skips what the first screen does not need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// These are compiled into the code, and a cached build would keep their old values.
config.cacheVersion += `|${version}|${process.env.EXPO_PUBLIC_API_URL}|${process.env.EXPO_PUBLIC_SENTRY_DSN}`;

module.exports = config;
