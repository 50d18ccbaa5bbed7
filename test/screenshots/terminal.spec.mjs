import { expect, tap, test, text } from '../support/screenshots.mjs';
import { closeTab, terminalOf } from '../support/terminal.mjs';

test('the terminal at work', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  await enter(cluster);
  await tap(page, 'Terminal on atlas');
  const terminal = await terminalOf(page);
  await terminal.atPrompt();
  await expect(text(page, 'Connected · resumable')).toBeVisible();

  await shoot('terminal-first');
  await tap(page, 'New shell');
  await shoot('terminal-new-shell');
  await tap(page, 'borealis');
  await page.getByRole('tab', { name: 'atlas' }).tap();
  await terminal.focus();
  for (const [command, answer] of [
    ['pvecm status | grep -E "Yes|$"', 'Quorate'],
    ['qm list', 'build-runner'],
    ['pvesm status | grep -E "9.\\..*|$"', 'offsite'],
  ]) {
    await terminal.run(command);
    await terminal.shows(new RegExp(`${answer}[^]*#$`));
  }
  await terminal.hold(await terminal.pointOf('backup-nfs'));
  await terminal.keys('Ctrl');
  await shoot('terminal');
  await terminal.keys('Ctrl', 'Fn', 'Fn');
  await shoot('terminal-function-keys');
  await terminal.keys('Ctrl');

  await page.getByRole('menuitem', { name: 'Find' }).tap();
  await page.getByRole('textbox', { name: 'Find' }).fill('running');
  await shoot('terminal-find');
  await tap(page, 'Close');
  await terminal.paste('apt update\napt dist-upgrade\n');
  await shoot('terminal-paste');
  await tap(page, 'Cancel');
  await tap(page, 'More');
  await shoot('terminal-menu');
  await tap(page, 'Compose');
  await page.getByRole('textbox', { name: 'Compose' }).fill('echo 你好');
  await shoot('terminal-compose');
  await tap(page, 'Close');

  await expect(terminal.frame.locator('.keyboard-input')).toBeFocused();
  await terminal.run('htop');
  await terminal.shows('Help');
  await shoot('terminal-htop');
  await terminal.type('q');
  await terminal.atPrompt();

  const restore = cluster.faults.add({ cut: 'before' });
  cluster.cutLinks();
  await expect(text(page, 'keeps trying')).toBeVisible();
  await shoot('terminal-resuming');
  await terminal.type('ls');
  await terminal.keysReachedApp();
  restore();
  await expect(text(page, 'Connected · resumable')).toBeVisible();
  await shoot('terminal-keys-lost');
  await tap(page, 'Continue typing');
  await shoot('terminal-resumed');
  await terminal.focus();
  await terminal.run('htop');
  await terminal.shows('Help');
  await closeTab(page);
  await expect(text(page, 'htop is running')).toBeVisible();
  await shoot('terminal-close-busy');
  await tap(page, 'Leave running');

  cluster.world.node('borealis').sshError =
    'ssh: connect to host borealis port 22: No route to host';
  cluster.cutLinks();
  await expect(text(page, 'SSH to borealis failed')).toBeVisible();
  await shoot('terminal-ssh-failed');
  await tap(page, 'Back');
  await page.getByRole('button', { name: /^Resume htop/ }).scrollIntoViewIfNeeded();
  await shoot('dashboard-shells');
});

test('snippets', async ({ page, startCluster, enter, shoot }) => {
  await enter(await startCluster(), 'token');
  await tap(page, 'Terminal on atlas');
  await expect(text(page, 'Log in with a Linux account')).toBeVisible();
  await shoot('terminal-login');
  await tap(page, 'Save a login…');
  await page.getByRole('textbox', { name: 'Username' }).fill('oncall');
  await tap(page, 'Save and log in');
  await expect(text(page, 'Enter the password')).toBeVisible();
  await shoot('terminal-save-login');
  await tap(page, 'Cancel');
  await tap(page, 'Snippets');
  await shoot('terminal-snippets');
  await tap(page, 'Edit snippets');
  await shoot('snippets');
  await tap(page, 'Add snippet');
  await page.getByRole('textbox', { name: 'Command' }).fill('zpool status -x');
  await tap(page, 'Save');
  await shoot('snippet-form');
});

test('a terminal that is refused', async ({ page, startCluster, enter, shoot }) => {
  await enter(await startCluster(), 'auditor');
  await tap(page, 'Terminal on atlas');
  await expect(text(page, 'Sys.Console')).toBeVisible();
  await shoot('terminal-no-permission');
});
