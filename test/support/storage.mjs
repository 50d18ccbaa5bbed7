import { hardwareOf } from '../../dev/cluster/storage/hardware.mjs';
import { HOUR, nowSeconds } from '../../dev/cluster/units.mjs';
import { nodeCard } from './monitoring.mjs';

export const rowNamed = (page, name) => page.getByRole('button', { name });

export async function openStorage(page, node) {
  await nodeCard(page, node).tap();
  await page.getByRole('tab', { name: 'Storage' }).tap();
}

/** One half of atlas's mirror has died, and its replacement is a quarter filled. */
export function startResilver(world) {
  const [pool] = hardwareOf(world, 'atlas').pools;
  const lost = { name: '9134471820563301122', state: 'UNAVAIL', msg: 'was /dev/sdd1' };
  pool.devices[1].msg = '(resilvering)';
  pool.devices.push(lost);
  pool.scan = { kind: 'resilver', at: nowSeconds() - 5 * HOUR, lasts: 20 * HOUR, repaired: '832G' };
}
