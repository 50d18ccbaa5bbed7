import { nodeCard } from '../support/monitoring.mjs';
import { test, text } from '../support/screenshots.mjs';

for (const [login, words, name] of [
  ['root', 'Read just now', 'read'],
  ['auditor', 'Reading it needs a shell', 'needs-login'],
]) {
  test(`CPU temperature as ${login}`, async ({ page, startCluster, enter, shoot }) => {
    await enter(await startCluster(), login);
    await nodeCard(page, 'cygnus').tap();
    await page.getByRole('button', { name: /^CPU temperature/ }).tap();
    await text(page, words).evaluate((line) => line.scrollIntoView({ block: 'center' }));
    await shoot(`node-temperature-${name}`);
  });
}
