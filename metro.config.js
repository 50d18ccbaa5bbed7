const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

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
