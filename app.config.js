const { version } = require('./package.json');

const identities = {
  development: { name: 'Quorate Dev', id: 'app.quorate.dev', icon: 'icon-development.png' },
  preview: { name: 'Quorate Preview', id: 'app.quorate.preview', icon: 'icon.png' },
  production: { name: 'Quorate', id: 'app.quorate', icon: 'icon.png' },
};

const identity = identities[process.env.APP_VARIANT ?? 'production'];
if (!identity) throw new Error(`APP_VARIANT must be one of: ${Object.keys(identities).join(', ')}`);

module.exports = {
  name: identity.name,
  slug: 'quorate',
  version,
  scheme: identity.id,
  orientation: 'default',
  icon: `./assets/${identity.icon}`,
  ios: { bundleIdentifier: identity.id, supportsTablet: true },
  android: {
    package: identity.id,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#012A6B',
    },
  },
  web: { name: 'Quorate', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: '#012A6B' },
    ],
  ],
};
