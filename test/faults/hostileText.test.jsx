import { backupFilesOf } from '../../dev/cluster/backupFiles.mjs';
import { hardwareOf } from '../../dev/cluster/storage/hardware.mjs';
import { connectToDemo, nonsense, openScreen, shown } from './screens';

const MARKUP = '<b>$t(common.back)</b>{{vmid}}{{-name}}$&%s';

const WITH_GUESTS = ['Dashboard', 'Guests', 'Tasks', 'Backups', 'VM', 'Task'];

test.each(WITH_GUESTS)('markup in names, notes and logs stays text on %s', async (title) => {
  const server = await connectToDemo();
  const { world } = server;
  world.name = MARKUP;
  for (const guest of world.guests) Object.assign(guest, { name: MARKUP, notes: MARKUP });
  for (const file of backupFilesOf(world)) file.notes = MARKUP;
  for (const task of world.tasks) Object.assign(task, { status: MARKUP, log: [MARKUP] });
  await openScreen(title, server);

  expect(shown()).toContain(MARKUP);
  expect(shown().replaceAll(MARKUP, '')).not.toMatch(/<b>|\{\{|%s/);
});

test.each([...WITH_GUESTS, 'Storage', 'Pool'])(
  "names that are JavaScript's own stay text on %s",
  async (title) => {
    const server = await connectToDemo({ nodes: 1 });
    const { world } = server;
    const renamed = (text) =>
      text
        .replaceAll('atlas', 'constructor')
        .replaceAll('backup-nfs', '__proto__')
        .replace(/aptupdate|"paused"|"l26"|"started"|"nfs"|"ZFS"|"ONLINE"|production/g, (found) =>
          found.replace(/\w+/, 'toString'),
        );
    hardwareOf(world, 'atlas');
    backupFilesOf(world);
    for (const part of [world.nodes, world.guests, world.storages, world.tasks, world.backups])
      Object.assign(part, JSON.parse(renamed(JSON.stringify(part))));
    world.guest(104).lock = '__proto__';
    await openScreen(title, server);

    expect(shown()).toContain('constructor');
    expect(shown()).not.toMatch(/Retry|native code|returned an object/);
    expect(nonsense()).toBeNull();
  },
);
