import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { prebuild } from './support/prebuild.mjs';
import { expo, ROOT } from './support/project.mjs';

const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const { version } = JSON.parse(readFileSync(path.join(ROOT, 'package.json'), 'utf8'));

const plain = await prebuild('production');
const withFirebase = await prebuild('production', {
  'google-services.production.json': '{"project_info":{}}',
  'GoogleService-Info.production.plist': '<plist version="1.0"><dict/></plist>',
});

const assertHas = (text, part) =>
  assert.ok(text.includes(part), `${part} is missing from:\n${text}`);

function permissions(manifest, { removed }) {
  const tags = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)];
  return tags
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name)
    .sort();
}

async function linkedFirebase(project, platform) {
  const { dependencies } = await project.autolinking('react-native-config', platform);
  assert.ok('react-native-webview' in dependencies);
  return FIREBASE_PACKAGES.filter((name) => name in dependencies);
}

for (const [name, project] of Object.entries({ without: plain, with: withFirebase })) {
  const { manifest, infoPlist, read } = project;

  describe(`${name} Firebase's files`, () => {
    test('Android allows plain HTTP, makes no backup and resizes for the keyboard', () => {
      assertHas(manifest, 'android:usesCleartextTraffic="true"');
      assertHas(manifest, 'android:allowBackup="false"');
      assertHas(manifest, 'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
      assertHas(manifest, 'android:windowSoftInputMode="adjustResize"');
    });

    test("Android's back button reaches the app", () => {
      assertHas(manifest, 'android:enableOnBackInvokedCallback="false"');
    });

    test('Android asks for no stray permission', () => {
      assert.deepEqual(permissions(manifest, { removed: false }), [
        'INTERNET',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
      ]);
      assert.deepEqual(permissions(manifest, { removed: true }), [
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]);
    });

    test('iOS starts in a scene, without which a build by Xcode 27 crashes at launch', () => {
      assertHas(infoPlist, '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate<');
      const appDelegate = read(`${project.iosApp}/AppDelegate.swift`);
      assertHas(appDelegate, 'ExpoReactNativeFactoryProvider');
      assert.doesNotMatch(appDelegate, /startReactNative/);
    });

    test('iOS explains Face ID and the local network, and asks for nothing else', () => {
      assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g).sort(), [
        'NSFaceIDUsageDescription',
        'NSLocalNetworkUsageDescription',
      ]);
      assertHas(infoPlist, 'UsageDescription</key><string>Quorate connects to');
      assertHas(infoPlist, 'NSFaceIDUsageDescription</key><string>Quorate uses Face ID');
    });

    test('both carry the version, and a version code made from it', () => {
      const gradle = read('android/app/build.gradle');
      const [, code] = /versionCode (\d+)/.exec(gradle);
      const parts = /^(\d+)(\d\d)(\d\d)\d\d$/.exec(code).slice(1);
      assert.equal(parts.map(Number).join('.'), version);
      assertHas(gradle, `versionName "${version}"`);
      assertHas(infoPlist, `<key>CFBundleShortVersionString</key><string>${version}<`);
      assertHas(infoPlist, `<key>CFBundleVersion</key><string>${code}<`);
    });

    test("Android releases take the publisher's key, named as in the manual", () => {
      const gradle = read('android/app/build.gradle');
      const lastChoice = gradle.match(/\S*signingConfig\b.*/g).at(-1);
      assert.equal(lastChoice, 'buildTypes.release.signingConfig = signingConfigs.release');
      const manual = readFileSync(path.join(ROOT, 'docs/building.md'), 'utf8');
      const properties = (text) => new Set(text.match(/QUORATE_KEY\w+/g));
      assert.equal(properties(gradle).size, 4);
      assert.deepEqual(properties(gradle), properties(manual));
    });

    test('iOS answers the export compliance question', () => {
      assertHas(infoPlist, '<key>ITSAppUsesNonExemptEncryption</key><false/>');
    });

    test('iOS leaves trust to the module, with no key that would undo that', () => {
      assertHas(
        infoPlist,
        '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><true/></dict>',
      );
    });

    test("both start dark, on the default theme's backdrop", () => {
      assertHas(infoPlist, '<key>UIUserInterfaceStyle</key><string>Automatic</string>');
      assertHas(infoPlist, `<key>RCTRootViewBackgroundColor</key><integer>${0xff012a6b}</integer>`);
      assertHas(
        read('android/app/src/main/res/values/colors.xml'),
        '"activityBackground">#012A6B<',
      );
    });

    test('Firebase is set up and linked to match', async () => {
      const on = project === withFirebase;
      assert.equal(
        read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
        on,
      );
      assert.equal(
        read(`${project.iosApp}/AppDelegate.swift`).includes('FirebaseApp.configure()'),
        on,
      );
      const pods = JSON.parse(read('ios/Podfile.properties.json'));
      assert.equal(pods['ios.useFrameworks'], on ? 'static' : undefined);
      for (const platform of ['android', 'ios']) {
        assert.deepEqual(await linkedFirebase(project, platform), on ? FIREBASE_PACKAGES : []);
      }
    });
  });
}

