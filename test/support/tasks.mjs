import { untilChecked } from '../../dev/drive.mjs';
import { expect, tap } from './browser.mjs';
import { guestRow } from './guests.mjs';
import { nodeCard } from './monitoring.mjs';

export const row = (page, name) => page.getByRole('button', { name });

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).tap();

export const logOf = (page) => page.getByRole('region', { name: 'Log' });

export const expectResult = (page, words) =>
  expect(page.getByRole('group', { name: 'Result' })).toContainText(words);

export async function openAtlasTab(page, name) {
  await untilChecked(page);
  await nodeCard(page, 'atlas').tap();
  await page.getByRole('tab', { name }).tap();
}

/** From the Backups tab to the form. */
export async function planBackup(page, guest) {
  await tap(page, 'Back up now');
  await guestRow(page, guest).tap();
  await page.getByRole('radiogroup', { name: 'Mode' }).waitFor();
}

export async function chooseStorage(page, name) {
  await row(page, /^Storage, /).tap();
  await choose(page, name);
}
