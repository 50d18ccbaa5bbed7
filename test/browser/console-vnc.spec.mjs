import { PROXY_PREFIX } from '../../dev/cluster/startCluster.mjs';
import { button, expect, tap, test, text } from '../support/browser.mjs';
import { logIn, openConsole, screenOf, viewerOf } from '../support/vnc.mjs';

const [LEFT, RIGHT, WHEEL_UP, WHEEL_DOWN] = [1, 4, 8, 16];

const near = (value) => expect.closeTo(value, -1);

async function openMail(page, cluster) {
  await openConsole(page, 'mail');
  const guest = cluster.world.guest('mail');
  const [viewer, shows] = [await viewerOf(page), screenOf(guest)];
  await shows(/mail login:$/);
  return { guest, viewer, shows };
}

/** The pointer events at which the buttons changed, as the guest got them. */
function recordButtons({ terminal: { screen } }) {
  const { point } = screen;
  const changes = [];
  screen.point = (event) => {
    if (event.buttons !== (changes.at(-1)?.buttons ?? 0)) changes.push(event);
    point(event);
  };
  return changes;
}

test('a VM is typed into with a token, behind a path prefix', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster, 'token', { port: cluster.proxyPort, pathPrefix: PROXY_PREFIX });
  const { viewer, shows } = await openMail(page, cluster);
  await expect(text(page, 'Connected · 720×450')).toBeVisible();
  await expect.poll(viewer.litPixels).toBeGreaterThan(1000);

  await logIn(viewer, shows, cluster);
  await viewer.run('echo "A_b" $((6*7))');
  await shows(/\nA_b 42\n.*#$/);

  await viewer.paste('echo One\r\necho Two\r\n');
  await tap(page.getByRole('dialog'), 'Paste');
  await shows(/\nOne\n.*echo Two\nTwo\n.*#$/);

  await viewer.paste(`echo $((6*7)) # ${'Pass'.repeat(10)}`);
  await expect(text(page, 'Typing the pasted text')).toBeVisible();
  await page.keyboard.press('Enter');
  await shows(/(Pass){10}\n42\n.*#$/);

  await viewer.type('ü');
  await expect(text(page, 'a US keyboard has no “ü”')).toBeVisible();
  await viewer.paste('naïve');
  await expect(text(page, 'a US keyboard has no “ï”')).toBeVisible();
  await viewer.paste('x'.repeat(2000));
  await tap(page, 'Stop typing');
  await expect(text(page, /Typed only \d+ of 2000/)).toBeVisible();
  await shows(/# x[x\n]*$/);

  await viewer.keys('Ctrl+Alt+Del');
  await tap(page, 'Send');
  await shows(/mail login:$/);
});

test('touches reach the right pixel, fitted, zoomed and rotated', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const { guest, viewer } = await openMail(page, cluster);
  const changes = recordButtons(guest);
  const box = () => viewer.canvas.boundingBox();

  async function expectPress(buttons, [x, y], [endX, endY] = [x, y]) {
    await expect
      .poll(() => changes)
      .toEqual([
        { buttons, x: near(x), y: near(y) },
        { buttons: 0, x: near(endX), y: near(endY) },
      ]);
    changes.length = 0;
  }
  async function expectClickAt(...pixel) {
    const { x, y } = await viewer.pointOf(...pixel);
    await page.touchscreen.tap(x, y);
    await expectPress(LEFT, pixel);
  }

  expect(await box()).toMatchObject({ x: 0, width: 390 });
  await expectClickAt(100, 50);
  await viewer.hold(await viewer.pointOf(600, 400));
  await expectPress(RIGHT, [600, 400]);
  await viewer.hold(await viewer.pointOf(200, 100), await viewer.pointOf(500, 300));
  await expectPress(LEFT, [200, 100], [500, 300]);

  const { y } = await viewer.pointOf(360, 225);
  const finger = (x, across, down = 0) => [
    { x, y },
    { x: x + across, y: y + down },
  ];
  for (const [down, wheel] of [
    [80, WHEEL_UP],
    [-80, WHEEL_DOWN],
  ]) {
    await viewer.move([finger(150, 0, down), finger(240, 0, down)]);
    await expect
      .poll(() => changes.map(({ buttons }) => buttons))
      .toEqual([wheel, 0, wheel, 0, wheel, 0]);
    changes.length = 0;
  }

  // A second finger that comes late is no right click.
  await viewer.hold({ x: 60, y }, null, { x: 160, y });
  await viewer.move([finger(165, -60), finger(225, 60)]);
  await expect.poll(box).toMatchObject({ x: near(-390), width: near(1170) });
  await viewer.move([finger(100, 200)]);
  await expect.poll(box).toMatchObject({ x: near(-190) });
  await expectClickAt(200, 200);
  await tap(page, 'Fit to screen');
  await expect.poll(box).toMatchObject({ x: 0, width: 390 });

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => Math.round((await box()).height / 100)).toBe(3);
  await expect(page.getByRole('heading', { name: 'mail · Connected' })).toBeVisible();
  await expectClickAt(700, 430);
  expect(cluster.sent(/POST .*vncproxy/)).toHaveLength(1);
});

