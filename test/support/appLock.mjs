import { tap, text } from './browser.mjs';

/** Loads the app again as on a phone with a screen lock, and cancels its first prompt. */
export async function addScreenLock(page) {
  const cancelled = page.waitForEvent('dialog').then((prompt) => prompt.dismiss());
  await Promise.all([cancelled, page.goto(`${page.url()}?screen-lock`)]);
}

export async function unlock(page) {
  page.once('dialog', (prompt) => prompt.accept());
  await tap(page, 'Unlock');
  await text(page, 'Quorate is locked').waitFor({ state: 'hidden' });
}

export const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

/** Leaves the app for a minute by its clock, and cancels the prompt on return. */
export async function lockByLeaving(page) {
  await setVisibility(page, 'hidden');
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 60_000;
  });
  const cancelled = page.waitForEvent('dialog').then((prompt) => prompt.dismiss());
  await Promise.all([cancelled, setVisibility(page, 'visible')]);
}
