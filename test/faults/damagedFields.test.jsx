import fc from 'fast-check';
import { editing } from './demoServer';
import { connectToDemo, nonsense, openScreen, readAgain, shown } from './screens';

const ROUNDS = 10;
const OTHER_TYPES = ['text', 'constructor', '', '7', 0, -1, 0.5, true, [], {}, [null]];
const lots = fc.sample(fc.noBias(fc.nat()), { seed: 8, numRuns: 997 });

/** Over the rounds each field is dropped once, nulled once and retyped once, in a seeded order. */
function damage(data, round) {
  let count = 0;
  return JSON.parse(JSON.stringify(data), (name, value) => {
    const lot = lots[(count += 1) % lots.length];
    const damages = [undefined, null, OTHER_TYPES[lot % OTHER_TYPES.length]];
    const turn = (lot + round) % ROUNDS;
    return name && turn < damages.length ? damages[turn] : value;
  });
}

const ALL = /./;
const RESOURCES = /resources$/;
// A node or guest that has dropped out of the cluster's list is asked nothing more.
const THE_REST = /^(?!.*resources$)/;

test.each([
  ['Dashboard', ALL],
  ['Summary', RESOURCES],
  ['Summary', THE_REST],
  ['Guests', ALL],
  ['Storage', THE_REST],
  ['Tasks', ALL],
  ['Backups', ALL],
  ['VM', RESOURCES],
  ['VM', THE_REST],
  ['Container', /config$/],
  ['Task', ALL],
  ['Disk', ALL],
  ['Pool', ALL],
  ['Back up now', THE_REST],
])('%s survives damage to each field of %s', async (title, pattern) => {
  // Two rows retyped alike share a key, which React remarks on.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = await connectToDemo();
  await openScreen(title, server);
  const looks = new Set([shown()]);

  for (let round = 0; round < ROUNDS; round += 1) {
    server.fault = editing((data, line) => (pattern.test(line) ? damage(data, round) : data));
    await readAgain();
    expect(nonsense()).toBeNull();
    looks.add(shown());
  }
  expect(looks.size).toBeGreaterThan(1);
});
