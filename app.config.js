const { existsSync } = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');

const identities = {
  development: { name: 'Quorate Dev', id: 'app.quorate.dev', icon: 'icon-development.png' },
  preview: { name: 'Quorate Preview', id: 'app.quorate.preview', icon: 'icon.png' },
  production: { name: 'Quorate', id: 'app.quorate', icon: 'icon.png' },
};

const variant = process.env.APP_VARIANT || 'production';
const identity = identities[variant];
if (!identity) throw new Error(`APP_VARIANT must be one of: ${Object.keys(identities).join(', ')}`);

// The default theme's backdrop, shown until the saved theme has been read.
const BACKDROP = '#012A6B';

const firebaseFiles = {
  android: process.env.FIREBASE_ANDROID_FILE || `./google-services.${variant}.json`,
  ios: process.env.FIREBASE_IOS_FILE || `./GoogleService-Info.${variant}.plist`,
};
// dev/index.js does not scrub errors, so the development identity never gets Firebase.
const crashReports =
  variant !== 'development' &&
  Object.values(firebaseFiles).some((file) => existsSync(path.resolve(__dirname, file)));

// The template and the libraries ask for these, and the app uses none.
const unusedPermissions = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

module.exports = {
  name: identity.name,
  slug: 'quorate',
  version,
  scheme: identity.id,
  orientation: 'default',
  icon: `./assets/${identity.icon}`,
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKDROP,
  ios: {
    bundleIdentifier: identity.id,
    supportsTablet: true,
    googleServicesFile: crashReports ? firebaseFiles.ios : undefined,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Quorate connects to the Proxmox VE servers on your network.',
      // Users choose the host and may choose HTTP; modules/pinned-network enforces trust.
      // iOS ignores this key if NSAllowsLocalNetworking stands beside it.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  android: {
    package: identity.id,
    googleServicesFile: crashReports ? firebaseFiles.android : undefined,
    allowBackup: false,
    blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BACKDROP,
    },
  },
  web: { name: 'Quorate', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKDROP },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: true },
        ios: {
          // Built by Xcode 27, an app without scenes crashes at launch.
          enableSceneSupport: true,
          // Firebase comes as Swift packages, which need dynamic frameworks.
          ...(crashReports && { useFrameworks: 'dynamic' }),
        },
      },
    ],
    // Without Google's files these two fail the build.
    ...(crashReports ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
  extra: { crashReports },
};
