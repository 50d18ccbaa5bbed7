import Constants from 'expo-constants';
import { scrubError } from './scrubError';

const drop = () => {};

function connectCrashlytics() {
  try {
    // A build without Firebase's files has no native side for this package to load.
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    return (error) => recordError(crashlytics, scrubError(error));
  } catch {
    // A reporter that cannot start must not stop the app.
    return drop;
  }
}

/** Runs after Crashlytics has set its own handler, which would send messages as they are. */
function catchUnhandled(reportError) {
  const passOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    // A fatal error becomes a native crash, which Crashlytics reports by itself.
    if (!fatal) reportError(error);
    passOn(scrubError(error), fatal);
  });
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
}

/** Sends unhandled errors to Crashlytics, in builds that have it. Returns `reportError`. */
export function startCrashReports() {
  if (!Constants.expoConfig.extra.crashReports) return drop;
  const reportError = connectCrashlytics();
  catchUnhandled(reportError);
  return reportError;
}
