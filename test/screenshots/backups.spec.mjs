import { expectText } from '../support/guests.mjs';
import { tap, test, text } from '../support/screenshots.mjs';
import { choose, expectResult, openAtlasTab, row } from '../support/tasks.mjs';

test('backups', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster({ pace: 0.05 });
  cluster.world.guest('jellyfin').name = 'customer-portal-staging-eu-west-replica2';
  await enter(cluster);
  await openAtlasTab(page, 'Backups');
  await expectText(page, '3 storages');
  await shoot('backups-list');
  await page.getByRole('searchbox').fill('opn');
  await shoot('backups-notes');
  await row(page, /firmware/).tap();
  await shoot('backups-file');
  await tap(page, 'Open guest');
  await text(page, 'newest of').evaluate((line) => line.scrollIntoView({ block: 'center' }));
  await shoot('backups-guest');

  await tap(page, 'Back up now');
  await shoot('backups-form');
  await row(page, /^opnsense VM 100/).tap();
  await shoot('backups-choose-guest');
  await row(page, /^pihole/).tap();
  await row(page, /^Storage, /).tap();
  await shoot('backups-choose-storage');
  await choose(page, 'offsite');
  await choose(page, 'Stop');
  await tap(page, 'Back up now');
  await shoot('backups-confirm');
  await tap(page, 'Shut down and back up');
  await expectResult(page, 'OK');
  await shoot('backups-done');
});

test('backups that cannot be shown', async ({ page, context, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  let answer;
  const until = new Promise((resolve) => (answer = resolve));
  const lift = cluster.faults.add({ on: /content$/, until });
  await enter(cluster, 'auditor');
  await openAtlasTab(page, 'Backups');
  await shoot('backups-loading');
  answer();
  lift();
  await expectText(page, 'may be hidden');
  await shoot('backups-hidden');
  cluster.faults.add({ on: /offsite\/content$/, status: 500, reason: 'error fetching datastores' });
  await tap(page, 'Refresh');
  await expectText(page, 'offsite could not be read');
  await shoot('backups-error');
  await context.setOffline(true);
  await shoot('backups-offline');
});
