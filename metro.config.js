const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');
const buildPages = require('./scripts/buildPages');

// Every way of bundling the app loads this file, so the console pages are never stale.
buildPages();

const config = getDefaultConfig(__dirname);
// The web build inlines the version into a file that Metro would otherwise keep cached.
config.cacheVersion = version;

// The development identity starts from dev/, so no other build can contain that folder.
if (process.env.APP_VARIANT === 'development') {
  config.resolver.resolveRequest = (context, name, platform) => {
    const resolved = context.resolveRequest(context, name, platform);
    return resolved.filePath === path.join(__dirname, 'index.js')
      ? { ...resolved, filePath: path.join(__dirname, 'dev', 'index.js') }
      : resolved;
  };
}

module.exports = config;