test('a dropped link returns with a new ticket, and no key is replayed', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster({ pve: 7 });
  await enter(cluster);
  const { viewer, shows } = await openMail(page, cluster);
  await expect.poll(viewer.litPixels).toBeGreaterThan(1000);
  await viewer.focus();

  let restore;
  cluster.faults.add({ on: /vncproxy/, until: new Promise((resolve) => (restore = resolve)) });
  cluster.cutLinks();
  await expect(text(page, 'Connection lost')).toBeVisible();
  expect(await viewer.litPixels()).toBeGreaterThan(1000);
  for (const key of ['Paste', 'Ctrl+Alt+Del']) await expect(button(page, key)).toBeDisabled();
  await viewer.type('lost');
  await expect(text(page, 'Not sent:')).toBeVisible();
  restore();

  await viewer.connected();
  await viewer.type('kept');
  await shows(/login: kept$/);
  const tickets = cluster.sent(/vncwebsocket/).map(({ params }) => params.vncticket);
  expect(new Set(tickets).size).toBe(2);
  expect(tickets).toHaveLength(2);
});

test('the console follows a VM that stops, starts and migrates', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const { guest, viewer } = await openMail(page, cluster);

  cluster.world.setGuestStatus(guest, 'stopped');
  await expect(text(page, 'mail is not running')).toBeVisible();
  await tap(page, 'Start');
  await viewer.connected();

  guest.node = 'atlas';
  await expect.poll(() => cluster.sent(/atlas.*vncwebsocket/)).toHaveLength(1);
  await viewer.connected();

  await tap(page, 'Back');
  const openConsoles = () =>
    cluster.world.tasks.filter(({ type, endtime }) => type === 'vncproxy' && !endtime);
  await expect.poll(openConsoles).toEqual([]);
});

test('a mouse and a hardware keyboard work too', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  await enter(cluster);
  const { guest, viewer, shows } = await openMail(page, cluster);
  const changes = recordButtons(guest);
  const { x, y } = await viewer.pointOf(300, 200);
  await page.mouse.click(x, y);
  await expect.poll(() => changes[0]).toEqual({ buttons: LEFT, x: near(300), y: near(200) });
  await expect(viewer.frame.locator('.keyboard-input')).toBeFocused();
  await page.keyboard.type('Root!');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('?');
  await shows(/login: Root\?$/);
});

test('a paused VM says so and offers Resume', async ({ page, startCluster, enter }) => {
  await enter(await startCluster());
  await openConsole(page, 'win11-lab');
  await expect(text(page, 'until it is resumed')).toBeVisible();
  await tap(page, 'Resume');
  await expect(text(page, 'until it is resumed')).toHaveCount(0);
});

test('a refusal names the privilege and is not repeated', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  await enter(cluster, 'auditor');
  await openConsole(page, 'mail');
  await expect(text(page, 'needs the VM.Console privilege')).toBeVisible();
  expect(cluster.sent(/vncproxy/)).toHaveLength(1);
});

test('version 4 shows shells and containers through VNC', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster({ pve: 4 });
  await enter(cluster);
  await tap(page, 'Terminal on atlas');
  const shell = await viewerOf(page);
  await expect.poll(shell.litPixels).toBeGreaterThan(300);
  await expect(button(page, 'Ctrl+Alt+Del')).toHaveCount(0);
  await shell.focus();
  await shell.run('exit');
  await expect(text(page, 'The shell has ended')).toBeVisible();
  expect(cluster.sent(/POST .*vncshell/)).toHaveLength(1);
  await tap(page, 'Reconnect');
  await shell.connected();
  await expect(text(page, /^Connected/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page.getByRole('dialog', { name: 'Leave and end this shell?' }), 'End shell');

  await openConsole(page, 'pihole');
  await logIn(await viewerOf(page), screenOf(cluster.world.guest('pihole')), cluster);
  expect(cluster.sent(/termproxy/)).toEqual([]);
});
