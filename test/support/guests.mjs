import { expect, tap, text } from './browser.mjs';

export const guestRows = (page) => page.getByRole('button', { name: /, (VM|Container) \d+, / });

export const guestRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}, (VM|Container) `) });

export const openGuestList = (page) => page.getByRole('button', { name: /guests running/ }).tap();

export async function findGuest(page, name) {
  await page.getByRole('searchbox').fill(name);
  await guestRow(page, name).tap();
}

/** From the Dashboard to a guest's detail. */
export async function openGuest(page, name) {
  await tap(page, 'Search guests');
  await findGuest(page, name);
}

export async function tapAndConfirm(page, action) {
  await tap(page, action);
  await tap(page.getByRole('dialog'), action);
}

export const expectStatus = (page, status) =>
  expect(page.getByRole('group', { name: 'Status' })).toContainText(status);

export const expectText = (page, words) => expect(text(page, words).first()).toBeVisible();
