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

// Raise this, up to 99, to upload the same version to a store again.
const REBUILD = 0;
// Two digits for each part: 1.1.0 gives 1010000.
const versionCode = [...version.split('.'), REBUILD].reduce(
  (code, part) => code * 100 + Number(part),
  0,
);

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

const firebasePlugins = [
  // As a Swift package, Crashlytics 26 looks for its plist in the wrong folder and fails the build.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

// The template and the libraries ask for these, and the app uses none.
// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it at launch from Android 14.
const unusedPermissions = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'READ_MEDIA_IMAGES',
];

const faceIDPermission = 'Quorate uses Face ID to keep other people out of your servers.';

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
    buildNumber: String(versionCode),
    // The app encrypts only with the system's TLS, and for VNC authentication.
    config: { usesNonExemptEncryption: false },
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
    versionCode,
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
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    './plugins/withReleaseSigning',
    ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: true },
        ios: {
          // Built by Xcode 27, an app without scenes crashes at launch.
          enableSceneSupport: true,
          ...(crashReports && {
            useFrameworks: 'static',
            forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
          }),
        },
      },
    ],
    // Without Google's files these two fail the build.
    ...(crashReports ? firebasePlugins : []),
  ],
  extra: { crashReports },
};
