const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING = `
android {
    signingConfigs {
        release {
            if (project.hasProperty('QUORATE_KEYSTORE')) {
                storeFile file(project.property('QUORATE_KEYSTORE'))
                storePassword project.property('QUORATE_KEYSTORE_PASSWORD')
                keyAlias project.property('QUORATE_KEY_ALIAS')
                keyPassword project.property('QUORATE_KEY_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
`;

/**
 * Expo's template signs releases with a debug key that everyone has. This signs them with the key
 * named in Gradle's properties, and without one a release build fails.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });
