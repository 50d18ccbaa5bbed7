import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

const ANSWER_BY_ERROR = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockedOut',
};

/** The phone's own screen lock: biometrics, with the passcode, PIN or pattern as the fallback. */
export const phoneScreenLock = {
  isSet: async () => (await getEnrolledLevelAsync()) > SecurityLevel.NONE,

  /** Shows the phone's prompt. Resolves with 'confirmed', 'cancelled', 'lockedOut' or 'failed'. */
  async prompt(promptMessage) {
    // After a prompt that never answered, Android refuses new ones until it is cancelled.
    if (Platform.OS === 'android') await cancelAuthenticate();
    const { success, error } = await authenticateAsync({
      promptMessage,
      requireConfirmation: false,
    });
    return success ? 'confirmed' : (ANSWER_BY_ERROR[error] ?? 'failed');
  },
};
