import { test as base, expect } from '@playwright/test';
import { startCluster } from '../../dev/cluster/startCluster.mjs';
import { demoConnection } from '../../dev/demoConnections.mjs';
import { enterCluster, untilChecked } from '../../dev/drive.mjs';
import { startPreview } from '../../dev/preview/startPreview.mjs';
import { referenceDir } from './reference.mjs';
import { schemaFaults } from './schemaCheck.mjs';

export { button, tap, text } from '../../dev/drive.mjs';
export { demoConnection, expect };

/** Runs in the page. A script taps faster than a person, and the app would take it for double taps. */
function spaceOutClicks() {
  let clicks = 0;
  const stamp = (event) =>
    Object.defineProperty(event, 'timeStamp', { value: 1000 * (clicks += 1) });
  if (window === top) addEventListener('click', stamp, { capture: true });
}

export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await page.addInitScript(spaceOutClicks);
    await provide(page);
    expect(errors, 'unhandled errors').toEqual([]);
  },

  /** Starts a demo cluster of this test's own. `cluster.sent(/POST .*reset/)` lists its requests. */
  startCluster: async ({}, provide) => {
    const clusters = [];
    await provide(async (options) => {
      const requests = [];
      const cluster = await startCluster({
        pace: 0.2,
        ...options,
        onRequest: (request) => requests.push(request),
      });
      cluster.sent = (pattern = /./) =>
        requests.filter(({ method, path }) => pattern.test(`${method} ${path}`));
      clusters.push(cluster);
      return cluster;
    });
    clusters.forEach(({ close }) => close());
    for (const { world, sent } of referenceDir ? clusters : []) {
      expect(schemaFaults(world.pve, sent()), 'requests that a real server refuses').toEqual([]);
    }
  },

  /** Opens the app on its first screen with these connections saved. */
  openApp: async ({ page }, provide) => {
    const previews = [];
    await provide(async (connections) => {
      previews.push(await startPreview({ connections }));
      await page.goto(previews.at(-1).url);
    });
    previews.forEach(({ close }) => close());
  },

  /** Opens the app and goes on to the cluster's Dashboard as one of its logins. */
  enter: ({ page, openApp }, provide) =>
    provide(async (cluster, login = 'root', overrides) => {
      const connection = demoConnection(cluster, login, overrides);
      await openApp([connection]);
      await enterCluster(page, connection.name);
      if (!cluster.faults.any() && cluster.logins[login].privileges.length > 0)
        await untilChecked(page);
    }),
});
