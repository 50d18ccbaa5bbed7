import { expect, tap, text } from './browser.mjs';
import { openGuest } from './guests.mjs';
import { terminalOf } from './terminal.mjs';

/** Drives a VNC console once it is connected. Its touches and keys are the terminal's. */
export async function viewerOf(page) {
  const { frame, touch, move, keys, focus, type, run, paste } = await terminalOf(page, 'Console');
  const canvas = frame.locator('.picture canvas').first();
  const connected = () => expect(frame.locator('.picture[style]:not(.frozen)')).toBeVisible();
  await connected();

  return {
    ...{ frame, move, keys, focus, type, run, paste, canvas, connected },

    litPixels: () =>
      canvas.evaluate((element) => {
        const { data } = element.getContext('2d').getImageData(0, 0, element.width, element.height);
        return data.filter((value, index) => index % 4 === 1 && value > 128).length;
      }),

    /** Where a pixel of the remote screen is on the phone's. */
    async pointOf(x, y) {
      const box = await canvas.boundingBox();
      const scale = box.width / (await canvas.evaluate(({ width }) => width));
      return { x: box.x + x * scale, y: box.y + y * scale };
    },

    async hold(from, to, secondFinger) {
      await touch('touchStart', [from]);
      const ringLeft = () =>
        frame.locator('.touch-ring').evaluate(({ style }) => parseFloat(style.left));
      await expect.poll(ringLeft).toBeCloseTo(from.x, 0);
      if (secondFinger) await touch('touchStart', [from, secondFinger]);
      if (to) await touch('touchMove', [to]);
      await touch('touchEnd', []);
    },
  };
}

export async function openConsole(page, name) {
  await openGuest(page, name);
  await expect(text(page, 'Start at boot')).toBeAttached();
  await tap(page, 'Console');
}

/** `keyboard` is a terminal or a viewer, and `shows` waits for text on it. */
export async function logIn(keyboard, shows, { logins }) {
  await shows(/login:$/);
  await keyboard.focus();
  await keyboard.run('root');
  await shows(/Password:$/);
  await keyboard.run(logins.root.password);
  await shows(/:~#$/);
}

/** Waits for text on the demo's side of a guest's screen. */
export const screenOf = (guest) => (wanted) =>
  expect.poll(() => guest.terminal?.screen?.text() ?? '').toMatch(wanted);
