import { button, expect, tap, test } from '../support/browser.mjs';
import { expectStatus, openGuest, tapAndConfirm } from '../support/guests.mjs';

/** In the page: how many different opacities a skeleton passes through in thirty frames. */
async function countOpacities(skeleton) {
  const seen = new Set();
  for (let frame = 0; frame < 30; frame += 1) {
    await new Promise(requestAnimationFrame);
    seen.add(getComputedStyle(skeleton.firstChild).opacity);
  }
  return seen.size;
}

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with reduced motion at "${reducedMotion}", skeletons ${moves ? 'pulse' : 'stand still'} and sheets work`, async ({
    page,
    startCluster,
    enter,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const cluster = await startCluster();
    let answer;
    cluster.faults.add({ on: /resources/, until: new Promise((resolve) => (answer = resolve)) });
    await enter(cluster);
    expect((await page.getByRole('progressbar').first().evaluate(countOpacities)) > 2).toBe(moves);

    answer();
    await openGuest(page, 'pihole');
    await tapAndConfirm(page, 'Stop');
    await expectStatus(page, 'Stopped');
  });
}

test('Escape or a tap outside closes a sheet and confirms nothing', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openGuest(page, 'pihole');
  for (const close of [() => page.keyboard.press('Escape'), () => page.touchscreen.tap(195, 150)]) {
    await tap(page, 'Stop');
    await button(page, 'Cancel').tap({ trial: true });
    await page.getByRole('dialog').getByRole('heading').tap();
    await expect(button(page, 'Cancel')).toBeVisible();
    await close();
    await expect(page.locator('[role=dialog]')).toHaveCount(0);
  }
  expect(cluster.sent(/POST .*stop/)).toEqual([]);
});

test('a menu that is sliding out takes no second choice', async ({ page, startCluster, enter }) => {
  await page.clock.install();
  await enter(await startCluster());
  await tap(page, 'Back');
  await tap(page, 'Options for Home lab');
  await button(page, 'Sign out').tap({ trial: true });
  await page.clock.pauseAt(Date.now() + 60_000);
  const { x, y } = await button(page, 'Sign out').boundingBox();

  // Forget password moves into the place of Sign out.
  await page.touchscreen.tap(x + 20, y + 20);
  await expect(page.getByText('Sign out')).toHaveCount(0);
  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.resume();
  await tap(page, 'Options for Home lab');
  await expect(button(page, 'Forget password')).toBeVisible();
});
