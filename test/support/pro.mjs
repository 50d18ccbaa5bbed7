import { tap, text } from './browser.mjs';
import { fill } from './connections.mjs';
import { nodeCard } from './monitoring.mjs';

/** Call before the app opens: the local store then knows of a purchase. */
export const ownPro = (page) =>
  page.addInitScript(() => window === top && localStorage.setItem('localBilling.owned', '1'));

export const playAtStore = (page, outcome) =>
  page.evaluate((played) => localStorage.setItem('localBilling.play', played), outcome);

export const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export async function goToNode(page, name) {
  await text(page, 'nodes online').waitFor();
  await nodeCard(page, name).tap();
}

export async function chooseNodeAction(page, action) {
  await tap(page, 'Node actions');
  await tap(page, action);
}

export const question = (page) => page.getByRole('dialog', { name: /\?$/ });

export async function powerNode(page, action, name) {
  await chooseNodeAction(page, action);
  await fill(page, { 'Node name': name });
  await tap(question(page), action);
}
