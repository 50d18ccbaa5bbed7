import { noise } from './noise.mjs';

// Real servers build these lists from Perl hashes, so their order changes with every call.
const UNORDERED = /^GET .*\/(resources|storage|lvmthin)$/;

export function inServerOrder(world, route, data) {
  if (!UNORDERED.test(route.on)) return data;
  world.shuffles = (world.shuffles ?? 0) + 1;
  const rows = [...data];
  for (let last = rows.length - 1; last > 0; last -= 1) {
    const other = Math.floor(noise(world.shuffles, last) * (last + 1));
    [rows[last], rows[other]] = [rows[other], rows[last]];
  }
  return rows;
}