describe('Firebase on iOS', () => {
  const { read, iosApp } = withFirebase;

  test('comes from CocoaPods, whose Crashlytics finds the plist inside the built app', () => {
    assert.match(read('ios/Podfile'), /^\$RNFirebaseDisableSPM = true$[^]*^target /m);
    assertHas(read(`${iosApp}.xcodeproj/project.pbxproj`), 'GoogleService-Info.plist in Resources');
  });

  test('links each of its pods statically', async () => {
    const { dependencies } = await withFirebase.autolinking('react-native-config', 'ios');
    const pods = FIREBASE_PACKAGES.map(
      (name) => path.parse(dependencies[name].platforms.ios.podspecPath).name,
    );
    const properties = JSON.parse(read('ios/Podfile.properties.json'));
    assert.deepEqual(JSON.parse(properties['ios.forceStaticLinking']), pods);
  });

  test('would still fail as a Swift package (once this changes, disableSPM can go)', () => {
    const script = read('node_modules/@react-native-firebase/crashlytics/ios_config.sh');
    assertHas(script, '-gsp "${PROJECT_DIR}/GoogleService-Info.plist"');
    assert.throws(() => read('ios/GoogleService-Info.plist'), { code: 'ENOENT' });
  });
});

test('the network module is autolinked', async () => {
  const resolved = async (platform) => JSON.stringify(await plain.autolinking('resolve', platform));
  assertHas(await resolved('android'), '"app.quorate.pinnednetwork.PinnedNetworkModule"');
  const apple = await resolved('apple');
  assertHas(apple, '"podName":"PinnedNetwork"');
  assertHas(apple, '"PinnedNetworkModule"');
});

describe("React Native's versions", () => {
  const catalogue = plain.read('node_modules/react-native/gradle/libs.versions.toml');
  const versionOf = (name) => new RegExp(`^${name} = "(.+)"`, 'm').exec(catalogue)[1];

  test('the module asks for the same OkHttp', () => {
    const gradle = plain.read('modules/pinned-network/android/build.gradle');
    assertHas(gradle, `okhttp3:okhttp:${versionOf('okhttp')}'`);
  });

  test('the Android target needs no permission for the local network', () => {
    assert.ok(versionOf('targetSdk') < 37, 'from 37, declare and request ACCESS_LOCAL_NETWORK');
  });
});

test('each build profile has an identity of its own', async () => {
  const { build } = JSON.parse(readFileSync(path.join(ROOT, 'eas.json'), 'utf8'));
  const identities = {};
  for (const [profile, { env }] of Object.entries(build)) {
    const { stdout } = await expo(['config', '--json'], { variant: env.APP_VARIANT });
    const { name, android, ios } = JSON.parse(stdout);
    assert.equal(ios.bundleIdentifier, android.package);
    identities[profile] = [name, android.package];
  }
  assert.deepEqual(identities, {
    development: ['Quorate Dev', 'app.quorate.dev'],
    preview: ['Quorate Preview', 'app.quorate.preview'],
    production: ['Quorate', 'app.quorate'],
  });
});
