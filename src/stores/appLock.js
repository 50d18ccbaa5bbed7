import { create } from 'zustand';
import { isLocked } from '@/src/domain/appLock';

/**
 * `phase` is one of those in domain/appLock.js. `enabled` is true while the lock is turned on, the
 * phone has a screen lock, and there is something to protect. `answer` is the last prompt's.
 */
export const useAppLock = create(() => ({
  phase: 'starting',
  hasScreenLock: false,
  enabled: false,
  answer: null,
}));

export const selectLocked = ({ phase }) => isLocked(phase);

/** True while the lock screen or the cover hides the app. */
export const selectHidden = ({ phase, enabled }) =>
  isLocked(phase) || (enabled && phase !== 'open');
