import { phoneScreenLock } from '@/src/device/screenLock';
import { pause } from '@/src/domain/pause';

// The browser's dialog stops the page, so the lock screen needs a moment to be drawn first.
const DRAWING_MS = 300;

const standIn = {
  isSet: async () => true,
  async prompt(message) {
    await pause(DRAWING_MS);
    return confirm(`${message}\n\nOK stands in for your fingerprint.`) ? 'confirmed' : 'cancelled';
  },
};

/** A browser has no screen lock. `npm run demo -- --screen-lock` asks for the stand-in. */
export const screenLock = new URLSearchParams(location.search).has('screen-lock')
  ? standIn
  : phoneScreenLock;
