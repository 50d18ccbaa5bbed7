const { extra } = require('./app.config');

const unlinked = { platforms: { android: null, ios: null } };

// Leaving out Firebase's config plugins would not keep its native code out of the build.
module.exports = {
  dependencies: extra.crashReports
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
