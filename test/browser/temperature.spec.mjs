import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { homeOf } from '../../dev/cluster/consoles/machines.mjs';
import { expect, tap, test, text } from '../support/browser.mjs';
import { toggle } from '../support/connections.mjs';
import { nodeCard } from '../support/monitoring.mjs';

const row = (page) => page.getByRole('button', { name: /^CPU temperature/ });
const shellsOpened = (cluster) =>
  cluster.sent(/POST .*termproxy/).map(({ path: each }) => each.split('/')[2]);

test("a tap reads a stock node's CPU temperature, and leaves no history", async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const home = homeOf(cluster.world, 'cygnus');
  writeFileSync(path.join(home, '.bash_history'), 'uptime\n');
  appendFileSync(path.join(home, '.bashrc'), 'HISTFILE=~/.bash_history\n');
  await enter(cluster);
  await nodeCard(page, 'cygnus').tap();
  await expect(row(page)).toContainText('—');
  expect(shellsOpened(cluster)).toEqual([]);

  await row(page).tap();
  await expect(row(page)).toContainText('47 °C');
  await expect(text(page, 'Read just now')).toBeVisible();

  delete cluster.world.node('cygnus').tempC;
  await row(page).tap();
  await expect(text(page, /no CPU sensor/)).toBeVisible();
  expect(readFileSync(path.join(home, '.bash_history'), 'utf8')).toBe('uptime\n');
});

test('turned on, stock nodes are read on opening and on refresh, and a hot one needs attention', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await tap(page, 'Settings');
  await toggle(page, 'Read CPU temperatures automatically');
  await tap(page, 'Back');
  await expect(nodeCard(page, 'cygnus')).toContainText('47 °C');

  cluster.world.node('cygnus').tempC = 88;
  await tap(page, 'Refresh');
  await expect(text(page, 'The CPU of cygnus is at 88 °C')).toBeVisible();
  expect(shellsOpened(cluster)).toEqual(['cygnus', 'cygnus']);
});
